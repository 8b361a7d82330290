import type { Cipher } from '../../src/ports/Cipher';

const CHECKSUM_LENGTH = 4;
/** Read once, because each access to a global is slow in Jest's sandbox. */
const { imul } = Math;

/** FNV-1a. */
function calculateChecksum(bytes: Uint8Array, seed = 0): number {
  let hash = 2166136261 + seed;
  for (let index = 0; index < bytes.length; index += 1) hash = imul(hash ^ (bytes[index] ?? 0), 16777619);
  return hash >>> 0;
}

function applyKey(bytes: Uint8Array, key: Uint8Array): Uint8Array {
  const { length } = bytes;
  const keyLength = key.length;
  const result = new Uint8Array(length);
  for (let index = 0; index < length; index += 1)
    result[index] = (bytes[index] ?? 0) ^ (key[index % keyLength] ?? 0);
  return result;
}

/** Not secure. It rejects a wrong key or damaged data as AES-GCM does, and runs on Hermes, which has no Web Crypto. */
export class FakeCipher implements Cipher {
  createRandomBytes(byteCount: number): Uint8Array {
    return Uint8Array.from({ length: byteCount }, () => Math.random() * 256);
  }

  async hashText(text: string): Promise<Uint8Array> {
    const bytes = new TextEncoder().encode(text);
    return Uint8Array.from({ length: 32 }, (_, index) => calculateChecksum(bytes, index) >>> 16);
  }

  async encrypt(plaintext: Uint8Array, key: Uint8Array): Promise<Uint8Array> {
    const bytes = new Uint8Array(CHECKSUM_LENGTH + plaintext.length);
    new DataView(bytes.buffer).setUint32(0, calculateChecksum(plaintext));
    bytes.set(plaintext, CHECKSUM_LENGTH);
    return applyKey(bytes, key);
  }

  async decrypt(sealed: Uint8Array, key: Uint8Array): Promise<Uint8Array> {
    const bytes = applyKey(sealed, key);
    const plaintext = bytes.slice(CHECKSUM_LENGTH);
    if (new DataView(bytes.buffer).getUint32(0) !== calculateChecksum(plaintext)) {
      throw new Error('decrypt failed: the checksum of sealed does not match');
    }
    return plaintext;
  }
}
