import { z } from 'zod';

import { healthSampleSchema } from '../../domain/health/sample';
import { defineDeviceValue } from '../../storage/DeviceState';
import type { Runtime } from '../runtime';

const MAX_SKIPPED_SAMPLE_COUNT = 20;

const skippedSampleSchema = z.object({
  /** Identifies the sample, so that a repeat replaces its report. */
  key: z.string(),
  /** `write`: the platform refused the value. `read`: the value is outside the bounds of a reading. */
  direction: z.enum(['write', 'read']),
  sample: healthSampleSchema,
});

export type SkippedSample = z.infer<typeof skippedSampleSchema>;

const skippedSamplesValue = defineDeviceValue('healthSkippedSamples', z.array(skippedSampleSchema), []);

/** Returns the latest reports, newest first. */
export function listSkippedSamples(runtime: Runtime): SkippedSample[] {
  return runtime.deviceState.get(skippedSamplesValue);
}

export function reportSkippedSample(runtime: Runtime, skipped: SkippedSample): void {
  const others = listSkippedSamples(runtime).filter(({ key }) => key !== skipped.key);
  runtime.deviceState.set(skippedSamplesValue, [skipped, ...others].slice(0, MAX_SKIPPED_SAMPLE_COUNT));
}

export function removeSkippedSample(runtime: Runtime, key: string): void {
  const others = listSkippedSamples(runtime).filter((skipped) => skipped.key !== key);
  runtime.deviceState.set(skippedSamplesValue, others.length > 0 ? others : undefined);
}

export function clearSkippedSamples(runtime: Runtime): void {
  runtime.deviceState.set(skippedSamplesValue, undefined);
}
