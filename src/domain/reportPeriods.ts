import type { Report, ReportKind } from '../types/reports';
import type { Day, OpenRange } from '../types/wire';
import { firstDayOf, monthOf } from './days';
import { comparedRange, rangeOf, type Comparison, type PeriodChoice } from './periods';

/** These show the books on one day. The others show what happened over a period. */
export const isAsOfReport = (kind: ReportKind): boolean => kind === 'trial-balance' || kind === 'balance-sheet';

/** The days that the server says the report covers. */
export function rangeOfReport(report: Report): OpenRange {
  return 'asOf' in report ? { to: report.asOf } : { from: report.from ?? undefined, to: report.to };
}

/** The ledger behind a day's balance is its fiscal year up to that day, so that it closes on the report's figure. */
export function ledgerPeriodOf(
  kind: ReportKind,
  choice: PeriodChoice,
  to: Day,
  fiscalYearStartMonth: number,
): PeriodChoice {
  return isAsOfReport(kind) ? { from: to, ...rangeOf('thisYear', to, fiscalYearStartMonth) } : choice;
}

/** A single day has no length of its own, so the period before it is the month before. */
export function comparedReportRange(
  kind: ReportKind,
  choice: PeriodChoice,
  range: OpenRange,
  comparison: Comparison,
): OpenRange | null {
  if (!isAsOfReport(kind) || (typeof choice === 'string' && choice !== 'allTime'))
    return comparedRange(choice, range, comparison);
  return comparedRange('thisMonth', { from: firstDayOf(monthOf(range.to)), to: range.to }, comparison);
}
