import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// The AES half of expo-crypto, whose own Jest mock does nothing, on Node's cipher.

const IV_BYTES = 12;
const TAG_BYTES = 16;

const keyOf = (bytes: Buffer) => ({ bytes, encoded: async (encoding: 'base64') => bytes.toString(encoding) });

const sealedDataOf = (bytes: Buffer) => ({
  bytes,
  combinedSize: bytes.length,
  ivSize: IV_BYTES,
  tagSize: TAG_BYTES,
  combined: async (encoding: 'base64') => bytes.toString(encoding),
});

export const AESKeySize = { AES256: 256 };

export const AESEncryptionKey = {
  generate: async (bits: number) => keyOf(randomBytes(bits / 8)),
  import: async (text: string, encoding: 'base64') => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromParts(iv: string, taggedText: string) {
    const ivBytes = Buffer.from(iv, 'base64');
    if (ivBytes.length !== IV_BYTES) throw new Error('This is not the whole nonce.');
    return sealedDataOf(Buffer.concat([ivBytes, Buffer.from(taggedText, 'base64')]));
  },
};

export async function aesEncryptAsync(text: Uint8Array, key: { bytes: Buffer }) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
  return sealedDataOf(Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]));
}

/** Returns a buffer with room to spare, as Android may. */
export async function aesDecryptAsync({ bytes }: { bytes: Buffer }, key: { bytes: Buffer }) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const text = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
  return new Uint8Array(Buffer.concat([text, decipher.final(), Buffer.alloc(TAG_BYTES)]));
}
