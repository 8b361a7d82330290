import type { DialysisKind, Profile } from '../../src/domain/profile/profile';
import { getRangeEndingOn, listDates } from '../../src/lib/dates';
import { roundToDecimals } from '../../src/lib/formatNumbers';
import { getNow, getToday } from '../../src/services/clock.service';
import { completeSetup } from '../../src/services/profile.service';
import { getRuntime } from '../../src/services/runtime';
import type { FakePorts } from '../fakes';
import { seedAppointments } from './appointments';
import { seedCareTeam } from './careTeam';
import { seedChecklist } from './checklist';
import { seedDialysis } from './dialysis';
import { setEntitlement, type EntitlementState } from './entitlement';
import { seedFluid } from './fluid';
import { seedLabs } from './labs';
import { seedMedications } from './medications';
import { seedPra } from './pra';
import { seedReminders } from './reminders';
import type { Scenario } from './scenario';
import { seedTransplant } from './transplant';
import { seedVitals } from './vitals';

export interface ScenarioShape {
  modality: DialysisKind;
  dayCount: number;
  isHeavyUse?: boolean;
}

export const SCENARIOS = {
  'new-patient': { modality: 'pdManual', dayCount: 0 },
  'pd-manual': { modality: 'pdManual', dayCount: 183 },
  'pd-cycler': { modality: 'pdCycler', dayCount: 183 },
  'home-hd': { modality: 'homeHd', dayCount: 183 },
  'clinic-hd': { modality: 'clinicHd', dayCount: 183 },
  'five-years': { modality: 'pdManual', dayCount: 1825, isHeavyUse: true },
} satisfies Record<string, ScenarioShape>;

export type ScenarioName = keyof typeof SCENARIOS;

export interface ScenarioOptions {
  entitlement?: EntitlementState;
  units?: Profile['units'];
}

const SEEDS = [
  seedCareTeam,
  seedFluid,
  seedDialysis,
  seedReminders,
  seedTransplant,
  seedChecklist,
  seedPra,
  seedMedications,
  seedAppointments,
  seedVitals,
  seedLabs,
];

/** A linear congruential generator, so that a scenario is the same on every load. */
function createNumberPicker(): Scenario['pickNumber'] {
  let state = 20270112;
  return (min, max, step = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    const stepCount = Math.floor((max - min) / step + 1e-9) + 1;
    return roundToDecimals(min + Math.floor((state / 2 ** 32) * stepCount) * step, 6);
  };
}

/** Fills an empty store with a patient whose history ends at the current time. */
export function loadScenario(ports: FakePorts, shape: ScenarioShape, options: ScenarioOptions = {}): void {
  const { modality, dayCount, isHeavyUse = false } = shape;
  const { units = 'metric', entitlement = dayCount === 0 ? 'trial' : 'active' } = options;
  const runtime = getRuntime(ports);
  const today = getToday(runtime);
  const scenario: Omit<Scenario, 'pickNumber'> = {
    runtime,
    modality,
    isHeavyUse,
    today,
    now: getNow(runtime),
    dates: listDates(getRangeEndingOn(today, dayCount)),
    saveRecord: (name, draft) =>
      runtime.records.save(name, { ...draft, id: draft.id ?? ports.idGenerator.createId() }),
  };

  completeSetup(runtime, { displayName: 'Sam Carter', modality, fluidLimitMl: 1500, units });
  if (dayCount > 0) SEEDS.forEach((seed) => seed({ ...scenario, pickNumber: createNumberPicker() }));
  setEntitlement(ports, entitlement);
}
