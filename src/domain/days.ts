import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import type { Day, Moment, Month } from '../types/wire';

/** The day on the phone's own clock, never in UTC. */
export function dayOf(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Local noon, an hour that no change of clocks skips or repeats. */
export function dateOf(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

/** RFC 3339 allows lower case, a space and any number of decimals. JavaScript engines need not. */
export function dateOfMoment(moment: Moment): Date {
  return new Date(
    moment
      .toUpperCase()
      .replace(' ', 'T')
      .replace(/(\.\d{3})\d+/, '$1'),
  );
}

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day => dayOf(lastDayOfMonth(dateOf(firstDayOf(month))));
export const isMonthEnd = (day: Day): boolean => day === lastDayOf(monthOf(day));

export const compareDays = (a: Day, b: Day): number => Number(a > b) - Number(a < b);

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => dateOf(day).getDay();

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(dateOf(day), days));
/** A day that the other month lacks becomes that month's last. */
export const shiftDayByMonths = (day: Day, months: number): Day => dayOf(addMonths(dateOf(day), months));
export const shiftMonth = (month: Month, months: number): Month => monthOf(shiftDayByMonths(firstDayOf(month), months));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(dateOf(to), dateOf(from));
export const monthsBetween = (from: Month, to: Month): number =>
  differenceInCalendarMonths(dateOf(firstDayOf(to)), dateOf(firstDayOf(from)));
