import CircleCheck from 'lucide-react-native/icons/circle-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Figure } from '../../components/Figure';
import { flow } from '../../components/flow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { isOverdue, isSettled, nextInstalment, repaidFraction } from '../../domain/loans';
import { useToday, useWording } from '../../hooks/app';
import type { Loan } from '../../types/selfService';

export function LoanCard({ loan, onPress }: { loan: Loan; onPress?(): void }) {
  const { t, format } = useWording();
  const today = useToday();
  const next = nextInstalment([loan]);
  const settled = isSettled(loan);
  const progress = settled
    ? t('loans.settled')
    : t('loans.progress', { paid: loan.instalments.filter(({ paid }) => paid).length, total: loan.instalments.length });

  return (
    <Card onPress={onPress}>
      <Figure
        icon={settled ? CircleCheck : HandCoins}
        tone={settled ? 'success' : 'warning'}
        label={t('loans.remaining')}
        minor={loan.remainingMinor}
        leadsOn={Boolean(onPress)}
      />
      <View style={flow.tight}>
        <ProgressBar label={t('loans.repaid')} fraction={repaidFraction(loan)} tone={settled ? 'success' : 'info'} />
        <Text size="caption" color={settled ? 'success' : 'muted'}>
          {progress}
        </Text>
      </View>
      <Fact label={t('loans.principal')}>
        <Amount minor={loan.principalMinor} bold={false} />
      </Fact>
      {next && (
        <Fact label={t('loans.nextInstalment')}>
          <Amount minor={next.amountMinor} />
          <Text size="caption" align="end" color={isOverdue(next, today) ? 'danger' : 'muted'}>
            {t(isOverdue(next, today) ? 'loans.overdueSince' : 'loans.dueOn', { day: format.day(next.dueDate) })}
          </Text>
        </Fact>
      )}
    </Card>
  );
}
