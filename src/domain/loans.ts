import type { Instalment, Loan } from '../types/selfService';
import type { Day } from '../types/wire';
import { compareDays } from './days';

export type InstalmentState = 'paid' | 'overdue' | 'next' | 'upcoming';
export type ScheduledInstalment = Instalment & { state: InstalmentState; position: number };

const byDueDate = (a: Instalment, b: Instalment): number => compareDays(a.dueDate, b.dueDate);

/** The earliest instalment that is not paid, in any of the loans that are not settled. */
export function nextInstalment(loans: readonly Loan[]): Instalment | undefined {
  return loans
    .filter((loan) => !isSettled(loan))
    .flatMap(({ instalments }) => instalments.filter(({ paid }) => !paid))
    .sort(byDueDate)[0];
}

export const isSettled = (loan: Loan): boolean => loan.remainingMinor <= 0;
export const isOverdue = ({ paid, dueDate }: Instalment, today: Day): boolean => !paid && dueDate < today;

export function repaidFraction({ principalMinor, remainingMinor }: Loan): number {
  return principalMinor > 0 ? Math.min(1, Math.max(0, (principalMinor - remainingMinor) / principalMinor)) : 1;
}

export function scheduleOf(loan: Loan, today: Day): ScheduledInstalment[] {
  const next = nextInstalment([loan]);
  function stateOf(instalment: Instalment): InstalmentState {
    // A loan that was settled early owes none of its later instalments.
    if (instalment.paid || isSettled(loan)) return 'paid';
    if (isOverdue(instalment, today)) return 'overdue';
    return instalment === next ? 'next' : 'upcoming';
  }
  return [...loan.instalments]
    .sort(byDueDate)
    .map((instalment, index) => ({ ...instalment, state: stateOf(instalment), position: index + 1 }));
}
