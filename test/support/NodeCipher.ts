import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

import type { Cipher } from '../../src/ports/Cipher';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** Real AES-256-GCM, in the layout of expo-crypto's `combined()`. */
export class NodeCipher implements Cipher {
  createRandomBytes(byteCount: number) {
    return randomBytes(byteCount);
  }

  async hashText(text: string) {
    return createHash('sha256').update(text).digest();
  }

  async encrypt(plaintext: Uint8Array, key: Uint8Array) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  }

  async decrypt(sealed: Uint8Array, key: Uint8Array) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_LENGTH));
    decipher.setAuthTag(sealed.subarray(-TAG_LENGTH));
    return Buffer.concat([decipher.update(sealed.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()]);
  }
}
