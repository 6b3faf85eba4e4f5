import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESKeySize, AESSealedData } from 'expo-crypto';
import type { Cipher } from '../../types/device';
import { fromUtf8, toUtf8 } from './utf8';

/** A sealed text starts with its 12-byte nonce, which is exactly this many characters of base64. */
const NONCE_CHARACTERS = 16;

export function createCipher(): Cipher {
  let latest: { key: string; imported: Promise<AESEncryptionKey> } | undefined;

  function importKey(key: string) {
    if (latest?.key !== key) latest = { key, imported: AESEncryptionKey.import(key, 'base64') };
    return latest.imported;
  }

  return {
    async createKey() {
      const key = await AESEncryptionKey.generate(AESKeySize.AES256);
      return key.encoded('base64');
    },

    async seal(key, text) {
      const data = await aesEncryptAsync(toUtf8(text), await importKey(key));
      return data.combined('base64');
    },

    async open(key, sealed) {
      // Android's `fromCombined` refuses base64, whatever its type says. `fromParts` decodes it natively everywhere.
      const data = AESSealedData.fromParts(sealed.slice(0, NONCE_CHARACTERS), sealed.slice(NONCE_CHARACTERS));
      const bytes = await aesDecryptAsync(data, await importKey(key));
      // Android hands back its whole output buffer, which Java allows to be longer than the text.
      return fromUtf8(bytes.subarray(0, data.combinedSize - data.ivSize - data.tagSize));
    },
  };
}
