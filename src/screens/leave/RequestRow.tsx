import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { flow } from '../../components/flow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { TwoLines } from '../../components/TwoLines';
import { canWithdraw } from '../../domain/leave';
import { useWording } from '../../hooks/app';
import type { Tone } from '../../theme';
import type { LeaveBalance, LeaveRequest } from '../../types/selfService';

type Props = {
  request: LeaveRequest;
  type: LeaveBalance['leaveType'] | undefined;
  disabled: boolean;
  onWithdraw(): void;
};

const TONES: Record<LeaveRequest['status'], Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function RequestRow({ request, type, disabled, onWithdraw }: Props) {
  const { t, format } = useWording();
  const { startDate, endDate, halfDay, days, reason, status } = request;
  return (
    <View testID="leave-request" style={[flow.inset, flow.tight]}>
      <View style={flow.spread}>
        <TwoLines
          title={format.range({ from: startDate, to: endDate })}
          detail={format.facts(
            type && format.name(type),
            halfDay ? t('leave.halfDay') : t('leave.days', { count: days }),
          )}
        />
        <Pill tone={TONES[status]} label={t(`leave.status.${status}`)} />
      </View>
      <View style={flow.spread}>
        {reason ? (
          <Text color="secondary" style={flow.lead}>
            {reason}
          </Text>
        ) : null}
        {canWithdraw(request) && (
          <View style={flow.trail}>
            <ActionButton kind="dangerOutline" label={t('leave.withdraw')} disabled={disabled} onPress={onWithdraw} />
          </View>
        )}
      </View>
    </View>
  );
}
