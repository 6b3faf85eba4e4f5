import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Amount } from '../../components/Amount';
import { ButtonRow } from '../../components/ButtonRow';
import { TONE_ICONS } from '../../components/Callout';
import { Fact } from '../../components/Fact';
import { flow } from '../../components/flow';
import { Glyph } from '../../components/Glyph';
import { OfflineHint } from '../../components/OfflineHint';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { sumMinor } from '../../domain/money';
import { useIsOnline, useWording } from '../../hooks/app';
import { useApproveSeveral, type BatchResult } from '../../hooks/entryWrites';
import { describeFailure } from '../../i18n/failures';
import { ConfirmModal } from '../../modals/ConfirmModal';
import { Sheet } from '../../modals/Sheet';
import type { Tone } from '../../theme';
import type { Entry } from '../../types/journal';

type Props = { entries: Entry[]; onStart(): void; onClose(): void };

export function BatchModal({ entries, onStart, onClose }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { run, isRunning, results, isComplete } = useApproveSeveral(entries);
  const total = entries.length;

  if (!isRunning && results.length === 0) {
    const start = () => {
      onStart();
      run();
    };
    return (
      <ConfirmModal
        title={t('approvals.confirm', { count: total })}
        message={t('approvals.confirmMessage')}
        confirmLabel={t('entry.actions.approve')}
        onConfirm={start}
        onClose={onClose}
      >
        <Fact isTotal label={t('approvals.total')}>
          <Amount minor={sumMinor(entries.map(({ totalMinor }) => totalMinor))} size="heading" />
        </Fact>
      </ConfirmModal>
    );
  }

  const approved = results.filter(({ outcome }) => outcome === 'done');
  const title = isRunning
    ? t('approvals.progress', { position: Math.min(results.length + 1, total), total })
    : t('approvals.finished', { approved: approved.length, total });
  const actions = !isRunning && (
    <>
      {!isComplete && <OfflineHint />}
      <ButtonRow>
        {!isComplete && <ActionButton kind="secondary" label={t('common.retry')} disabled={!isOnline} onPress={run} />}
        <ActionButton label={t('common.done')} onPress={onClose} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title={title} onClose={isRunning ? undefined : onClose} actions={actions}>
      {isRunning && <ProgressBar label={title} fraction={results.length / total} />}
      {[...results.filter(({ outcome }) => outcome !== 'done'), ...approved].map((result) => (
        <ResultRow key={result.entry.id} result={result} />
      ))}
    </Sheet>
  );
}

const TONES: Record<BatchResult['outcome'], Tone> = {
  done: 'success',
  changed: 'warning',
  gone: 'warning',
  notTried: 'warning',
  failed: 'danger',
};

const ResultRow = memo(function ResultRow({ result: { entry, outcome, now, error } }: { result: BatchResult }) {
  const { t, format } = useWording();
  const tone = TONES[outcome];
  const status = t(`journal.status.${(now ?? entry).status}`);
  return (
    <View testID="batch-result" accessible style={flow.looseRow}>
      <Glyph icon={TONE_ICONS[tone]} color={tone} />
      <View style={flow.fill}>
        <Text bold numberOfLines={2}>
          {format.facts(entry.number ?? t('journal.noNumber'), entry.memo)}
        </Text>
        <Text size="caption" color={tone}>
          {outcome === 'failed' ? describeFailure(error, t) : t(`approvals.outcomes.${outcome}`, { status })}
        </Text>
      </View>
    </View>
  );
});
