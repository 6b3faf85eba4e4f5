import type { Entry, EntryDetail, EntryInput, LineInput } from '../types/journal';
import type { Day } from '../types/wire';
import { dateOfMoment, dayOf, daysBetween } from './days';
import { foldAll, matcherFor } from './search';

const BACKDATED_AFTER_DAYS = 30;

/** A server may tidy white space, and it is still the same text. */
const tidy = (text: string): string => text.trim().replace(/\s+/g, ' ');

export const isSameMemo = (a: { memo: string }, b: { memo: string }): boolean => tidy(a.memo) === tidy(b.memo);

export function isSameContent(a: EntryInput, b: EntryInput): boolean {
  const linesOf = ({ lines }: EntryInput) =>
    lines
      .map((line) => JSON.stringify([line.accountId, tidy(line.description), line.debitMinor, line.creditMinor]))
      .sort()
      .join();
  return a.date === b.date && isSameMemo(a, b) && linesOf(a) === linesOf(b);
}

/** Whether the entry is still what the user saw, in a list or in full. */
export function isUnchanged(seen: Entry | EntryDetail, now: EntryDetail): boolean {
  return (
    seen.status === now.status &&
    seen.totalMinor === now.totalMinor &&
    dateOfMoment(seen.updatedAt).getTime() === dateOfMoment(now.updatedAt).getTime() &&
    isSameContent({ lines: now.lines, ...seen }, now)
  );
}

export function reverseLines(lines: readonly LineInput[]): LineInput[] {
  return lines.map((line) => ({ ...line, debitMinor: line.creditMinor, creditMinor: line.debitMinor }));
}

export function searchEntries(entries: Entry[], typed: string): Entry[] {
  const matches = matcherFor(typed);
  if (!matches) return entries;
  const texts = foldAll(entries.map(({ number, memo }) => `${number ?? ''} ${memo}`));
  return entries.filter((_, index) => matches(texts[index] ?? ''));
}

export type ReviewNote =
  | { kind: 'future' }
  | { kind: 'backdated'; days: number }
  | { kind: 'bothSides'; accountId: string }
  | { kind: 'twin'; twin: Entry };

/** Plain facts that an approver may want to look at. */
export function reviewNotes(entry: EntryDetail, sameDay: readonly Entry[], today: Day): ReviewNote[] {
  const notes: ReviewNote[] = [];
  if (entry.date > today) notes.push({ kind: 'future' });

  const created = entry.events.find(({ action }) => action === 'created');
  const days = created ? daysBetween(entry.date, dayOf(dateOfMoment(created.at))) : 0;
  if (days > BACKDATED_AFTER_DAYS) notes.push({ kind: 'backdated', days });

  const accountsOn = (side: 'debitMinor' | 'creditMinor') =>
    new Set(entry.lines.filter((line) => line[side] > 0).map((line) => line.accountId));
  const credited = accountsOn('creditMinor');
  for (const accountId of accountsOn('debitMinor')) {
    if (credited.has(accountId)) notes.push({ kind: 'bothSides', accountId });
  }

  const twins = sameDay.filter(
    (other) =>
      other.id !== entry.id &&
      other.date === entry.date &&
      other.totalMinor === entry.totalMinor &&
      isSameMemo(other, entry),
  );
  // A rejected twin is often just the original of a correction, so it must not hide a live one.
  const twin = twins.find(({ status }) => status !== 'rejected') ?? twins[0];
  return twin ? [...notes, { kind: 'twin', twin }] : notes;
}
