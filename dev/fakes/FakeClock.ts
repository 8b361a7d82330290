import type { Clock } from '../../src/ports/Clock';

export class FakeClock implements Clock {
  constructor(private now: Date) {}

  getNow(): Date {
    return new Date(this.now);
  }

  setNow(now: Date | string): void {
    this.now = new Date(now);
  }
}
