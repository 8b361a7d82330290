import { z } from 'zod';

import { defineDeviceValue } from '../storage/DeviceState';
import type { Runtime } from './runtime';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const appearanceValue = defineDeviceValue('appearance', z.enum(APPEARANCES), 'system');

export function getAppearance(runtime: Runtime): Appearance {
  return runtime.deviceState.get(appearanceValue);
}

export function setAppearance(runtime: Runtime, appearance: Appearance): void {
  runtime.deviceState.set(appearanceValue, appearance);
}
