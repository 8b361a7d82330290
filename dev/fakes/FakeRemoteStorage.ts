import { SyncError } from '../../src/domain/sync/syncError';
import type { RemoteAccount, RemoteDirectory, RemoteStorage } from '../../src/ports/RemoteStorage';
import { FakeConnection } from './FakeConnection';

export const REFUSAL_REASONS = ['wrongPassword', 'storageFull', 'badAddress'] as const;

/** One directory in memory, whatever the account. Devices share a server by sharing `files`. */
export class FakeRemoteStorage implements RemoteStorage {
  readonly connection = new FakeConnection();
  /** The reason given while `connection.mode` is `refused`. */
  refusalReason: (typeof REFUSAL_REASONS)[number] = 'wrongPassword';
  /** After this many more requests the connection drops, which truncates an upload. */
  remainingRequestCount = Infinity;
  requestCount = 0;
  /** Runs before each request, so that a test can interleave another device's work. */
  onRequest: ((operation: keyof RemoteDirectory) => Promise<void>) | undefined;

  constructor(public files = new Map<string, Uint8Array>()) {}

  openDirectory(_account: RemoteAccount, signal?: AbortSignal): RemoteDirectory {
    return {
      listFiles: async () => {
        await this.simulateRequest('listFiles', signal);
        return [...this.files].map(([name, content]) => ({ name, byteCount: content.length }));
      },
      readFile: async (name) => {
        await this.simulateRequest('readFile', signal);
        return this.files.get(name);
      },
      createFile: async (name, content) => {
        if (this.remainingRequestCount === 0) this.files.set(name, content.slice(0, content.length / 2));
        await this.simulateRequest('createFile', signal);
        this.files.set(name, content);
      },
      deleteFile: async (name) => {
        await this.simulateRequest('deleteFile', signal);
        this.files.delete(name);
      },
    };
  }

  private async simulateRequest(operation: keyof RemoteDirectory, signal?: AbortSignal): Promise<void> {
    this.requestCount += 1;
    this.remainingRequestCount -= 1;
    await this.onRequest?.(operation);
    const outcome = await this.connection.simulateRequest();
    if (outcome === 'refused') throw new SyncError(this.refusalReason, `${operation} was refused`);
    if (outcome === 'unreachable' || this.remainingRequestCount < 0 || signal?.aborted) {
      throw new SyncError('unreachable', `${operation} got no response`);
    }
  }
}
