import { useTranslation } from 'react-i18next';

import type { Draft } from '../domain/record';
import { WriteLockedError } from '../services/entitlement.service';
import {
  deleteRecord,
  getRecord,
  saveRecord,
  undeleteRecord,
  type CollectionName,
  type RecordOf,
} from '../services/records.service';
import type { Runtime } from '../services/runtime';
import { useNavigator } from './navigator';
import { useRuntime } from './runtime';
import { hideToast, showToast } from './toast';

export interface WriteRequest<Result> {
  write(runtime: Runtime): Result;
  /** The toast shown after `write` succeeds. */
  message?: string;
  /** Adds Undo to the toast. */
  undo?(runtime: Runtime, result: Result): void;
}

/** Returns false when the write failed or was refused. */
type RunWrite = <Result>(request: WriteRequest<Result>) => boolean;

/** Runs a patient's edit and reports the outcome: a haptic and a toast, the Paywall, or an error toast. */
export function useWrite(): RunWrite {
  const runtime = useRuntime();
  const navigator = useNavigator();
  const { t } = useTranslation();

  function runWrite<Result>({ write, message, undo }: WriteRequest<Result>): boolean {
    let result: Result;
    try {
      result = runtime.changes.runBatch(() => write(runtime));
    } catch (error) {
      if (error instanceof WriteLockedError) navigator.open('Paywall');
      else showToast(runtime, { message: t('common.saveFailed'), isError: true });
      return false;
    }

    function handleUndo(): void {
      hideToast(runtime);
      runWrite({ write: () => undo?.(runtime, result) });
    }

    runtime.ports.haptics.playLightImpact();
    if (message !== undefined) {
      showToast(runtime, { message, action: undo && { label: t('common.undo'), onPress: handleUndo } });
    }
    return true;
  }

  return runWrite;
}

/** Deletes one record and shows `message` with Undo. */
export function useDeleteRecord(): (name: CollectionName, id: string, message: string) => boolean {
  const runWrite = useWrite();
  return (name, id, message) =>
    runWrite({
      write: (runtime) => deleteRecord(runtime, name, id),
      undo: (runtime) => undeleteRecord(runtime, name, id),
      message,
    });
}

type SaveWithUndo = <Name extends CollectionName>(
  name: Name,
  draft: Draft<RecordOf<Name>>,
  message: string,
) => boolean;

/** Creates or replaces one record and shows `message`. Undo restores the replaced version or deletes the new record. */
export function useSaveRecord(): SaveWithUndo {
  const runWrite = useWrite();
  return (name, draft, message) =>
    runWrite({
      write: (runtime) => ({
        previous: getRecord(runtime, name, draft.id),
        saved: saveRecord(runtime, name, draft),
      }),
      undo: (runtime, { previous, saved }) =>
        previous
          ? saveRecord(runtime, name, previous as typeof draft & typeof previous)
          : deleteRecord(runtime, name, saved.id),
      message,
    });
}
