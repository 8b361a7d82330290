export interface Cipher {
  createRandomBytes(byteCount: number): Uint8Array;
  /** SHA-256 of the UTF-8 encoding of `text`. */
  hashText(text: string): Promise<Uint8Array>;
  /** AES-256-GCM. Returns a random 12-byte nonce, the ciphertext and the 16-byte tag. */
  encrypt(plaintext: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
  /** Rejects when `key` is wrong or `sealed` is truncated or altered. */
  decrypt(sealed: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
}
