import { HOUR_MS, MINUTE_MS } from '../../lib/dates';

/** 30 seconds after the first failure, doubling up to an hour. */
export function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(HOUR_MS, (MINUTE_MS / 2) * 2 ** (failureCount - 1));
}
