import { isHemodialysis } from '../../src/domain/dialysis/session';
import type { ReadingDraft, Severity, Symptom } from '../../src/domain/vitals/reading';
import {
  addCalendarDays,
  countDaysBetween,
  MINUTE_MS,
  toLocalDate,
  type CalendarDate,
} from '../../src/lib/dates';
import { roundToDecimals } from '../../src/lib/formatNumbers';
import type { Scenario } from './scenario';

const SYMPTOM_NAMES = [
  'tiredness',
  'tiredness',
  'tiredness',
  'cramps',
  'cramps',
  'itching',
  'Metallic taste',
];
const SEVERITY_CHOICES: Severity[] = [1, 1, 1, 2, 2, 3];

const TARGETS = [
  { dayOffset: -170, weightKg: 72 },
  { dayOffset: -75, weightKg: 71.5 },
  { dayOffset: -20, weightKg: 71 },
];

function pickSymptoms({ pickNumber }: Scenario): Symptom[] {
  if (pickNumber(1, 3) > 1) return [];
  const name = SYMPTOM_NAMES[pickNumber(0, SYMPTOM_NAMES.length - 1)] ?? 'tiredness';
  return [{ name, severity: SEVERITY_CHOICES[pickNumber(0, SEVERITY_CHOICES.length - 1)] ?? 1 }];
}

/** Returns a slow wave from -1 to 1, so that weight and blood pressure rise and fall together. */
function getFluidLevel({ today }: Scenario, date: CalendarDate): number {
  const ageDays = countDaysBetween(date, today);
  return -0.6 * Math.cos(ageDays / 11) - 0.4 * Math.cos(ageDays / 140);
}

function createPressureReading(scenario: Scenario, date: CalendarDate, time: string): ReadingDraft {
  const { pickNumber } = scenario;
  const level = getFluidLevel(scenario, date);
  return {
    takenAt: new Date(toLocalDate(date, time).getTime() + pickNumber(0, 20) * MINUTE_MS).toISOString(),
    systolic: Math.round(135 + 7 * level) + pickNumber(-4, 4),
    diastolic: Math.round(81 + 3 * level) + pickNumber(-3, 3),
    pulse: pickNumber(69, 79),
    symptoms: pickSymptoms(scenario),
  };
}

function createMorningReading(scenario: Scenario, date: CalendarDate): ReadingDraft {
  const { modality, pickNumber } = scenario;
  // Between hemodialysis sessions the weight lies between the post- and pre-weights of `seedDialysis`.
  const weightKg = isHemodialysis(modality)
    ? pickNumber(71.9, 72.5, 0.1)
    : 71.9 + 0.5 * getFluidLevel(scenario, date) + pickNumber(-0.2, 0.2, 0.1);
  return {
    ...createPressureReading(scenario, date, '06:35'),
    weightKg: roundToDecimals(weightKg, 1),
    tempC: pickNumber(36.4, 36.8, 0.1),
  };
}

export function seedVitals(scenario: Scenario): void {
  const { dates, today, now, isHeavyUse, pickNumber, saveRecord } = scenario;
  for (const { dayOffset, weightKg } of TARGETS) {
    saveRecord('targetWeight', { startsOn: addCalendarDays(today, dayOffset), weightKg });
  }
  for (const date of dates) {
    const isGap = !isHeavyUse && date !== today && pickNumber(1, 7) === 1;
    if (isGap) continue;
    const readings = [createMorningReading(scenario, date)];
    if (isHeavyUse) readings.push(createPressureReading(scenario, date, '20:30'));
    for (const reading of readings) {
      if (Date.parse(reading.takenAt) <= now.getTime()) saveRecord('vitalReading', reading);
    }
  }
}
