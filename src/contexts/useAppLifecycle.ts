import { useEffect } from 'react';
import { AppState } from 'react-native';

import { announceTime, startMinuteTimer } from '../services/clock.service';
import { RECONCILERS, runAllReconcilers } from '../services/reconcile';
import { watchReconcilers } from '../services/reconcile/watchReconcilers';
import type { Runtime } from '../services/runtime';

/** Runs the minute timer and the reconcilers while the app is mounted. */
export function useAppLifecycle(runtime: Runtime): void {
  useEffect(() => {
    const stopMinuteTimer = startMinuteTimer(runtime);
    const stopWatching = watchReconcilers(runtime, RECONCILERS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      announceTime(runtime);
      void runAllReconcilers(runtime);
    });
    void runAllReconcilers(runtime);

    return () => {
      stopMinuteTimer();
      stopWatching();
      subscription.remove();
    };
  }, [runtime]);
}
