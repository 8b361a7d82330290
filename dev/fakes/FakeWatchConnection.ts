import type { WatchContext, WatchMessage } from '../../src/domain/watch/watch';
import type { WatchArrival, WatchConnection } from '../../src/ports/WatchConnection';

export class FakeWatchConnection implements WatchConnection {
  context: WatchContext | undefined;
  readonly inbox = new Map<string, string>();
  private handler: (() => void) | undefined;

  isSupported(): boolean {
    return true;
  }

  async listArrivals(): Promise<WatchArrival[]> {
    return [...this.inbox].map(([messageId, json]) => ({ messageId, json }));
  }

  async removeArrivals(messageIds: string[]): Promise<void> {
    messageIds.forEach((messageId) => this.inbox.delete(messageId));
  }

  async sendContext(context: WatchContext): Promise<void> {
    this.context = context;
  }

  setHandler(handler: () => void): void {
    this.handler = handler;
  }

  receiveMessage(messageId: string, message: WatchMessage): void {
    this.inbox.set(messageId, JSON.stringify(message));
    this.handler?.();
  }
}
