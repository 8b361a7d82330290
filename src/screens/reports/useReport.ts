import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRuntime } from '../../contexts/runtime';
import type { Report } from '../../reports/kit/document';
import type { Runtime } from '../../services/runtime';

/** Lets the progress indicator appear before the report blocks the JavaScript thread. */
const CREATION_DELAY_MS = 50;

export type CreateReport = (runtime: Runtime) => Report;

interface ReportState {
  /** `undefined` while loading and after a failure. */
  report: Report | undefined;
  hasFailed: boolean;
  markFailed(): void;
  retry(): void;
}

/** Creates the report each time the screen gains focus, so that it includes what was logged in another tab. */
export function useReport(createReport: CreateReport): ReportState {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const [report, setReport] = useState<Report>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isFocused || hasFailed) return;
    const timer = setTimeout(() => {
      try {
        setReport(createReport(runtime));
      } catch {
        setHasFailed(true);
      }
    }, CREATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [runtime, createReport, isFocused, hasFailed]);

  return {
    report: hasFailed ? undefined : report,
    hasFailed,
    markFailed: () => setHasFailed(true),
    retry: () => {
      setReport(undefined);
      setHasFailed(false);
    },
  };
}
