import type { Runtime } from '../services/runtime';
import { defineSessionValue } from '../storage/SessionState';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

interface ShownToast extends Toast {
  /** The window position of the touch that led to the toast. */
  touchY: number;
}

const toastValue = defineSessionValue<ShownToast | undefined>('toast', undefined);
const lastTouchYValue = defineSessionValue('lastTouchY', 0);

export function recordTouch(runtime: Runtime, pageY: number): void {
  runtime.sessionState.set(lastTouchYValue, pageY);
}

export function getToast(runtime: Runtime): ShownToast | undefined {
  return runtime.sessionState.get(toastValue);
}

/** Replaces the visible toast. */
export function showToast(runtime: Runtime, toast: Toast): void {
  runtime.sessionState.set(toastValue, { ...toast, touchY: runtime.sessionState.get(lastTouchYValue) });
}

export function hideToast(runtime: Runtime): void {
  runtime.sessionState.set(toastValue, undefined);
}
