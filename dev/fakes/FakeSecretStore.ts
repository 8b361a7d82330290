import type { SecretStore } from '../../src/ports/SecretStore';

export class FakeSecretStore implements SecretStore {
  readonly secrets = new Map<string, string>();
  /** Makes `get` reject, as the keychain does before the first unlock. */
  isLocked = false;

  async get(key: string): Promise<string | undefined> {
    if (this.isLocked) throw new Error(`get(${key}) failed: the keychain is locked`);
    return this.secrets.get(key);
  }

  async set(key: string, value: string): Promise<void> {
    this.secrets.set(key, value);
  }

  async remove(key: string): Promise<void> {
    this.secrets.delete(key);
  }
}
