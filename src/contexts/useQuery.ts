import { useMemo, useSyncExternalStore } from 'react';

import type { Measures } from '../domain/profile/profile';
import type { CalendarDate } from '../lib/dates';
import { getToday } from '../services/clock.service';
import { getMeasures } from '../services/profile.service';
import { getRecord, type CollectionName, type RecordOf } from '../services/records.service';
import type { Runtime } from '../services/runtime';
import { useSubscribeToChanges } from './queryPause';
import { useRuntime } from './runtime';

function createSnapshotReader<Value>(runtime: Runtime, read: () => Value): () => Value {
  let result = runtime.changes.trackReads(read);
  return () => {
    if (result.isStale()) result = runtime.changes.trackReads(read);
    return result.value;
  };
}

/**
 * Returns `query(runtime, ...args)` and runs it again when a collection, a device value or the time that it
 * read changes. `query` is a module-level function, and `args` are compared by their JSON.
 */
export function useQuery<Args extends unknown[], Value>(
  query: (runtime: Runtime, ...args: Args) => Value,
  ...args: Args
): Value {
  const runtime = useRuntime();
  const argsJson = JSON.stringify(args);
  const getSnapshot = useMemo(
    () => createSnapshotReader(runtime, () => query(runtime, ...args)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- argsJson represents args
    [runtime, query, argsJson],
  );
  return useSyncExternalStore(useSubscribeToChanges(), getSnapshot);
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | undefined,
): RecordOf<Name> | undefined {
  return useQuery(getRecord<Name>, name, id);
}

export function useToday(): CalendarDate {
  return useQuery(getToday);
}

export function useMeasures(): Measures {
  return useQuery(getMeasures);
}
