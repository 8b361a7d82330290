import { assertNotAborted } from './abort';

/** Receives the completed share of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Small enough that one slice of records takes a few frames on a slow phone. */
const RECORDS_PER_SLICE = 250;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function splitIntoSlices<Item>(items: readonly Item[], sliceSize = RECORDS_PER_SLICE): Item[][] {
  return Array.from({ length: Math.ceil(items.length / sliceSize) }, (_, index) =>
    items.slice(index * sliceSize, (index + 1) * sliceSize),
  );
}

/**
 * Calls `processSlice` for each slice in order, and lets the UI render and handle touches between two calls.
 * Rejects before the next call once `signal` is aborted.
 */
export async function processSlices<Slice>(
  slices: readonly Slice[],
  processSlice: (slice: Slice) => void,
  { onProgress, signal }: { onProgress?: ProgressListener; signal?: AbortSignal },
): Promise<void> {
  for (const [index, slice] of slices.entries()) {
    if (index > 0) await yieldToEventLoop();
    assertNotAborted(signal);
    processSlice(slice);
    onProgress?.((index + 1) / slices.length);
  }
}
