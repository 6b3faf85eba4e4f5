import type { EntryInput, EntryStatus } from '../../src/types/journal';
import type { Day, Moment } from '../../src/types/wire';
import { addEntry, advance, announce, type Step } from '../../test/fake/workflow';
import { BACK_OFFICE_ID, type Books } from '../../test/fake/world';
import { userIdOf } from './people';

/** An entry that was there before the app was opened. */
export type PastEntry = EntryInput & {
  status: EntryStatus;
  id?: string;
  number?: string | null;
  /** Its own date, unless this says otherwise. */
  writtenOn?: Day;
  author?: string;
  rejectReason?: string | null;
};

const ACTIONS_UP_TO: Record<EntryStatus, Step['action'][]> = {
  draft: ['created'],
  pending: ['created', 'submitted'],
  approved: ['created', 'submitted', 'approved'],
  rejected: ['created', 'submitted', 'rejected'],
  posted: ['created', 'submitted', 'approved', 'posted'],
};

const OFFICE_TIMES = { created: '09:10', submitted: '09:25', approved: '11:40', rejected: '13:05', posted: '15:30' };
/** Today's entries come from the night run, so that they are in the past whenever the demo is opened. */
const NIGHT_TIMES = { created: '00:01', submitted: '00:02', approved: '00:03', rejected: '00:03', posted: '00:04' };
const ENTRIES_ANNOUNCED = 20;

export const momentAt = (day: Day, localTime: string): Moment => new Date(`${day}T${localTime}:00`).toISOString();

function createStamper(today: Day): (day: Day, action: Step['action']) => Moment {
  const stampsByDay = new Map<Day, Partial<Record<Step['action'], Moment>>>();
  return (day, action) => {
    const stamps = stampsByDay.get(day) ?? {};
    stampsByDay.set(day, stamps);
    return (stamps[action] ??=
      day < today ? momentAt(day, OFFICE_TIMES[action]) : momentAt(today, NIGHT_TIMES[action]));
  };
}

const writingDayOf = ({ writtenOn, date }: PastEntry): Day => writtenOn ?? date;
const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Takes each entry through the workflow up to its status, which gives it a number and a history. */
export function recordHistory(books: Books, pastEntries: PastEntry[], today: Day): void {
  const stamp = createStamper(today);
  // The Kuwaiti company's books are kept by its manager alone.
  const bookkeeper = books.company.id === 'kw' ? 'manager' : 'accountant';
  const approverId = userIdOf('approver');

  for (const past of pastEntries.toSorted((a, b) => compareText(writingDayOf(a), writingDayOf(b)))) {
    const day = writingDayOf(past);
    const authorId = userIdOf(past.author ?? bookkeeper);
    const actorIds = {
      created: authorId,
      submitted: authorId,
      approved: approverId,
      rejected: approverId,
      posted: BACK_OFFICE_ID,
    };
    const entry = addEntry(books, past, authorId, stamp(day, 'created'), past.id);
    entry.number = past.number ?? null;

    for (const action of ACTIONS_UP_TO[past.status]) {
      // Where the company needs no approval, submitting has already given it.
      if (action === entry.status) continue;
      const note = action === 'rejected' ? (past.rejectReason ?? undefined) : undefined;
      advance(books, entry, { action, actorId: actorIds[action], at: stamp(day, action), note });
    }
  }

  for (const entry of books.entries.slice(-ENTRIES_ANNOUNCED)) {
    entry.events.slice(-1).forEach((latest) => announce(books, entry, latest));
  }
  books.activity.sort((a, b) => compareText(a.at, b.at));
}
