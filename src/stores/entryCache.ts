import type { InfiniteData } from '@tanstack/react-query';
import { isFailure } from '../types/errors';
import type { Entry, EntryDetail, EntryFilter, EntryPage } from '../types/journal';
import type { Owner } from '../types/session';
import { keyOf, type Figures } from './figures';
import type { WriteContext } from './writeContext';

/** The entry as the server has it now. Null where it is gone. */
export function readEntry({ system }: WriteContext, owner: Owner, id: string): Promise<EntryDetail | null> {
  return system.getEntry(owner.companyId, id).catch((error: unknown) => {
    if (isFailure(error, 'gone')) return null;
    throw error;
  });
}

/** Shows what became of an entry wherever it is listed, at once and even if the connection now drops. */
export function publishEntry(figures: Figures, owner: Owner, id: string, entry: EntryDetail | null): void {
  const patched = (entries: Entry[], status?: Entry['status']) =>
    entries.flatMap((listed) => {
      if (listed.id !== id) return [listed];
      return entry && (!status || status === entry.status) ? [entry] : [];
    });

  figures.patch<InfiniteData<EntryPage> | Entry[]>(keyOf(owner, 'entries'), (list, key) => {
    const { status } = key.at(-1) as EntryFilter;
    if (Array.isArray(list)) return patched(list, status);
    return { ...list, pages: list.pages.map((page) => ({ ...page, items: patched(page.items, status) })) };
  });
  figures.patch<{ pendingEntries: Entry[] }>(keyOf(owner, 'dashboard'), (dashboard) => ({
    ...dashboard,
    pendingEntries: patched(dashboard.pendingEntries, 'pending'),
  }));
  figures.replace(keyOf(owner, 'entry', id), entry);
}

export const outdateEntryLists = (figures: Figures, owner: Owner): void =>
  figures.outdate(owner, 'entries', 'dashboard');
