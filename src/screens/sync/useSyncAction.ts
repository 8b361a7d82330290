import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getFailureReason } from '../../domain/sync/syncError';
import type { ShownFailure } from './components/FailureBanner';

interface SyncAction {
  failure: ShownFailure | undefined;
  setFailure(failure: ShownFailure): void;
  /** Returns the result of `action`. When it rejects, sets `failure` and returns false. */
  runAction(action: () => Promise<boolean>): Promise<boolean>;
}

export function useSyncAction(): SyncAction {
  const [failure, setFailure] = useState<ShownFailure>();

  async function runAction(action: () => Promise<boolean>): Promise<boolean> {
    // The keyboard would push the failure banner out of view.
    Keyboard.dismiss();
    setFailure(undefined);
    try {
      return await action();
    } catch (error) {
      setFailure(getFailureReason(error));
      return false;
    }
  }

  return { failure, setFailure, runAction };
}
