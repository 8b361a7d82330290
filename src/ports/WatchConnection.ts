import type { WatchContext } from '../domain/watch/watch';

export interface WatchArrival {
  messageId: string;
  /** Not validated. */
  json: string;
}

export interface WatchConnection {
  /** False on Android and on an iPad. */
  isSupported(): boolean;
  /** The messages that the phone has saved to disk, which it does with no JavaScript running. */
  listArrivals(): Promise<WatchArrival[]>;
  removeArrivals(messageIds: string[]): Promise<void>;
  sendContext(context: WatchContext): Promise<void>;
  /** Called when a message arrives or the session becomes ready. */
  setHandler(handler: () => void): void;
}
