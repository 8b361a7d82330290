import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

import type { Cipher } from '../ports/Cipher';

export class ExpoCipher implements Cipher {
  /** `getRandomBytes` is avoided, because it can fall back to `Math.random`. */
  createRandomBytes(byteCount: number): Uint8Array {
    return getRandomValues(new Uint8Array(byteCount));
  }

  async hashText(text: string): Promise<Uint8Array> {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new TextEncoder().encode(text)));
  }

  async encrypt(plaintext: Uint8Array, key: Uint8Array): Promise<Uint8Array> {
    const sealed = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key));
    return sealed.combined();
  }

  async decrypt(sealed: Uint8Array, key: Uint8Array): Promise<Uint8Array> {
    return aesDecryptAsync(AESSealedData.fromCombined(sealed), await AESEncryptionKey.import(key));
  }
}
