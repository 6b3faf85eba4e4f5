import type { Entry, EntryDetail } from '../../src/types/journal';
import type { Caller } from './caller';
import { BACK_OFFICE_NAME } from './wording';
import { BACK_OFFICE_ID, type StoredEntry } from './world';

function nameOf({ world, language }: Caller, actorId: string): string | undefined {
  if (actorId === BACK_OFFICE_ID) return BACK_OFFICE_NAME[language];
  return world.users.find(({ id }) => id === actorId)?.displayName;
}

export function toEntry(caller: Caller, { sequence, lines, events, ...header }: StoredEntry): Entry {
  return { ...header, createdByName: nameOf(caller, header.createdBy) };
}

export function toEntryDetail(caller: Caller, entry: StoredEntry): EntryDetail {
  const events = entry.events.map((event) => ({ ...event, actorName: nameOf(caller, event.actorId) }));
  return { ...toEntry(caller, entry), lines: entry.lines, events };
}
