import { findWatchInboxModule } from '../../modules/watch-inbox';
import type { WatchContext } from '../domain/watch/watch';
import type { WatchArrival, WatchConnection } from '../ports/WatchConnection';

export class AppleWatchConnection implements WatchConnection {
  constructor(private readonly inbox = findWatchInboxModule()) {}

  isSupported(): boolean {
    return this.inbox?.isSupported() ?? false;
  }

  async listArrivals(): Promise<WatchArrival[]> {
    return (await this.inbox?.listArrivals()) ?? [];
  }

  async removeArrivals(messageIds: string[]): Promise<void> {
    await this.inbox?.removeArrivals(messageIds);
  }

  async sendContext(context: WatchContext): Promise<void> {
    await this.inbox?.sendContext(JSON.stringify(context));
  }

  setHandler(handler: () => void): void {
    this.inbox?.addListener('onChange', handler);
  }
}
