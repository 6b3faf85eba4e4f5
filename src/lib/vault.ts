import type { Device } from '../types/device';
import { createQueue } from './tasks';

const KEY_NAME = 'storage-key';

export type Vault = ReturnType<typeof createVault>;

/** Encrypted storage. Changes land in the order in which they were asked for. Names are not encrypted. */
export function createVault({ secrets, storage, cipher }: Pick<Device, 'secrets' | 'storage' | 'cipher'>) {
  const inOrder = createQueue();
  let key: Promise<string> | undefined;

  async function readOrCreateKey(): Promise<string> {
    // A read that fails throws. Only a key that is truly absent is made anew.
    const stored = await secrets.get(KEY_NAME);
    if (stored !== null) return stored;
    const created = await cipher.createKey();
    await secrets.set(KEY_NAME, created);
    return created;
  }

  function getKey(): Promise<string> {
    key ??= readOrCreateKey().catch((error: unknown) => {
      key = undefined;
      throw error;
    });
    return key;
  }

  const namesUnder = async (prefix: string) => (await storage.getAllKeys()).filter((name) => name.startsWith(prefix));

  return {
    /** Null where nothing is stored. Rejects where it cannot be read. */
    async read(name: string): Promise<string | null> {
      const sealed = await storage.getItem(name);
      return sealed === null ? null : cipher.open(await getKey(), sealed);
    },
    list: (prefix: string) => inOrder(() => namesUnder(prefix)),
    write: (name: string, text: string) =>
      inOrder(async () => storage.setItem(name, await cipher.seal(await getKey(), text))),
    // AsyncStorage refuses an empty list.
    remove: (names: string[]) => inOrder(async () => (names.length > 0 ? storage.multiRemove(names) : undefined)),
  };
}
