import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { flow } from '../../components/flow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { availableDays } from '../../domain/leave';
import { useWording } from '../../hooks/app';
import type { LeaveBalance } from '../../types/selfService';

export const BalanceCards = memo(function BalanceCards({ balances }: { balances: LeaveBalance[] }) {
  const { t, format } = useWording();
  return (
    <>
      <Text role="heading" size="body" bold>
        {t('leave.balances')}
      </Text>
      {balances.length === 0 && <Text color="muted">{t('leave.noBalances')}</Text>}
      <View style={flow.grid}>
        {balances.map((balance) => {
          const { leaveTypeId, leaveType, entitledDays, takenDays, pendingDays } = balance;
          const available = availableDays(balance);
          const parts = [
            ['entitled', entitledDays],
            ['taken', takenDays],
            ['pending', pendingDays],
            ['available', available],
          ] as const;
          return (
            <Card key={leaveTypeId} title={format.name(leaveType)} style={flow.gridCard}>
              <ProgressBar
                label={t('leave.parts.available')}
                fraction={entitledDays > 0 ? available / entitledDays : 0}
              />
              <View testID={`balance-${leaveTypeId}`} style={[flow.spread, styles.parts]}>
                {parts.map(([part, days]) => (
                  <View key={part} accessible>
                    <Text size="caption" color="muted">
                      {t(`leave.parts.${part}`)}
                    </Text>
                    <Text size="body" bold color={part === 'available' ? 'accent' : 'text'}>
                      {format.number(days)}
                    </Text>
                  </View>
                ))}
              </View>
            </Card>
          );
        })}
      </View>
    </>
  );
});

const styles = StyleSheet.create({ parts: { justifyContent: 'space-between' } });
