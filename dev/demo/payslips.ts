import { monthOf, shiftMonth } from '../../src/domain/days';
import type { Loan, PayLine, Payslip } from '../../src/types/selfService';
import type { Month } from '../../src/types/wire';
import { sumOf } from '../../test/fake/balances';
import { inTurn } from './random';
import type { Employee } from './staff';

export const HOUSING_SHARE = 0.25;
export const TRANSPORT_SHARE = 0.1;

const MONTHS_OF_PAY = 24;
const MONTHS_SINCE_RAISE = 6;
const SHARE_BEFORE_RAISE = 0.95;
/** From last month backwards, over and over. */
const OVERTIME_HOURS = [8, 0, 0, 12, 4, 0, 0];
const OVERTIME_HOUR_SHARE = 1.5 / 240;

const totalOf = (lines: { amountMinor: number }[]) => sumOf(lines, ({ amountMinor }) => amountMinor);

function payLines(...lines: [label: string, labelAr: string, minor: number][]): PayLine[] {
  return lines.flatMap(([label, labelAr, minor]) => (minor ? { label, labelAr, amountMinor: Math.round(minor) } : []));
}

export function instalmentsDueIn(month: Month, loans: Loan[]): number {
  return sumOf(loans, ({ instalments }) => totalOf(instalments.filter(({ dueDate }) => monthOf(dueDate) === month)));
}

export function createPayslips(employee: Employee, loans: Loan[], thisMonth: Month): Payslip[] {
  const { name: insurer, employeeRate } = employee.country.socialInsurance;

  return Array.from({ length: MONTHS_OF_PAY }, (_, index) => {
    const periodMonth = shiftMonth(thisMonth, -index - 1);
    const basic = employee.basicMinor * (index < MONTHS_SINCE_RAISE ? 1 : SHARE_BEFORE_RAISE);
    const earnings = payLines(
      ['Basic salary', 'الراتب الأساسي', basic],
      ['Housing allowance', 'بدل السكن', basic * HOUSING_SHARE],
      ['Transport allowance', 'بدل النقل', basic * TRANSPORT_SHARE],
      ['Overtime', 'العمل الإضافي', basic * OVERTIME_HOUR_SHARE * inTurn(OVERTIME_HOURS, index)],
    );
    const deductions = payLines(
      [insurer.en, insurer.ar, basic * (1 + HOUSING_SHARE) * employeeRate],
      ['Loan instalment', 'قسط السلفة', instalmentsDueIn(periodMonth, loans)],
    );
    return {
      id: `${employee.id}-pay-${periodMonth}`,
      employeeId: employee.id,
      companyId: employee.company.id,
      periodMonth,
      earnings,
      deductions,
      netMinor: totalOf(earnings) - totalOf(deductions),
    };
  });
}
