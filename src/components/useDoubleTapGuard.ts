import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns `handlePress`, made to ignore the second tap of a double tap. */
export function useDoubleTapGuard<Args extends unknown[]>(
  handlePress: (...args: Args) => void,
): (...args: Args) => void {
  const lastPressMs = useRef(-Infinity);
  return (...args) => {
    const pressMs = performance.now();
    if (pressMs - lastPressMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMs.current = pressMs;
    handlePress(...args);
  };
}
