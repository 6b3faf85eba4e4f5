import type { EntryEvent, EntryInput, EntryStatus } from '../../src/types/journal';
import type { Moment } from '../../src/types/wire';
import { sumOf } from './balances';
import { describeEvent } from './wording';
import type { Books, StoredEntry } from './world';

export type Step = { action: EntryEvent['action']; actorId: string; at: Moment; note?: string };

const NUMBER_DIGITS = 5;

function statusAfter(action: Step['action'], { company }: Books): EntryStatus {
  if (action === 'created') return 'draft';
  if (action === 'submitted') return company.approvalRequired ? 'pending' : 'approved';
  return action;
}

/** Stores a draft with no history yet. Nothing in this file checks a rule. */
export function addEntry(books: Books, input: EntryInput, createdBy: string, at: Moment, id?: string): StoredEntry {
  const sequence = ++books.lastSequence;
  const entry: StoredEntry = {
    id: id ?? `${books.company.id}-entry-${sequence}`,
    companyId: books.company.id,
    sequence,
    number: null,
    date: input.date,
    memo: input.memo,
    status: 'draft',
    createdBy,
    rejectReason: null,
    totalMinor: 0,
    updatedAt: at,
    lines: [],
    events: [],
  };
  rewriteAsDraft(entry, input, at);
  books.entries.push(entry);
  return entry;
}

export function rewriteAsDraft(entry: StoredEntry, { date, memo, lines }: EntryInput, at: Moment): void {
  entry.date = date;
  entry.memo = memo;
  entry.lines = lines.map(({ accountId, description, debitMinor, creditMinor }, index) => {
    return { id: `${entry.id}-line-${index + 1}`, entryId: entry.id, accountId, description, debitMinor, creditMinor };
  });
  entry.totalMinor = sumOf(lines, (line) => line.debitMinor);
  entry.status = 'draft';
  entry.rejectReason = null;
  entry.updatedAt = at;
}

export function advance(books: Books, entry: StoredEntry, { action, actorId, at, note }: Step): EntryEvent {
  const id = `${entry.id}-event-${entry.events.length + 1}`;
  const event = { id, entryId: entry.id, action, actorId, at, note: note ?? null };
  entry.events.push(event);
  entry.status = statusAfter(action, books);
  entry.updatedAt = at;
  if (action === 'submitted') entry.number ??= `JE-${String(++books.lastEntryNumber).padStart(NUMBER_DIGITS, '0')}`;
  if (action === 'rejected') entry.rejectReason = event.note;
  return event;
}

export function announce(books: Books, entry: StoredEntry, { id, action, at }: EntryEvent): void {
  books.activity.push({
    id: `${id}-activity`,
    companyId: entry.companyId,
    kind: `entry.${action}`,
    refId: entry.id,
    summary: describeEvent(entry, action),
    at,
  });
}
