import type { GenericSchema } from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { SavedCopy } from '../lib/savedCopy';
import { createQueue, ignore } from '../lib/tasks';
import type { Vault } from '../lib/vault';
import { packStored, unpackStored } from '../lib/versioned';
import { Failure } from '../types/errors';

export type Shelf = { vault: Vault; savedCopy: SavedCopy; ownerTag: string };

export type Records<Item extends { id: string }> = ReturnType<typeof createRecords<Item>>;

/** One user's records of one kind, which exist only on this phone. Each change is stored at once. */
export function createRecords<Item extends { id: string }>(
  { vault, savedCopy, ownerTag }: Shelf,
  kind: string,
  schema: GenericSchema<unknown, Item>,
) {
  const prefix = `kept/${ownerTag}/${kind}/`;
  const store = createStore<{ items: Item[]; unsavedIds: string[]; unreadableCount: number }>(() => ({
    items: [],
    unsavedIds: [],
    unreadableCount: 0,
  }));
  const inOrder = createQueue();
  const waiting = new Map<string, Promise<void>>();
  let isClosed = false;

  const find = (id: string) => store.getState().items.find((item) => item.id === id);

  function markSaved(id: string, isSaved: boolean): void {
    const { unsavedIds } = store.getState();
    if (unsavedIds.includes(id) !== isSaved) return;
    store.setState({ unsavedIds: isSaved ? unsavedIds.filter((other) => other !== id) : [...unsavedIds, id] });
  }

  async function writeLatest(id: string): Promise<void> {
    waiting.delete(id);
    const item = find(id);
    try {
      await (item
        ? savedCopy.writePrecious(() => vault.write(prefix + id, packStored(item)))
        : vault.remove([prefix + id]));
      markSaved(id, true);
    } catch {
      markSaved(id, false);
      throw new Failure('storage');
    }
  }

  /** Keystrokes that come while a write is under way share the next one. */
  function write(id: string): Promise<void> {
    const written = waiting.get(id) ?? inOrder(() => writeLatest(id));
    waiting.set(id, written);
    return written;
  }

  function change(id: string, item: Item | null): Promise<void> {
    if (isClosed) return Promise.reject(new Failure('storage'));
    // A record keeps its place, so a search finds the same one each time.
    const byId = new Map(store.getState().items.map((other) => [other.id, other]));
    if (item) byId.set(id, item);
    else byId.delete(id);
    store.setState({ items: [...byId.values()] });
    return write(id);
  }

  function retryUnsaved(): void {
    if (!isClosed) store.getState().unsavedIds.forEach((id) => write(id).catch(ignore));
  }

  return {
    ...store,
    find,
    retryUnsaved,
    put: (item: Item) => change(item.id, item),
    remove: (id: string) => change(id, null),

    /** A record that cannot be read is left where it is: it may open at the next start. */
    async load(): Promise<void> {
      const names = await vault.list(prefix).catch(ignore);
      // There may be some, so signing out must still warn.
      if (!names) return store.setState({ unreadableCount: 1 });
      const results = await Promise.allSettled(
        names.map(async (name) => unpackStored(schema, (await vault.read(name)) ?? '')),
      );
      const items = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
      store.setState({ items, unreadableCount: names.length - items.length });
    },

    /** Finishes the writes that were asked for, and takes no more. */
    close({ erase }: { erase: boolean }): Promise<void> {
      retryUnsaved();
      isClosed = true;
      return inOrder(async () => (erase ? vault.remove(await vault.list(prefix)) : undefined));
    },
  };
}
