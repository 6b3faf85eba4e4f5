import Banknote from 'lucide-react-native/icons/banknote';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { flow } from '../../components/flow';
import { useLook } from '../../context/LookContext';
import { groupByYear, PAY_SIDES, type PayYear } from '../../domain/payslips';
import { useWording } from '../../hooks/app';
import { usePayslips } from '../../hooks/selfService';
import type { ScreenProps } from '../../navigation/routes';
import { ListPage } from '../../templates/ListPage';

export function PayslipsScreen({ navigation }: ScreenProps<'Payslips'>) {
  const { t, format } = useWording();
  const { paint } = useLook();
  const read = usePayslips();
  const years = useMemo(() => read.data && groupByYear(read.data), [read.data]);

  const renderYear = useCallback(
    ({ year, payslips, totals }: PayYear) => (
      <Card flush title={format.digits(year)}>
        <View style={[flow.inset, flow.tight, paint.page, paint.ruled]}>
          {PAY_SIDES.map((side) => (
            <Fact key={side} label={t(`payslips.totals.${side}`)}>
              <Amount minor={totals[side]} bold={false} />
            </Fact>
          ))}
          <Fact isTotal label={t('payslips.totals.net')}>
            <Amount minor={totals.net} />
          </Fact>
        </View>
        {payslips.map(({ id, periodMonth, netMinor }) => (
          <AmountRow
            key={id}
            ruled
            title={format.month(periodMonth)}
            detail={t('payslips.net')}
            minor={netMinor}
            onPress={() => navigation.navigate('Payslip', { id })}
          />
        ))}
      </Card>
    ),
    [t, format, paint, navigation],
  );

  return (
    <ListPage
      heading={{ eyebrow: t('me.eyebrow'), title: t('payslips.title') }}
      read={{ ...read, data: years }}
      idOf={({ year }) => year}
      renderRow={renderYear}
      firstRows={1}
      rowsAreCards
      empty={{ icon: Banknote, title: t('payslips.empty'), hint: t('payslips.emptyHint') }}
    />
  );
}
