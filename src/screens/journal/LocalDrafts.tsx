import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Card, CardNote } from '../../components/Card';
import { flow } from '../../components/flow';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { TwoLines } from '../../components/TwoLines';
import { useLook } from '../../context/LookContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { checkForm, isUnconfirmed, type FormCheck } from '../../domain/entryForm';
import { useStoreWhileShown, useWording } from '../../hooks/app';
import { useLocalDrafts } from '../../hooks/journal';
import type { Navigation } from '../../navigation/routes';
import type { EntryDraft } from '../../types/stored';
import { describeObstacle } from '../entryForm/problems';

function whyStillHere(draft: EntryDraft, { input, obstacle }: FormCheck, t: TFunction): string {
  if (isUnconfirmed(draft)) return t('drafts.unconfirmed');
  if (draft.refusal !== null) return draft.refusal || t('failures.refused');
  if (!input && obstacle) return t('drafts.incomplete', { problem: describeObstacle(obstacle, t) });
  return t(draft.isQueued ? 'drafts.queued' : 'drafts.notSent');
}

/** Entries that the server does not have yet, each with the reason. */
export const LocalDrafts = memo(function LocalDrafts() {
  const { t, format } = useWording();
  const { paint } = useLook();
  const { company, desk } = useWorkspace();
  const navigation = useNavigation<Navigation>();
  const drafts = useLocalDrafts();
  const { unsavedIds, unreadableCount } = useStoreWhileShown(desk.entryDrafts);
  if (drafts.length + unreadableCount === 0) return null;

  return (
    <Card flush title={t('drafts.onThisPhone')}>
      {drafts.map((draft) => {
        const check = checkForm(draft.form, { currency: company });
        return (
          <Tappable
            key={draft.id}
            testID="local-draft"
            onPress={() => navigation.navigate('EntryForm', { draft })}
            style={[flow.inset, flow.tight, paint.ruled]}
          >
            <View style={flow.spread}>
              <TwoLines
                title={draft.form.memo.trim() || t('journal.noMemo')}
                titleLines={2}
                detail={format.day(draft.form.date)}
              />
              <View style={flow.trail}>{check.isReadable && <Amount minor={check.debitMinor} />}</View>
            </View>
            <Text size="caption" color="warning">
              {unsavedIds.includes(draft.id) ? t('failures.storage') : whyStillHere(draft, check, t)}
            </Text>
          </Tappable>
        );
      })}
      {unreadableCount > 0 && <CardNote>{t('drafts.unreadable')}</CardNote>}
    </Card>
  );
});
