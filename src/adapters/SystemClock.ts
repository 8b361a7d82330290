import type { Clock } from '../ports/Clock';

export class SystemClock implements Clock {
  getNow(): Date {
    return new Date();
  }
}
