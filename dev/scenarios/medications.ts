import { listScheduledDoses, MISSED_AFTER_MS } from '../../src/domain/medications/dose';
import { EVERY_WEEKDAY, type Medication, type RegimenVersion } from '../../src/domain/medications/medication';
import { addCalendarDays, getWeekday, MINUTE_MS, toLocalDate } from '../../src/lib/dates';
import type { MedicationDetails } from '../../src/services/medications/editMedication.service';
import type { Scenario } from './scenario';

type Sample = Pick<Medication, 'name' | 'times'> & Partial<MedicationDetails & Pick<Medication, 'onHand'>>;

/** Every sample was last refilled this many days ago. A refill replaces the count before it. */
const DAYS_SINCE_REFILL = 12;
const MAX_DAYS_PER_VERSION = 91;
const MEAL_TIMES = ['08:00', '12:30', '18:30'];

const DAILY_SAMPLES: Sample[] = [
  {
    name: 'Sevelamer',
    dose: 800,
    perDose: 2,
    times: MEAL_TIMES,
    note: 'with food',
    onHand: 270,
    refillAt: 42,
  },
  { name: 'Amlodipine', dose: 5, times: ['08:00'], onHand: 15, refillAt: 7 },
  { name: 'Metoprolol', dose: 25, perDose: 0.5, times: ['08:00', '21:00'], onHand: 45, refillAt: 7 },
  { name: 'Renal vitamin', form: 'capsule', times: ['21:00'], onHand: 90, refillAt: 10 },
];

/** With `DAILY_SAMPLES`, these make 20 doses a day. */
const HEAVY_USE_SAMPLES: Sample[] = [
  { name: 'Calcium acetate', dose: 667, times: MEAL_TIMES, onHand: 180, refillAt: 21 },
  { name: 'Hydralazine', dose: 25, times: MEAL_TIMES, onHand: 180, refillAt: 21 },
  { name: 'Sodium bicarbonate', dose: 650, times: MEAL_TIMES, onHand: 180, refillAt: 21 },
  { name: 'Furosemide', dose: 80, times: ['08:00', '12:30'], onHand: 120, refillAt: 14 },
  { name: 'Docusate', dose: 100, form: 'capsule', times: ['08:00', '21:00'], onHand: 120, refillAt: 14 },
];

function listOccasionalSamples({ today, dates }: Scenario): Sample[] {
  const firstDate = addCalendarDays(dates[0] ?? today, 2);
  const interval = { weeks: 2, firstDate };
  const days = [getWeekday(firstDate)];
  return [
    { name: 'Calcitriol', dose: 0.25, unit: 'mcg', form: 'capsule', times: ['08:00'], days: [1, 3, 5] },
    { name: 'Darbepoetin', dose: 40, unit: 'mcg', form: 'injection', times: ['09:00'], days, interval },
    { name: 'Acetaminophen', dose: 500, times: [], note: 'for pain' },
  ];
}

function seedDoseEvents(
  { dates, now, isHeavyUse, pickNumber, saveRecord }: Scenario,
  medication: Medication,
  versions: readonly RegimenVersion[],
): void {
  for (const date of dates) {
    for (const { medication: _, ...dose } of listScheduledDoses(medication, date, versions)) {
      const scheduledMs = Date.parse(dose.scheduledAt);
      const roll = isHeavyUse ? 40 : pickNumber(1, 40);
      const isPending = now.getTime() < scheduledMs + MISSED_AFTER_MS;
      if (isPending || roll <= 2) continue;
      const actedAt = new Date(scheduledMs + pickNumber(1, 20) * MINUTE_MS).toISOString();
      saveRecord('doseEvent', {
        ...dose,
        medId: medication.id,
        actedAt,
        status: roll === 3 ? 'skipped' : 'taken',
      });
    }
  }
}

/** Returns the `appliesAfter` of each regimen version, oldest first. A history of two days or more has several. */
function listVersionStarts({ dates }: Scenario): string[] {
  const daysPerVersion = Math.min(MAX_DAYS_PER_VERSION, Math.floor(dates.length / 2));
  return dates
    .filter((_, index) => index === 0 || (dates.length - index) % daysPerVersion === 0)
    .map((date) => `${date}T00:00`);
}

export function seedMedications(scenario: Scenario): void {
  const { today, isHeavyUse, saveRecord } = scenario;
  const versionStarts = listVersionStarts(scenario);
  const countedAt = toLocalDate(addCalendarDays(today, -DAYS_SINCE_REFILL)).toISOString();
  for (const sample of [
    ...DAILY_SAMPLES,
    ...(isHeavyUse ? HEAVY_USE_SAMPLES : listOccasionalSamples(scenario)),
  ]) {
    const medication = saveRecord('medication', {
      unit: sample.dose === undefined ? undefined : 'mg',
      form: 'tablet',
      perDose: 1,
      days: EVERY_WEEKDAY,
      active: true,
      appliesAfter: versionStarts.at(-1) ?? `${today}T00:00`,
      earlierVersions: [],
      countedAt: sample.onHand === undefined ? undefined : countedAt,
      ...sample,
    });
    const archived = versionStarts.slice(0, -1).map((appliesAfter, index) =>
      saveRecord('archivedRegimen', {
        ...medication,
        id: `${appliesAfter}@${medication.id}`,
        medId: medication.id,
        appliesAfter,
        dose: medication.dose && index % 2 === 1 ? medication.dose / 2 : medication.dose,
      }),
    );
    seedDoseEvents(scenario, medication, [...archived, medication]);
  }
}
