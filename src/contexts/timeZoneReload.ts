import { useEffect } from 'react';

import { getNow } from '../services/clock.service';
import type { Runtime } from '../services/runtime';
import { defineSessionValue } from '../storage/SessionState';
import { useRuntime } from './runtime';
import { useQuery } from './useQuery';

const openFormCount = defineSessionValue('openFormCount', 0);

function isReloadDue(runtime: Runtime): boolean {
  getNow(runtime); // Repeats the check every minute and on foreground.
  return runtime.sessionState.get(openFormCount) === 0 && runtime.ports.device.hasTimeZoneChanged();
}

/** Hermes caches the time zone at startup, so the app reloads after the phone's zone changes. */
export function useTimeZoneReload(): void {
  const runtime = useRuntime();
  const shouldReload = useQuery(isReloadDue);
  useEffect(() => {
    if (shouldReload) void runtime.ports.device.reloadApp();
  }, [runtime, shouldReload]);
}

/** Postpones that reload while the calling form is mounted, so that typed values are not lost. */
export function usePostponedReload(): void {
  const { sessionState } = useRuntime();
  useEffect(() => {
    sessionState.set(openFormCount, sessionState.get(openFormCount) + 1);
    return () => sessionState.set(openFormCount, sessionState.get(openFormCount) - 1);
  }, [sessionState]);
}
