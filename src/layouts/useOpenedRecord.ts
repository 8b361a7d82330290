import { useState } from 'react';

import { useRuntime } from '../contexts/runtime';
import { getRecord, type CollectionName, type RecordOf } from '../services/records.service';

/** Returns the record as it was when a form opened, so that a later change or deletion does not reset the form. */
export function useOpenedRecord<Name extends CollectionName>(
  name: Name,
  id: string | undefined,
): RecordOf<Name> | undefined {
  const runtime = useRuntime();
  const [record] = useState(() => getRecord(runtime, name, id));
  return record;
}
