import { createFakePorts, type FakePorts } from '../../dev/fakes';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { loadScenario, SCENARIOS, type ScenarioName, type ScenarioOptions } from '../../dev/scenarios';
import { getRuntime, type Runtime } from '../../src/services/runtime';

/** Tuesday afternoon in America/New_York, the time zone of every test. */
const DEFAULT_NOW = '2027-01-12T17:20:00-05:00';

export interface TestRuntime extends Runtime {
  ports: FakePorts<FakeClock>;
}

export interface TestRuntimeOptions extends ScenarioOptions {
  /** Defaults to `new-patient`. */
  scenario?: ScenarioName | 'fresh-install';
  now?: string;
}

export function createTestRuntime({
  scenario = 'new-patient',
  now = DEFAULT_NOW,
  ...options
}: TestRuntimeOptions = {}) {
  const ports = createFakePorts(new FakeClock(new Date(now)));
  if (scenario !== 'fresh-install') loadScenario(ports, SCENARIOS[scenario], options);
  return getRuntime(ports) as TestRuntime;
}

/** Simulates a process restart: the same storage and device services, with empty caches. */
export function restartRuntime({ ports }: TestRuntime) {
  return getRuntime({ ...ports }) as TestRuntime;
}
