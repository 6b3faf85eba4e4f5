import type { Day, OpenRange } from '../../src/types/wire';
import { refuseUnless } from './refusal';
import { MESSAGES } from './wording';

/** A cursor names a place, not an offset, so records that come and go between pages shift nothing. */
export type Place = { date: Day; sequence: number; lineIndex?: number };

export function oldestFirst(a: Place, b: Place): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return a.sequence - b.sequence || (a.lineIndex ?? 0) - (b.lineIndex ?? 0);
}

export const newestFirst = (a: Place, b: Place): number => oldestFirst(b, a);

export function isWithin(day: Day, { from, to }: Partial<OpenRange>): boolean {
  return (!from || day >= from) && (!to || day <= to);
}

function readCursor(cursor: string): Place {
  const [, date, sequence, lineIndex] = /^(\d{4}-\d\d-\d\d)_(-?\d+)_(\d+)$/.exec(cursor) ?? [];
  refuseUnless(date, 422, MESSAGES.invalidRequest);
  return { date, sequence: Number(sequence), lineIndex: Number(lineIndex) };
}

export function pageOf<Item extends Place>(all: Item[], order: typeof oldestFirst, size: number, cursor?: string) {
  const after = cursor ? readCursor(cursor) : null;
  const remaining = all.filter((item) => !after || order(item, after) > 0).sort(order);
  const last = remaining.length > size ? remaining[size - 1] : undefined;
  return {
    items: remaining.slice(0, size),
    nextCursor: last ? `${last.date}_${last.sequence}_${last.lineIndex ?? 0}` : null,
  };
}
