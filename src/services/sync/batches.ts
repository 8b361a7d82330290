const BATCH_SIZE = 200;

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('signal is aborted');
}

/** Passes `items` to `processBatch` in slices, and lets the UI run between two slices. */
export async function processInBatches<Item>(
  items: readonly Item[],
  signal: AbortSignal,
  processBatch: (batch: Item[]) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    assertNotAborted(signal);
    processBatch(items.slice(start, start + BATCH_SIZE));
  }
}
