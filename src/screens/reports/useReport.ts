import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRuntime } from '../../contexts/runtime';
import { yieldToEventLoop } from '../../lib/slices';
import type { Report } from '../../reports/kit/document';
import type { TaskOptions } from '../../reports/kit/task';
import type { Runtime } from '../../services/runtime';

export type CreateReport = (runtime: Runtime, task: TaskOptions) => Report | Promise<Report>;

interface ReportState {
  /** `undefined` while loading and after a failure. */
  report: Report | undefined;
  /** From 0 to 1. */
  fraction: number;
  hasFailed: boolean;
  markFailed(): void;
  retry(): void;
}

/**
 * Creates the report each time the screen gains focus, so that it includes what was logged in another tab.
 * Leaving the screen aborts the work.
 */
export function useReport(createReport: CreateReport): ReportState {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const [report, setReport] = useState<Report>();
  const [fraction, setFraction] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isFocused || hasFailed) return;
    const controller = new AbortController();
    const { signal } = controller;

    async function loadReport(): Promise<void> {
      await yieldToEventLoop();
      if (signal.aborted) return;
      setReport(await createReport(runtime, { signal, onProgress: setFraction }));
    }

    loadReport().catch(() => {
      if (!signal.aborted) setHasFailed(true);
    });
    return () => controller.abort();
  }, [runtime, createReport, isFocused, hasFailed]);

  return {
    report: hasFailed ? undefined : report,
    fraction,
    hasFailed,
    markFailed: () => setHasFailed(true),
    retry: () => {
      setReport(undefined);
      setFraction(0);
      setHasFailed(false);
    },
  };
}
