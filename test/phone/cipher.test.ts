import { AESEncryptionKey } from 'expo-crypto';
import { createCipher } from '../../src/lib/phone/cipher';

jest.mock('expo-crypto', () => jest.requireActual('./nodeAes'));

const cipher = createCipher();

test.each([
  ['nothing', ''],
  ['Arabic, direction marks and emoji', 'إيجار \u2066-١٬٢٥٠٫٠٠\u2069 🧾'],
  ['2 MB', 'قيد entry 🧾 '.repeat(120_000)],
])('a text of %s opens as it was sealed, after a restart', async (_name, text) => {
  const key = await cipher.createKey();
  const sealed = await cipher.seal(key, text);

  expect(await createCipher().open(key, sealed)).toBe(text);
});

test('a wrong key, a changed text and a cut text are each refused', async () => {
  const key = await cipher.createKey();
  const sealed = await cipher.seal(key, 'January rent');
  const changed = sealed.slice(0, 20) + (sealed[20] === 'A' ? 'B' : 'A') + sealed.slice(21);

  await expect(cipher.open(await cipher.createKey(), sealed)).rejects.toThrow();
  await expect(cipher.open(key, changed)).rejects.toThrow();
  await expect(cipher.open(key, sealed.slice(0, 8))).rejects.toThrow();
});

test('a key is imported once, however often it is used', async () => {
  const importKey = jest.spyOn(AESEncryptionKey, 'import');
  const key = await cipher.createKey();

  const [sealed] = await Promise.all([cipher.seal(key, 'one'), cipher.seal(key, 'two')]);
  await cipher.open(key, sealed);

  expect(importKey).toHaveBeenCalledTimes(1);
});
