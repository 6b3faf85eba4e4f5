import { ignore } from '../lib/tasks';
import type { Entry } from '../types/journal';
import { CompanyMemorySchema, type CompanyMemory } from '../types/stored';
import { createRecords, type Shelf } from './records';

const RECENT_ACCOUNTS = 6;

type Remembered = Omit<CompanyMemory, 'id' | 'companyId'>;

const NOTHING: Remembered = { recentAccountIds: [], replacements: [], dismissedRejections: [] };

export const memoryOf = (items: readonly CompanyMemory[], companyId: string): Remembered =>
  items.find((item) => item.companyId === companyId) ?? NOTHING;

export type Memory = ReturnType<typeof createMemory>;

/** What the phone remembers for a user in each company, and the server has no place for. */
export function createMemory(shelf: Shelf, createId: () => string) {
  const records = createRecords(shelf, 'memory', CompanyMemorySchema);

  function update(companyId: string, change: (memory: Remembered) => Partial<Remembered>): Promise<void> {
    const memory = memoryOf(records.getState().items, companyId);
    return records.put({ id: createId(), companyId, ...memory, ...change(memory) }).catch(ignore);
  }

  return {
    ...records,

    noteAccountUsed: (companyId: string, accountId: string) =>
      update(companyId, ({ recentAccountIds }) => ({
        recentAccountIds: [...new Set([accountId, ...recentAccountIds])].slice(0, RECENT_ACCOUNTS),
      })),

    dismissRejection: (companyId: string, { id, updatedAt }: Entry) =>
      update(companyId, ({ dismissedRejections }) => ({
        dismissedRejections: [...dismissedRejections.filter((other) => other.id !== id), { id, updatedAt }],
      })),

    /** Where a correction is itself replaced, its original follows it. */
    noteReplaced: (companyId: string, old: Pick<Entry, 'id' | 'status'>, entryId: string) =>
      update(companyId, ({ replacements }) => ({
        replacements:
          old.status === 'rejected'
            ? [...replacements.filter(({ originalId }) => originalId !== old.id), { originalId: old.id, entryId }]
            : replacements.map((link) => (link.entryId === old.id ? { ...link, entryId } : link)),
      })),

    /** With its correction deleted, the original can be corrected again. */
    noteDeleted: (companyId: string, id: string) =>
      update(companyId, ({ replacements }) => ({ replacements: replacements.filter(({ entryId }) => entryId !== id) })),
  };
}
