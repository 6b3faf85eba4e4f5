import { lastDayOf, shiftMonth } from '../../src/domain/days';
import type { Loan } from '../../src/types/selfService';
import type { Month } from '../../src/types/wire';
import { sumOf } from '../../test/fake/balances';
import type { Employee } from './staff';

type Terms = { principalMinor: number; months: number; startedMonthsAgo: number };

/** KWD 100.000 does not divide by three, so its last instalment is a fils more. */
const UNEVEN_LOAN = { employeeId: 'kw-emp-mixed', terms: { principalMinor: 100_000, months: 3, startedMonthsAgo: 2 } };

function createLoan(id: string, employeeId: string, terms: Terms, thisMonth: Month): Loan {
  const { principalMinor, months, startedMonthsAgo } = terms;
  const usualMinor = Math.floor(principalMinor / months);
  const instalments = Array.from({ length: months }, (_, index) => ({
    dueDate: lastDayOf(shiftMonth(thisMonth, index - startedMonthsAgo)),
    amountMinor: index < months - 1 ? usualMinor : principalMinor - usualMinor * index,
    paid: index < startedMonthsAgo,
  }));
  const remainingMinor = sumOf(instalments, ({ paid, amountMinor }) => (paid ? 0 : amountMinor));
  return { id, employeeId, principalMinor, remainingMinor, instalments };
}

/** One loan that is running, and one that is settled. */
export function createLoans({ id, basicMinor }: Employee, thisMonth: Month): Loan[] {
  const usual = { principalMinor: Math.round(basicMinor * 1.2), months: 12, startedMonthsAgo: 4 };
  const settled = { principalMinor: Math.round(basicMinor * 0.6), months: 6, startedMonthsAgo: 20 };
  return [
    createLoan(`${id}-loan-running`, id, id === UNEVEN_LOAN.employeeId ? UNEVEN_LOAN.terms : usual, thisMonth),
    createLoan(`${id}-loan-settled`, id, settled, thisMonth),
  ];
}
