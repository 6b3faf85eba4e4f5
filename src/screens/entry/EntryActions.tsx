import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, type ButtonKind } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { FailureCallout } from '../../components/FailureCallout';
import { flow } from '../../components/flow';
import { IconButton } from '../../components/IconButton';
import { OfflineHint } from '../../components/OfflineHint';
import { Text } from '../../components/Text';
import type { EntryAction } from '../../domain/entryActions';
import { isBalanced } from '../../domain/entryForm';
import { useIsOnline } from '../../hooks/app';
import { useBeginDraft, type Verdict } from '../../hooks/entryWrites';
import { useEntryRights } from '../../hooks/journal';
import type { Action } from '../../hooks/useAction';
import type { Navigation } from '../../navigation/routes';
import type { EntryDetail } from '../../types/journal';
import { DecisionModal, type Question } from './DecisionModal';

type Props = { entry: EntryDetail; deciding: Action<Verdict> };

/** In the order in which they stand, the main one last. */
const BUTTONS: [EntryAction, ButtonKind][] = [
  ['reverse', 'secondary'],
  ['duplicate', 'secondary'],
  ['delete', 'dangerOutline'],
  ['edit', 'secondary'],
  ['submit', 'primary'],
  ['reject', 'dangerOutline'],
  ['approve', 'primary'],
];

export function EntryActions({ entry, deciding }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const isOnline = useIsOnline();
  const begin = useBeginDraft();
  const { actions } = useEntryRights()(entry);
  // The question holds the entry as it was when asked, whatever arrives meanwhile.
  const [question, setQuestion] = useState<Question>();
  const { input: lastVerdict, isRunning } = deciding;
  const isCrowded = actions.length > 2;
  const mustBalanceFirst = actions.includes('submit') && !isBalanced(entry.lines);

  function act(action: EntryAction): void {
    if (action === 'submit') deciding.run({ entry, decision: { action } });
    else if (action === 'edit' || action === 'duplicate' || action === 'reverse')
      navigation.navigate('EntryForm', { draft: begin[action](entry) });
    else setQuestion({ action, entry });
  }

  const isOff = (action: EntryAction) =>
    isRunning || (!isOnline && action !== 'edit') || (action === 'submit' && mustBalanceFirst);

  return (
    <>
      {deciding.error && lastVerdict ? (
        <FailureCallout error={deciding.error} onRetry={() => deciding.run(lastVerdict)} />
      ) : (
        <OfflineHint />
      )}
      {mustBalanceFirst && (
        <Text size="caption" color="muted" align="center">
          {t('entry.balanceFirst')}
        </Text>
      )}
      <View style={flow.row}>
        {isCrowded && (
          <IconButton
            icon={Copy}
            label={t('entry.actions.duplicate')}
            disabled={isOff('duplicate')}
            onPress={() => act('duplicate')}
          />
        )}
        <View style={flow.fill}>
          <ButtonRow>
            {BUTTONS.filter(([action]) => actions.includes(action) && !(isCrowded && action === 'duplicate')).map(
              ([action, kind]) => (
                <ActionButton
                  key={action}
                  kind={kind}
                  label={t(`entry.actions.${action}`)}
                  disabled={isOff(action)}
                  isBusy={isRunning && lastVerdict?.decision.action === action}
                  onPress={() => act(action)}
                />
              ),
            )}
          </ButtonRow>
        </View>
      </View>
      <DecisionModal question={question} onAnswer={deciding.run} onClose={() => setQuestion(undefined)} />
    </>
  );
}
