import type { LabTest } from '../../domain/labs/lab';
import { defineSessionValue } from '../../storage/SessionState';
import type { Runtime } from '../runtime';

/** Carries the picker sheet's choice to the Add results sheet below it, since route params hold no callback. */
const pickedTest = defineSessionValue<LabTest | undefined>('pickedLabTest', undefined);

export function setPickedLabTest(runtime: Runtime, test: LabTest): void {
  runtime.sessionState.set(pickedTest, test);
}

/** Returns the picked test once, and clears it. */
export function takePickedLabTest(runtime: Runtime): LabTest | undefined {
  const test = runtime.sessionState.get(pickedTest);
  runtime.sessionState.set(pickedTest, undefined);
  return test;
}
