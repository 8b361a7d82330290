import type { Runtime } from '../services/runtime';
import { defineSessionValue } from '../storage/SessionState';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

const toastValue = defineSessionValue<Toast | undefined>('toast', undefined);

export function getToast(runtime: Runtime): Toast | undefined {
  return runtime.sessionState.get(toastValue);
}

/** Replaces the visible toast. */
export function showToast(runtime: Runtime, toast: Toast): void {
  runtime.sessionState.set(toastValue, toast);
}

export function hideToast(runtime: Runtime): void {
  runtime.sessionState.set(toastValue, undefined);
}
