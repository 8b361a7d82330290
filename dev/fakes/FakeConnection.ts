export const CONNECTION_MODES = ['online', 'slow', 'unreachable', 'refused'] as const;
export type ConnectionMode = (typeof CONNECTION_MODES)[number];

const SLOW_DELAY_MS = 4000;

/** The delay and failure switch of a fake remote service. */
export class FakeConnection {
  mode: ConnectionMode = 'online';

  /** Waits in `slow` mode, then returns the outcome that the fake must simulate. */
  async simulateRequest(): Promise<Exclude<ConnectionMode, 'slow'>> {
    if (this.mode !== 'slow') return this.mode;
    await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return 'online';
  }
}
