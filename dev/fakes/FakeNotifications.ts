import type { Clock } from '../../src/ports/Clock';

export class FakeNotifications {
  constructor(readonly clock: Clock) {}
}
