import type { DashboardPeriod } from '../types/dashboard';
import type { Day, DayRange, OpenRange } from '../types/wire';
import {
  daysBetween,
  firstDayOf,
  isMonthEnd,
  lastDayOf,
  monthOf,
  monthsBetween,
  shiftDay,
  shiftDayByMonths,
  shiftMonth,
} from './days';

export const PERIOD_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
  'lastYear',
  'allTime',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];
export type PeriodChoice = PeriodPreset | DayRange;

export const COMPARISONS = ['none', 'previous', 'lastYear'] as const;
export type Comparison = (typeof COMPARISONS)[number];

export const PRESET_OF_DASHBOARD: Record<DashboardPeriod, PeriodPreset> = {
  mtd: 'thisMonth',
  qtd: 'thisQuarter',
  ytd: 'thisYear',
  all: 'allTime',
};

const MONTHS_IN = { thisMonth: 1, lastMonth: 1, thisQuarter: 3, lastQuarter: 3, thisYear: 12, lastYear: 12 };

/** A running period ends today. Quarters and years are the company's fiscal ones. */
export function rangeOf(choice: PeriodChoice, today: Day, fiscalYearStartMonth: number): OpenRange {
  if (typeof choice !== 'string') return choice;
  if (choice === 'allTime') return { to: today };

  const months = MONTHS_IN[choice];
  const monthsIntoYear = (Number(today.slice(5, 7)) - fiscalYearStartMonth + 12) % 12;
  const start = firstDayOf(shiftMonth(monthOf(today), -(monthsIntoYear % months)));
  return choice.startsWith('this')
    ? { from: start, to: today }
    : { from: shiftDayByMonths(start, -months), to: shiftDay(start, -1) };
}

/** The same span of the period before, or of last year. All time has nothing before it. */
export function comparedRange(choice: PeriodChoice, range: OpenRange, comparison: Comparison): OpenRange | null {
  const { from, to } = range;
  if (comparison === 'none' || from === undefined || choice === 'allTime') return null;
  if (comparison === 'lastYear') return monthsEarlier({ from, to }, 12);
  if (typeof choice === 'string') return monthsEarlier({ from, to }, MONTHS_IN[choice]);
  if (from === firstDayOf(monthOf(from)))
    return monthsEarlier({ from, to }, monthsBetween(monthOf(from), monthOf(to)) + 1);
  return { from: shiftDay(from, -daysBetween(from, to) - 1), to: shiftDay(from, -1) };
}

/** Whole months stay whole: February is compared with all of January, not with its first 28 days. */
function monthsEarlier({ from, to }: DayRange, months: number): DayRange {
  const end = shiftDayByMonths(to, -months);
  const isWholeMonths = from === firstDayOf(monthOf(from)) && isMonthEnd(to);
  return { from: shiftDayByMonths(from, -months), to: isWholeMonths ? lastDayOf(monthOf(end)) : end };
}
