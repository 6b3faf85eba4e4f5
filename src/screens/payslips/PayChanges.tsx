import { Amount } from '../../components/Amount';
import { AmountRow } from '../../components/AmountRow';
import { Card, CardNote } from '../../components/Card';
import { VERDICT_INKS } from '../../components/ChangeLine';
import { Fact } from '../../components/Fact';
import { subtractMinor } from '../../domain/money';
import { payChanges, payslipBefore } from '../../domain/payslips';
import { useWording } from '../../hooks/app';
import { usePayslips } from '../../hooks/selfService';
import type { Payslip } from '../../types/selfService';

export function PayChanges({ payslip }: { payslip: Payslip }) {
  const { t, format } = useWording();
  const before = payslipBefore(payslip, usePayslips().data ?? []);
  if (!before) return null;

  const changes = payChanges(before, payslip);
  const netChange = subtractMinor(payslip.netMinor, before.netMinor);
  return (
    <Card flush title={t('payslips.changesSince', { month: format.month(before.periodMonth) })}>
      {changes.map(({ side, line, kind, change }, index) => (
        <AmountRow key={index} ruled title={format.label(line)} detail={t(`payslips.changes.${side}.${kind}`)}>
          <Amount minor={change.amountMinor} color={VERDICT_INKS[change.verdict]} withPlus />
        </AmountRow>
      ))}
      {changes.length === 0 && netChange === 0n ? (
        <CardNote>{t('payslips.noChanges')}</CardNote>
      ) : (
        <Fact ruled isTotal label={t('payslips.netChange')}>
          <Amount minor={netChange} withPlus />
        </Fact>
      )}
    </Card>
  );
}
