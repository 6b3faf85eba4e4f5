import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FailureCallout } from '../../components/FailureCallout';
import { Figure } from '../../components/Figure';
import { LoadingLine } from '../../components/LoadingBlocks';
import { Text } from '../../components/Text';
import { availableDays } from '../../domain/leave';
import { isOverdue, nextInstalment } from '../../domain/loans';
import { useToday, useWording } from '../../hooks/app';
import { prefetchLeaveRequests, useLeaveBalances, useLoans, usePayslips } from '../../hooks/selfService';
import { useFetchAhead } from '../../hooks/useFetchAhead';
import { describeDays } from '../../i18n/leaveWords';
import { DataAge } from '../../templates/ReadStates';
import type { Tone } from '../../theme';
import { gotNoAnswer } from '../../types/errors';
import type { Read } from '../../types/read';

type Props = { onPress(): void };

export function PayslipsAnswer({ onPress }: Props) {
  const { t, format } = useWording();
  return (
    <AnswerCard icon={Banknote} tone="success" label={t('payslips.title')} read={usePayslips()} onPress={onPress}>
      {([latest]) =>
        latest
          ? { minor: latest.netMinor, note: t('me.netPayFor', { month: format.month(latest.periodMonth) }) }
          : { note: t('payslips.empty') }
      }
    </AnswerCard>
  );
}

export function LeaveAnswer({ onPress }: Props) {
  useFetchAhead(true, prefetchLeaveRequests);
  const { t, format } = useWording();
  return (
    <AnswerCard icon={TreePalm} tone="info" label={t('leave.title')} read={useLeaveBalances()} onPress={onPress}>
      {([main]) =>
        main
          ? {
              value: describeDays(availableDays(main), { t, format }),
              note: t('me.availableOf', { type: format.name(main.leaveType) }),
            }
          : { note: t('leave.noBalances') }
      }
    </AnswerCard>
  );
}

export function LoansAnswer({ onPress }: Props) {
  const { t, format } = useWording();
  const today = useToday();
  return (
    <AnswerCard icon={HandCoins} tone="warning" label={t('loans.title')} read={useLoans()} onPress={onPress}>
      {(loans) => {
        const next = nextInstalment(loans);
        if (!next) return { note: t(loans.length > 0 ? 'me.nothingDue' : 'loans.empty') };
        return {
          minor: next.amountMinor,
          note: t(isOverdue(next, today) ? 'me.instalmentOverdue' : 'me.instalmentDue', {
            day: format.day(next.dueDate),
          }),
        };
      }}
    </AnswerCard>
  );
}

type Answer = { minor?: number; value?: string; note: string };
type CardProps<Data> = Props & {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  read: Read<Data>;
  children(data: Data): Answer;
};

/** A link that carries its own answer. */
function AnswerCard<Data>({ read, children: answerFrom, onPress, ...figure }: CardProps<Data>) {
  const { t } = useTranslation();
  const answer = read.data === undefined ? undefined : answerFrom(read.data);
  const failure = answer ? null : read.error;
  return (
    <>
      <Card onPress={onPress}>
        <Figure {...figure} minor={answer?.minor} leadsOn>
          {answer?.value ? (
            <Text size="large" bold>
              {answer.value}
            </Text>
          ) : null}
          {answer && <Text color="secondary">{answer.note}</Text>}
          {failure && (
            <Text color="warning">{t(gotNoAnswer(failure) ? 'offline.needsConnection' : 'common.couldNotLoad')}</Text>
          )}
          {!answer && !failure && <LoadingLine width="60%" />}
        </Figure>
      </Card>
      {failure && !gotNoAnswer(failure) && <FailureCallout error={failure} onRetry={read.retry} />}
      <DataAge read={read} />
    </>
  );
}
