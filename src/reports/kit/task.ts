import type { ProgressListener } from '../../lib/slices';

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

/** Returns the options of a subtask that covers the progress from `start` to `end`. */
export function createSubtask({ signal, onProgress }: TaskOptions, start: number, end: number): TaskOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}
