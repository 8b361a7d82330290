import { defineSessionValue } from '../storage/SessionState';
import type { Runtime } from './runtime';

const requestedLink = defineSessionValue<string | undefined>('requestedLink', undefined);

/** Asks the navigator to open the deep link `path`. The request waits until the navigator is mounted. */
export function requestLink(runtime: Runtime, path: string): void {
  runtime.sessionState.set(requestedLink, path);
}

export function getRequestedLink(runtime: Runtime): string | undefined {
  return runtime.sessionState.get(requestedLink);
}

export function clearRequestedLink(runtime: Runtime): void {
  runtime.sessionState.set(requestedLink, undefined);
}
