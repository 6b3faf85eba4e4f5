import { cursorAfter, distinctItems } from '../domain/pages';
import type { Entry, EntryFilter, EntryPage } from '../types/journal';
import type { JournalApi } from './companySystem';

export const idOfEntry = ({ id }: Entry): string => id;

export async function listAllEntries(system: JournalApi, companyId: string, filter: EntryFilter): Promise<Entry[]> {
  const pages: EntryPage[] = [];
  let cursor: string | undefined;
  do {
    pages.push(await system.listEntries(companyId, filter, cursor));
    cursor = cursorAfter(pages, idOfEntry);
  } while (cursor);
  return distinctItems(pages, idOfEntry);
}
