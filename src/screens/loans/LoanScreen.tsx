import { useMemo } from 'react';
import { View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { scheduleOf, type InstalmentState } from '../../domain/loans';
import { useToday, useWording } from '../../hooks/app';
import { useLoan } from '../../hooks/selfService';
import type { ScreenProps } from '../../navigation/routes';
import { ListPage } from '../../templates/ListPage';
import type { Tone } from '../../theme';
import { LoanCard } from './LoanCard';

const TONES: Record<InstalmentState, Tone> = { paid: 'success', overdue: 'danger', next: 'info', upcoming: 'neutral' };

export function LoanScreen({ route }: ScreenProps<'Loan'>) {
  const { t, format } = useWording();
  const today = useToday();
  const read = useLoan(route.params.id);
  const loan = read.data;
  const schedule = useMemo(() => loan && scheduleOf(loan, today), [loan, today]);
  const last = schedule?.at(-1);

  return (
    <ListPage
      heading={{ eyebrow: t('loans.title'), title: t('loans.details') }}
      read={{ ...read, data: schedule }}
      idOf={({ position }) => String(position)}
      renderRow={({ position, dueDate, amountMinor, state }) => (
        <AmountRow title={format.day(dueDate)} detail={t('loans.instalment', { position })} minor={amountMinor}>
          <Pill tone={TONES[state]} label={t(`loans.states.${state}`)} />
        </AmountRow>
      )}
      above={
        loan && (
          <>
            <LoanCard loan={loan} />
            {last && (
              <View>
                <Text role="heading" size="body" bold>
                  {t('loans.schedule')}
                </Text>
                <Text color="muted">{t('loans.lastOn', { day: format.day(last.dueDate) })}</Text>
              </View>
            )}
          </>
        )
      }
    />
  );
}
