import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigator } from '../../contexts/navigator';
import { useRuntime } from '../../contexts/runtime';
import { showToast } from '../../contexts/toast';
import { InvalidFileError, type FileProblem } from '../../domain/backup/exportFile';
import { applyRestore } from '../../services/backup/restore.service';
import { planRestore, type RestorePlan } from '../../services/backup/restorePlan.service';
import { WriteLockedError } from '../../services/entitlement.service';

type RestoreState =
  | { step: 'choose'; problem?: FileProblem }
  | { step: 'check' | 'done' }
  | { step: 'review' | 'restore' | 'failed'; plan: RestorePlan };

export interface RestoreTask {
  state: RestoreState;
  fraction: number;
  shouldUndelete: boolean;
  setShouldUndelete(shouldUndelete: boolean): void;
  /** The number of records that `restoreRecords` writes. */
  restoreCount: number;
  chooseFile(): Promise<void>;
  restoreRecords(plan: RestorePlan): Promise<void>;
}

export function useRestore(): RestoreTask {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigator = useNavigator();
  const [state, setState] = useState<RestoreState>({ step: 'choose' });
  const [fraction, setFraction] = useState(0);
  const [shouldUndelete, setShouldUndelete] = useState(false);
  const restoreCount =
    'plan' in state
      ? state.plan.newerRecords.length + (shouldUndelete ? state.plan.deletedRecords.length : 0)
      : 0;

  async function chooseFile(): Promise<void> {
    setFraction(0);
    setState({ step: 'check' });
    try {
      const file = await runtime.ports.fileSharing.pickFile();
      setState(file ? { step: 'review', plan: await planRestore(runtime, file, setFraction) } : state);
    } catch (error) {
      setState({
        step: 'choose',
        problem: error instanceof InvalidFileError ? error.problem : { cause: 'unreadable' },
      });
    }
  }

  async function restoreRecords(plan: RestorePlan): Promise<void> {
    setFraction(0);
    setState({ step: 'restore', plan });
    try {
      await applyRestore(runtime, plan, { shouldUndelete, onProgress: setFraction });
    } catch (error) {
      const isLocked = error instanceof WriteLockedError;
      setState({ step: isLocked ? 'review' : 'failed', plan });
      if (isLocked) navigator.open('Paywall');
      return;
    }
    runtime.ports.haptics.playLightImpact();
    showToast(runtime, { message: t('backup.restore.restored', { count: restoreCount }) });
    setState({ step: 'done' });
  }

  return { state, fraction, shouldUndelete, setShouldUndelete, restoreCount, chooseFile, restoreRecords };
}
