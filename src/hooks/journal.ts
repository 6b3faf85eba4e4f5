import { useEffect, useMemo } from 'react';
import { useWorkspace, type Workspace } from '../context/WorkspaceContext';
import { actionsOn, awaitsDecisionBy } from '../domain/entryActions';
import type { PeriodChoice } from '../domain/periods';
import { idOfEntry, listAllEntries } from '../services/allEntries';
import { keyOf } from '../stores/figures';
import { memoryOf } from '../stores/memory';
import type { Entry, EntryDetail, EntryFilter, EntryPage } from '../types/journal';
import type { Read } from '../types/read';
import type { Membership } from '../types/session';
import type { EntryDraft } from '../types/stored';
import type { Day, OpenRange } from '../types/wire';
import { useCan, useRangeOf, useStoreWhileShown } from './app';
import { pagedOptions, usePagedRead, useRead, type PagedSource, type Source } from './reads';

const entrySource = ({ desk, member }: Workspace, id: string): Source<EntryDetail> => ({
  queryKey: keyOf(member, 'entry', id),
  queryFn: () => desk.system.getEntry(member.companyId, id),
});

const allEntriesSource = ({ desk, member }: Workspace, filter: EntryFilter): Source<Entry[]> => ({
  queryKey: keyOf(member, 'entries', 'all', filter),
  queryFn: () => listAllEntries(desk.system, member.companyId, filter),
});

const sameDaySource = (workspace: Workspace, day: Day | undefined) =>
  allEntriesSource(workspace, { from: day, to: day });

type JournalChoice = Pick<EntryFilter, 'status' | 'q'> & { period: PeriodChoice };

const pagesSource = (
  { desk, member }: Workspace,
  choice: JournalChoice,
  range?: () => OpenRange,
): PagedSource<Entry, EntryPage> => ({
  queryKey: keyOf(member, 'entries', 'pages', choice),
  fetchPage: (cursor) =>
    desk.system.listEntries(member.companyId, { status: choice.status, q: choice.q, ...range?.() }, cursor),
  idOf: idOfEntry,
});

export function useEntries(choice: JournalChoice) {
  const rangeOf = useRangeOf();
  // All time has no end either: an entry can be dated in the future.
  return usePagedRead(
    pagesSource(useWorkspace(), choice, choice.period === 'allTime' ? undefined : () => rangeOf(choice.period)),
  );
}

export const prefetchJournal = (workspace: Workspace) =>
  workspace.desk.figures.client.prefetchInfiniteQuery(pagedOptions(pagesSource(workspace, { period: 'allTime' })));

export const useEntry = (id: string) => useRead(entrySource(useWorkspace(), id));

export const useEntriesOn = (day: Day | undefined) => useRead(sameDaySource(useWorkspace(), day), day !== undefined);

export function usePrefetchForReview(entry: Entry | undefined): void {
  const workspace = useWorkspace();
  useEffect(() => {
    if (!entry) return;
    void workspace.desk.figures.client.prefetchQuery(entrySource(workspace, entry.id));
    void workspace.desk.figures.client.prefetchQuery(sameDaySource(workspace, entry.date));
  }, [workspace, entry]);
}

/** What waits for this user's decision, oldest first. */
export function useWaitingEntries(): Read<Entry[]> {
  const workspace = useWorkspace();
  const pending = useRead(allEntriesSource(workspace, { status: 'pending' }), useCan('decideEntries'));
  const data = useMemo(
    () => pending.data?.filter((entry) => awaitsDecisionBy(entry, workspace.member)).reverse(),
    [pending.data, workspace.member],
  );
  return { ...pending, data };
}

/** Of a company that is not the active one, only the count is ever kept. */
export function useWaitingCount(member: Membership): Read<number> {
  const { desk, company } = useWorkspace();
  const isActive = member.companyId === company.id;
  const active = useWaitingEntries();

  async function queryFn() {
    const pending = await listAllEntries(desk.system, member.companyId, { status: 'pending' });
    return pending.filter((entry) => awaitsDecisionBy(entry, member)).length;
  }
  const other = useRead({ queryKey: keyOf(member, 'waitingCount'), queryFn }, !isActive);
  return isActive ? { ...active, data: active.data?.length } : other;
}

export function useMemory() {
  const { desk, company } = useWorkspace();
  return memoryOf(useStoreWhileShown(desk.memory).items, company.id);
}

/** This company's entries that are only on this phone, newest first. */
export function useLocalDrafts(): EntryDraft[] {
  const { desk, company } = useWorkspace();
  const { items } = useStoreWhileShown(desk.entryDrafts);
  return useMemo(
    () => items.filter(({ companyId }) => companyId === company.id).sort((a, b) => b.startedAt - a.startedAt),
    [items, company.id],
  );
}

/** Asks the one rule, with what this phone knows. */
export function useEntryRights() {
  const { member } = useWorkspace();
  const { replacements } = useMemory();
  const drafts = useLocalDrafts();

  return (entry: Entry) => {
    const replacementId = replacements.find(({ originalId }) => originalId === entry.id)?.entryId;
    const hasUnsentEdits = drafts.some(({ remote, obsoleteId }) => remote?.id === entry.id || obsoleteId === entry.id);
    return {
      replacementId,
      hasUnsentEdits,
      actions: actionsOn(entry, member, { isReplaced: replacementId !== undefined, hasUnsentEdits }),
    };
  };
}

/** The user's own rejected entries, until each is corrected or dismissed. */
export function useEntriesToCorrect(): Entry[] {
  const rejected = useRead(allEntriesSource(useWorkspace(), { status: 'rejected' }));
  const { dismissedRejections } = useMemory();
  const rightsOn = useEntryRights();
  const isDismissed = (entry: Entry) =>
    dismissedRejections.some(({ id, updatedAt }) => id === entry.id && updatedAt === entry.updatedAt);
  return rejected.data?.filter((entry) => rightsOn(entry).actions.includes('edit') && !isDismissed(entry)) ?? [];
}

export function useFetchEntry(): (id: string) => Promise<EntryDetail> {
  const workspace = useWorkspace();
  return (id) => workspace.desk.figures.client.fetchQuery(entrySource(workspace, id));
}
