import type { LeaveBalance, LeaveInput, LeaveRequest } from '../types/selfService';
import type { Company, Holiday } from '../types/session';
import type { Day, DayRange } from '../types/wire';
import { compareDays, daysBetween, weekdayOf } from './days';

type Calendar = Pick<Company, 'weekendDays' | 'holidays'>;
type LeaveSpan = Pick<LeaveInput, 'startDate' | 'endDate' | 'halfDay'>;

const FRIDAY_AND_SATURDAY = [5, 6];

/** Days are decimals, so 16.4 − 15.4 is rounded back to the 1 that it is. */
export const roundDays = (days: number): number => Math.round(days * 1e6) / 1e6 + 0;

export function availableDays({
  entitledDays,
  takenDays,
  pendingDays,
}: Pick<LeaveBalance, 'entitledDays' | 'takenDays' | 'pendingDays'>): number {
  return roundDays(entitledDays - takenDays - pendingDays);
}

export function countLeaveDays({ startDate, endDate, halfDay }: LeaveSpan, calendar: Calendar): number {
  if (endDate < startDate) return 0;
  const weekend = new Set(calendar.weekendDays ?? FRIDAY_AND_SATURDAY);
  const calendarDays = daysBetween(startDate, endDate) + 1;

  // Whole weeks are counted at once, so a mistyped year costs no time.
  let days = Math.floor(calendarDays / 7) * (7 - weekend.size);
  for (let offset = 0; offset < calendarDays % 7; offset++) {
    if (!weekend.has((weekdayOf(startDate) + offset) % 7)) days++;
  }
  for (const holiday of new Set(calendar.holidays?.map(({ date }) => date))) {
    if (holiday >= startDate && holiday <= endDate && !weekend.has(weekdayOf(holiday))) days--;
  }
  return halfDay ? Math.min(days, 0.5) : days;
}

/** Without the company's weekend and holidays the count is the app's best guess. */
export const isCountEstimated = ({ weekendDays, holidays }: Calendar): boolean => !weekendDays || !holidays;

export function findOverlap(span: LeaveSpan, requests: readonly LeaveRequest[]): LeaveRequest | undefined {
  return requests.find(
    ({ status, startDate, endDate }) =>
      (status === 'pending' || status === 'approved') && startDate <= span.endDate && endDate >= span.startDate,
  );
}

/** Days in a row with one name are one holiday. */
export function upcomingHolidays({ holidays }: Calendar, today: Day): { holiday: Holiday; range: DayRange }[] {
  const runs: { holiday: Holiday; range: DayRange }[] = [];
  const ahead = (holidays ?? []).filter(({ date }) => date >= today).sort((a, b) => compareDays(a.date, b.date));
  for (const holiday of ahead) {
    const run = runs.at(-1);
    if (run?.holiday.name === holiday.name && daysBetween(run.range.to, holiday.date) <= 1) run.range.to = holiday.date;
    else runs.push({ holiday, range: { from: holiday.date, to: holiday.date } });
  }
  return runs;
}

export const canWithdraw = ({ status }: LeaveRequest): boolean => status === 'pending';
