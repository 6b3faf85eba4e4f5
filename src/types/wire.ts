import * as v from 'valibot';

/** `2027-01-07`, in the Gregorian calendar. */
export type Day = string;
/** `2027-01` */
export type Month = string;
/** RFC 3339 */
export type Moment = string;
/** Both ends are included. */
export type DayRange = { from: Day; to: Day };
/** With no `from` it covers all time. */
export type OpenRange = { from?: Day; to: Day };

export const IdSchema = v.pipe(v.string(), v.nonEmpty());
export const DaySchema = v.pipe(v.string(), v.isoDate());
export const MonthSchema = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
export const MomentSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])[Tt ]([01]\d|2[0-3])(:[0-5]\d){2}(\.\d+)?([Zz]|[+-]\d\d:\d\d)$/),
);

/** Money: an integer of minor units that a JavaScript number holds exactly. */
export const MinorSchema = v.pipe(v.number(), v.safeInteger());

export const listOf = <Item extends v.GenericSchema>(item: Item) => v.object({ items: v.array(item) });

export const ErrorBodySchema = v.object({ message: v.string() });
