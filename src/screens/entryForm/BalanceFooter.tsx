import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Amount } from '../../components/Amount';
import { ButtonRow } from '../../components/ButtonRow';
import { Text } from '../../components/Text';
import type { Ink } from '../../context/LookContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { absMinor, type Minor } from '../../domain/money';
import { useIsOnline, useWording } from '../../hooks/app';
import type { Action } from '../../hooks/useAction';
import { NO_FIGURE } from '../../i18n/format';
import type { UploadOptions } from '../../stores/entryUpload';
import { space } from '../../theme';
import { useFormCheck } from './FormCheckProvider';
import { describeObstacle } from './problems';

type Props = { sending: Action<UploadOptions> };

/** The footer is pinned, so large text must leave room for the form. */
const SMALL = { size: 'caption', maxFontSizeMultiplier: 1.2 } as const;

export function BalanceFooter({ sending }: Props) {
  const { t } = useWording();
  const { company } = useWorkspace();
  const isOnline = useIsOnline();
  const { debitMinor, creditMinor, isReadable, obstacle } = useFormCheck();
  const difference = absMinor(debitMinor - creditMinor);

  // A total that leaves out an amount that could not be read would be a wrong figure.
  const total = (id: string, label: string, minor: Minor, color?: Ink) => (
    <Total id={id} label={label} minor={isReadable ? minor : null} color={color} />
  );

  function hint(): string {
    if (!isOnline) return t('entryForm.offline');
    if (obstacle) return describeObstacle(obstacle, t);
    return t(company.approvalRequired ? 'entryForm.readyForApproval' : 'entryForm.readyWithoutApproval');
  }

  return (
    <>
      <View style={styles.totals}>
        {total('total-debit', t('entry.totalDebit'), debitMinor)}
        {total('total-credit', t('entry.totalCredit'), creditMinor)}
        {total('difference', t('entry.difference'), difference, difference > 0 ? 'danger' : undefined)}
      </View>
      <Text {...SMALL} color={isOnline && !obstacle ? 'success' : 'secondary'}>
        {hint()}
      </Text>
      <Buttons sending={sending} canSubmit={isOnline && !obstacle} />
    </>
  );
}

type TotalProps = { id: string; label: string; minor: Minor | null; color?: Ink };

const Total = memo(function Total({ id, label, minor, color }: TotalProps) {
  return (
    <View testID={id} accessible style={styles.total}>
      <Text {...SMALL} color="muted">
        {label}
      </Text>
      {minor === null ? (
        <Text {...SMALL} bold>
          {NO_FIGURE}
        </Text>
      ) : (
        <Amount minor={minor} {...SMALL} color={color} align="start" />
      )}
    </View>
  );
});

const Buttons = memo(function Buttons({
  sending: { run, isRunning, input },
  canSubmit,
}: Props & { canSubmit: boolean }) {
  const { t } = useWording();
  return (
    <ButtonRow>
      <ActionButton
        kind="secondary"
        label={t('entryForm.saveDraft')}
        disabled={isRunning}
        isBusy={isRunning && !input?.submit}
        onPress={() => run({ submit: false })}
      />
      <ActionButton
        label={t('entry.actions.submit')}
        disabled={isRunning || !canSubmit}
        isBusy={isRunning && input?.submit}
        onPress={() => run({ submit: true })}
      />
    </ButtonRow>
  );
});

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  total: { flexGrow: 1, minWidth: '30%' },
});
