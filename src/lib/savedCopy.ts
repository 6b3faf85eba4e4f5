import * as v from 'valibot';
import { SAVED_COPY_BYTES, SAVED_COPY_LIFE_MS, SAVED_ITEM_BYTES } from '../config/limits';
import { createQueue, ignore } from './tasks';
import type { Vault } from './vault';
import { packStored, unpackStored } from './versioned';

export const SAVED_COPY_PREFIX = 'copy/';
const INDEX_NAME = `${SAVED_COPY_PREFIX}index`;

/** An item's name and cipher overhead, and its line in the index without its key. */
const OVERHEAD_BYTES = 400;

/** Keys can hold what a user searched for, so items are stored under random names. */
const ItemSchema = v.object({ key: v.string(), name: v.string(), bytes: v.number(), savedAt: v.number() });
type Item = v.InferOutput<typeof ItemSchema>;

/** The time is stored with the data, so that a kill can never part them. */
type Saved = { data: unknown; savedAt: number };

export type SavedCopy = ReturnType<typeof createSavedCopy>;

/** The size of a text as UTF-8 and then base64, which is how it is stored. */
function storedBytes(text: string): number {
  return Math.ceil(((text.length > SAVED_ITEM_BYTES ? text.length : new TextEncoder().encode(text).length) * 4) / 3);
}

/**
 * The last reply to each read, within a budget. All of it can be fetched again, so nothing here ever rejects.
 * Replies are not checked again when they are read, so a copy that was made under another `stamp` is dropped whole.
 */
export function createSavedCopy(vault: Vault, createId: () => string, stamp: string) {
  const inOrder = createQueue();
  /** Least recently used first. */
  let items: Item[] = [];
  let isClosed = false;

  const isExpired = ({ savedAt }: Item) => Date.now() - savedAt > SAVED_COPY_LIFE_MS;

  const loaded = vault
    .read(INDEX_NAME)
    .then((text) => {
      const schema = v.object({ stamp: v.literal(stamp), items: v.array(ItemSchema) });
      items = text ? unpackStored(schema, text).items.filter((item) => !isExpired(item)) : [];
    })
    .catch(ignore);
  // A read waits for what is being forgotten, and not for what is being saved.
  let readable: Promise<void> = loaded;

  const change = (task: () => Promise<void>) =>
    inOrder(async () => {
      await loaded;
      if (!isClosed) await task();
    }).catch(ignore);

  const writeIndex = () => vault.write(INDEX_NAME, packStored({ stamp, items }));

  async function drop(isDoomed: (item: Item) => boolean): Promise<void> {
    const doomed = new Set(items.filter(isDoomed));
    items = items.filter((item) => !doomed.has(item));
    await vault.remove([...doomed].map(({ name }) => name));
  }

  function dropOldest(bytesWanted: number, sparedKey: string): Promise<void> {
    let freed = 0;
    return drop(({ key, bytes }) => {
      if (key === sparedKey || freed >= bytesWanted) return false;
      freed += bytes;
      return true;
    });
  }

  function forget(isDoomed: (key: string) => boolean): Promise<void> {
    readable = change(() => drop(({ key }) => isDoomed(key)).finally(writeIndex));
    return readable;
  }

  function markUsed(item: Item): void {
    items = [...items.filter(({ key }) => key !== item.key), item];
  }

  // Expired items, those of another stamp, and any that a kill left out of the index.
  void change(async () => {
    const listed = new Set(items.flatMap(({ name }) => [name, INDEX_NAME]));
    await vault.remove((await vault.list(SAVED_COPY_PREFIX)).filter((name) => !listed.has(name)));
  });

  return {
    forget,

    async read(key: string): Promise<Saved | null> {
      await readable;
      const item = items.find((candidate) => candidate.key === key);
      if (!item) return null;
      markUsed(item);

      const text = isExpired(item) ? null : await vault.read(item.name).catch(ignore);
      void (text ? change(writeIndex) : change(() => drop((other) => other === item)));
      return text ? (JSON.parse(text) as Saved) : null;
    },

    save: (key: string, data: unknown, savedAt: number) =>
      change(async () => {
        const text = JSON.stringify({ data, savedAt });
        const bytes = storedBytes(text) + storedBytes(JSON.stringify(key)) + OVERHEAD_BYTES;
        if (data === undefined || bytes > SAVED_ITEM_BYTES) return;

        const total = items.reduce((sum, item) => (item.key === key ? sum : sum + item.bytes), bytes);
        await dropOldest(total - SAVED_COPY_BYTES, key);

        // Written over the earlier reply, which so outlives a kill or a write that fails.
        const name = items.find((item) => item.key === key)?.name ?? SAVED_COPY_PREFIX + createId();
        const write = () => vault.write(name, text);
        await write().catch(() => dropOldest(bytes, key).then(write));
        markUsed({ key, name, bytes, savedAt });
        await writeIndex();
      }),

    /** Writes what cannot be fetched again. Where storage is full, the saved figures give way. */
    writePrecious(write: () => Promise<void>): Promise<void> {
      return write().catch(() => forget(() => true).then(write));
    },

    /** Resolves once nothing more will be written. */
    close(): Promise<void> {
      isClosed = true;
      return inOrder(async () => undefined);
    },
  };
}
