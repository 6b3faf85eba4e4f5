import BookOpen from 'lucide-react-native/icons/book-open';
import { useCallback, useState } from 'react';
import { Amount } from '../../components/Amount';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { LabelledAmount } from '../../components/LabelledAmount';
import { subtractMinor } from '../../domain/money';
import { idOfLedgerLine, useLedger } from '../../hooks/accounts';
import { useRangeOf, useWording } from '../../hooks/app';
import { PeriodField } from '../../modals/PeriodField';
import type { ScreenProps } from '../../navigation/routes';
import { ListPage } from '../../templates/ListPage';
import type { LedgerLine } from '../../types/accounts';

export function LedgerScreen({ navigation, route }: ScreenProps<'Ledger'>) {
  const { t, format } = useWording();
  const { account } = route.params;
  const rangeOf = useRangeOf();
  const [period, setPeriod] = useState(route.params.period);
  const ledger = useLedger(account.id, period);
  const { firstPage } = ledger;

  const renderRow = useCallback(
    ({ entryId, number, date, memo, debitMinor, creditMinor, balanceMinor }: LedgerLine) => (
      <AmountRow
        title={memo || t('journal.noMemo')}
        detail={format.facts(number ?? t('journal.noNumber'), format.day(date))}
        onPress={() => navigation.push('Entry', { id: entryId })}
      >
        {debitMinor !== 0 && <LabelledAmount label={t('entry.debit')} minor={debitMinor} />}
        {creditMinor !== 0 && <LabelledAmount label={t('entry.credit')} minor={creditMinor} />}
        <LabelledAmount
          label={t('ledger.running')}
          minor={balanceMinor}
          size="caption"
          color="secondary"
          bold={false}
        />
      </AmountRow>
    ),
    [t, format, navigation],
  );

  return (
    <ListPage
      heading={{ eyebrow: format.facts(t('ledger.title'), account.code), title: format.name(account) }}
      read={ledger}
      paging={ledger.paging}
      idOf={idOfLedgerLine}
      renderRow={renderRow}
      empty={{ icon: BookOpen, title: t('ledger.empty'), hint: t('ledger.emptyHint') }}
      above={
        <>
          <PeriodField value={period} range={firstPage?.range ?? rangeOf(period)} onChange={setPeriod} />
          {firstPage && (
            <Card>
              <Fact label={t('ledger.opening')}>
                <Amount minor={firstPage.openingMinor} bold={false} />
              </Fact>
              <Fact label={t('ledger.movement')}>
                <Amount minor={subtractMinor(firstPage.closingMinor, firstPage.openingMinor)} bold={false} />
              </Fact>
              <Fact isTotal label={t('ledger.closing')}>
                <Amount minor={firstPage.closingMinor} />
              </Fact>
            </Card>
          )}
        </>
      }
    />
  );
}
