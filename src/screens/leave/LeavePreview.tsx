import { View } from 'react-native';
import { Callout } from '../../components/Callout';
import { Fact } from '../../components/Fact';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isolateFigure } from '../../domain/digits';
import { availableDays, countLeaveDays, findOverlap, isCountEstimated, roundDays } from '../../domain/leave';
import { useWording } from '../../hooks/app';
import { useLeaveRequests } from '../../hooks/selfService';
import { describeDays } from '../../i18n/leaveWords';
import type { LeaveBalance, LeaveInput } from '../../types/selfService';

type Props = { input: LeaveInput; balance: LeaveBalance };

export function LeaveCount({ input, balance }: Props) {
  const { t, format } = useWording();
  const { company } = useWorkspace();
  const days = countLeaveDays(input, company);
  const remaining = roundDays(availableDays(balance) - days);
  return (
    <View testID="leave-count" aria-live="polite">
      <Fact label={t(isCountEstimated(company) ? 'leave.workingDaysEstimate' : 'leave.workingDays')}>
        <Text bold>{format.number(days)}</Text>
      </Fact>
      <Fact label={t('leave.remaining')}>
        <Text bold color={remaining < 0 ? 'danger' : 'text'}>
          {isolateFigure(format.number(remaining))}
        </Text>
      </Fact>
    </View>
  );
}

/** Warnings only: the server has the last word. */
export function LeaveWarnings({ input, balance }: Props) {
  const { t, format } = useWording();
  const { company } = useWorkspace();
  const days = countLeaveDays(input, company);
  const available = availableDays(balance);
  const overlap = findOverlap(input, useLeaveRequests().data ?? []);
  return (
    <>
      {days === 0 && <Callout tone="warning" message={t('leave.warnings.noWorkingDays')} />}
      {days > Math.max(0, available) && (
        <Callout
          tone="warning"
          message={t('leave.warnings.overBalance', { available: describeDays(available, { t, format }) })}
        />
      )}
      {overlap && (
        <Callout
          tone="warning"
          message={t('leave.warnings.overlap', {
            range: format.range({ from: overlap.startDate, to: overlap.endDate }),
          })}
        />
      )}
      {isCountEstimated(company) && (
        <Text size="caption" color="muted">
          {t(company.weekendDays ? 'leave.assumesNoHolidays' : 'leave.assumesWeekend')}
        </Text>
      )}
    </>
  );
}
