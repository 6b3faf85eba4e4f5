import { dateOf, dayOf } from '../../src/domain/days';
import type { Day } from '../../src/types/wire';

/** The real time of day, on another day. */
export function nowOn(day: Day): Date {
  const now = new Date();
  return new Date(now.getTime() + dateOf(day).getTime() - dateOf(dayOf(now)).getTime());
}
