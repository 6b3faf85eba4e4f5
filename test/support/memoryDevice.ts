import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import type { Cipher, Device } from '../../src/types/device';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** The phone's layout: IV, ciphertext, tag. */
const cipher: Cipher = {
  createKey: async () => randomBytes(32).toString('base64'),
  async seal(key, text) {
    const iv = randomBytes(IV_BYTES);
    const aes = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), iv);
    return Buffer.concat([iv, aes.update(text, 'utf8'), aes.final(), aes.getAuthTag()]).toString('base64');
  },
  async open(key, sealed) {
    const bytes = Buffer.from(sealed, 'base64');
    const aes = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), bytes.subarray(0, IV_BYTES));
    aes.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([aes.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), aes.final()]).toString('utf8');
  },
};

export type MemoryDevice = Device & { stored: Map<string, string>; secretsStored: Map<string, string> };

const done = async () => undefined;

/** A phone that keeps everything in two maps, which a test can read and change. */
export function createMemoryDevice(overrides: Partial<Device> = {}): MemoryDevice {
  const stored = new Map<string, string>();
  const secretsStored = new Map<string, string>();

  return {
    stored,
    secretsStored,
    cipher,
    secrets: {
      get: async (name) => secretsStored.get(name) ?? null,
      set: async (name, value) => void secretsStored.set(name, value),
      remove: async (name) => void secretsStored.delete(name),
    },
    storage: {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      getAllKeys: async () => [...stored.keys()],
      multiRemove: async (keys) => keys.forEach((key) => stored.delete(key)),
    },
    documents: {
      loadFonts: async () => ({ regular: '', bold: '' }),
      print: done,
      sharePdf: done,
      shareCsv: done,
      clear: done,
    },
    lock: { authenticate: async () => 'passed', setCaptureBlocked: done },
    DateInput: ({ children }) => children,
    watchNetwork: () => () => undefined,
    systemLanguage: () => 'en',
    createId: () => randomUUID(),
    now: () => new Date(),
    appVersion: '1.0.0',
    ...overrides,
  };
}

export const storedBytes = ({ stored }: MemoryDevice): number =>
  [...stored].reduce((sum, [key, value]) => sum + key.length + value.length, 0);

/** Refuses any write that would take storage past `limit`. Returns the function that makes room again. */
export function limitStorage(device: MemoryDevice, limit: number): () => void {
  const { setItem } = device.storage;
  device.storage.setItem = async (key, value) => {
    const growth = value.length - (device.stored.get(key)?.length ?? -key.length);
    if (storedBytes(device) + growth > limit) throw new Error('database or disk is full');
    await setItem(key, value);
  };
  return () => void (device.storage.setItem = setItem);
}

/** One run of the app. After the kill, no guarded call starts and none comes back. */
export function createProcess() {
  let stepsLeft = Infinity;
  const step = () => (stepsLeft-- > 0 ? undefined : new Promise<never>(() => undefined));

  return {
    isKilled: () => stepsLeft < 0,
    /** A guarded call is two steps: it starts, and it comes back. */
    killAfter: (steps: number) => void (stepsLeft = Math.min(steps, stepsLeft)),

    guard<Api extends object>(api: Api): Api {
      const calls = api as Record<string, (...args: unknown[]) => Promise<unknown>>;
      const guarded = Object.keys(calls).map((name) => [
        name,
        (...args: unknown[]) => step() ?? calls[name]?.(...args).finally(step),
      ]);
      return Object.fromEntries(guarded) as Api;
    },
  };
}
