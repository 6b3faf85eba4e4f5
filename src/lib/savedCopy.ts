import * as v from 'valibot';
import { SAVED_COPY_BYTES, SAVED_COPY_LIFE_MS, SAVED_ITEM_BYTES } from '../config/limits';
import { createQueue, ignore } from './tasks';
import type { Vault } from './vault';
import { packStored, unpackStored } from './versioned';

export const SAVED_COPY_PREFIX = 'copy/';
const INDEX_NAME = `${SAVED_COPY_PREFIX}index`;

/** An item's name and cipher overhead, and its line in the index without its key. */
const OVERHEAD_BYTES = 400;

/** Least recently used first. Keys can hold what a user searched for, so items are stored under random names. */
const IndexSchema = v.array(v.object({ key: v.string(), name: v.string(), bytes: v.number(), savedAt: v.number() }));
type Item = v.InferOutput<typeof IndexSchema>[number];

export type SavedCopy = ReturnType<typeof createSavedCopy>;

/** The size of a text as UTF-8 and then base64, which is how it is stored. */
function storedBytes(text: string): number {
  return Math.ceil(((text.length > SAVED_ITEM_BYTES ? text.length : new TextEncoder().encode(text).length) * 4) / 3);
}

/** The last reply to each read, within a budget. All of it can be fetched again, so nothing here ever rejects. */
export function createSavedCopy(vault: Vault, createId: () => string) {
  const inOrder = createQueue();
  let items: Item[] = [];
  let isClosed = false;

  const isExpired = ({ savedAt }: Item) => Date.now() - savedAt > SAVED_COPY_LIFE_MS;

  const loaded = vault
    .read(INDEX_NAME)
    .then((text) => {
      items = text ? unpackStored(IndexSchema, text).filter((item) => !isExpired(item)) : [];
    })
    .catch(ignore);

  const change = (task: () => Promise<void>) =>
    inOrder(async () => {
      await loaded;
      if (!isClosed) await task();
    }).catch(ignore);

  const writeIndex = () => vault.write(INDEX_NAME, packStored(items));

  async function drop(isDoomed: (item: Item) => boolean): Promise<void> {
    const doomed = new Set(items.filter(isDoomed));
    items = items.filter((item) => !doomed.has(item));
    await vault.remove([...doomed].map(({ name }) => name));
  }

  const forget = (isDoomed: (key: string) => boolean) =>
    change(() => drop(({ key }) => isDoomed(key)).then(writeIndex));

  // Expired items, and any that a kill left out of the index.
  void change(async () => {
    const listed = new Set([INDEX_NAME, ...items.map(({ name }) => name)]);
    await vault.remove((await vault.list(SAVED_COPY_PREFIX)).filter((name) => !listed.has(name)));
  });

  return {
    forget,

    async read(key: string): Promise<{ data: unknown; savedAt: number } | null> {
      await loaded;
      const item = items.find((candidate) => candidate.key === key);
      if (!item) return null;
      items = [...items.filter((other) => other !== item), item];

      const text = isExpired(item) ? null : await vault.read(item.name).catch(ignore);
      void (text ? change(writeIndex) : change(() => drop((other) => other === item)));
      return text ? { data: JSON.parse(text), savedAt: item.savedAt } : null;
    },

    save: (key: string, data: unknown, savedAt: number) =>
      change(async () => {
        const text = JSON.stringify(data);
        const bytes = storedBytes(text) + storedBytes(JSON.stringify(key)) + OVERHEAD_BYTES;
        if (bytes > SAVED_ITEM_BYTES) return;

        await drop((item) => item.key === key);
        let excess = items.reduce((sum, item) => sum + item.bytes, bytes) - SAVED_COPY_BYTES;
        await drop((item) => {
          const isNeeded = excess > 0;
          excess -= item.bytes;
          return isNeeded;
        });

        const name = SAVED_COPY_PREFIX + createId();
        await vault.write(name, text);
        items.push({ key, name, bytes, savedAt });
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
