/** The keychain or keystore. */
export interface SecretStore {
  /** Returns `undefined` only when there is no such secret, and rejects when the store cannot be read. */
  get(key: string): Promise<string | undefined>;
  /** A secret with `isDeviceOnly` never reaches another phone through a backup. */
  set(key: string, value: string, options?: { isDeviceOnly: boolean }): Promise<void>;
  remove(key: string): Promise<void>;
}
