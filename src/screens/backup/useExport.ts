import { useEffect, useState } from 'react';

import { useRuntime } from '../../contexts/runtime';
import { prepareExport, type PreparedExport } from '../../services/backup/export.service';

type Activity = 'preparing' | 'sharing' | 'saving' | 'idle' | 'saved' | 'failed';

interface ExportTask {
  activity: Activity;
  fraction: number;
  prepared: PreparedExport | undefined;
  shareFile(): void;
  saveFile(): void;
}

/** Prepares the file on mount and then opens the share sheet. A remount starts over with a new file. */
export function useExport(): ExportTask {
  const runtime = useRuntime();
  const { fileSharing } = runtime.ports;
  const [activity, setActivity] = useState<Activity>('preparing');
  const [fraction, setFraction] = useState(0);
  const [prepared, setPrepared] = useState<PreparedExport>();

  useEffect(() => {
    let isMounted = true;

    async function prepareAndShare(): Promise<void> {
      const result = await prepareExport(runtime, setFraction);
      if (!isMounted) return;
      setPrepared(result);
      setActivity('sharing');
      await runtime.ports.fileSharing.shareFile(result.file);
      setActivity('idle');
    }

    prepareAndShare().catch(() => setActivity('failed'));
    return () => {
      isMounted = false;
    };
  }, [runtime]);

  function deliverFile(
    pending: Activity,
    deliver: (prepared: PreparedExport) => Promise<string | void>,
  ): void {
    if (!prepared) return;
    setActivity(pending);
    deliver(prepared).then(
      (outcome) => setActivity(outcome === 'saved' ? 'saved' : 'idle'),
      () => setActivity('failed'),
    );
  }

  return {
    activity,
    fraction,
    prepared,
    shareFile: () => deliverFile('sharing', ({ file }) => fileSharing.shareFile(file)),
    saveFile: () => deliverFile('saving', ({ file }) => fileSharing.saveFile(file)),
  };
}
