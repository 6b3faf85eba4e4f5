import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { flow } from '../../components/flow';
import { FormTextField } from '../../components/FormTextField';
import { TwoLines } from '../../components/TwoLines';
import { useWording } from '../../hooks/app';
import type { Verdict } from '../../hooks/entryWrites';
import { ConfirmModal } from '../../modals/ConfirmModal';
import type { Decision } from '../../stores/entryDecisions';
import type { Entry } from '../../types/journal';

export type Question = { action: 'approve' | 'reject' | 'delete'; entry: Entry };

type Props = { question: Question | undefined; onAnswer(verdict: Verdict): void; onClose(): void };

/** Stays mounted while closed, so that a reason that was typed is still there when it opens again. */
export function DecisionModal({ question, onAnswer, onClose }: Props) {
  const { t, format } = useWording();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  if (!question) return null;
  const { action, entry } = question;

  function answer(decision: Decision): void {
    onClose();
    onAnswer({ entry, decision });
  }

  return (
    <ConfirmModal
      title={t(`entry.questions.${action}`)}
      message={t(`entry.consequences.${action}`)}
      confirmLabel={t(`entry.actions.${action}`)}
      isDestructive={action !== 'approve'}
      onConfirm={() =>
        action === 'reject' ? void handleSubmit(({ reason }) => answer({ action, reason }))() : answer({ action })
      }
      onClose={onClose}
    >
      <View style={flow.spread}>
        <TwoLines
          title={entry.memo || t('journal.noMemo')}
          titleLines={2}
          detail={format.facts(entry.number, format.day(entry.date))}
        />
        <View style={flow.trail}>
          <Amount minor={entry.totalMinor} />
        </View>
      </View>
      {action === 'reject' && (
        <FormTextField
          control={control}
          name="reason"
          label={t('entry.reason')}
          ifBlank={t('entry.reasonMissing')}
          multiline
          autoFocus
        />
      )}
    </ConfirmModal>
  );
}
