import { findCatalogTest, type CatalogTestId } from '../../src/domain/labs/catalog';
import { findLabTest } from '../../src/services/labs/labTests.service';
import type { Scenario } from './scenario';

const DRAW_INTERVAL_DAYS = 28;
const LAST_DRAW_AGE_DAYS = 7;

/** In conventional units. */
type Sample = [testId: CatalogTestId, min: number, max: number, step: number];

const MONTHLY_SAMPLES: Sample[] = [
  ['potassium', 4.1, 5.4, 0.1],
  ['sodium', 135, 141, 1],
  ['bicarbonate', 22, 27, 1],
  ['urea', 48, 72, 1],
  ['creatinine', 8.2, 10.4, 0.1],
  ['calcium', 8.5, 9.8, 0.1],
  ['phosphate', 4.4, 6.3, 0.1],
  ['parathyroidHormone', 240, 520, 1],
  ['hemoglobin', 9.7, 11.6, 0.1],
  ['albumin', 3.4, 4.1, 0.1],
];
const QUARTERLY_SAMPLES: Sample[] = [
  ['ferritin', 280, 640, 1],
  ['transferrinSaturation', 19, 36, 1],
];
const ADEQUACY_SAMPLES: Record<Scenario['modality'], Sample> = {
  pdManual: ['ktvPeritonealWeekly', 1.75, 2.2, 0.01],
  pdCycler: ['ktvPeritonealWeekly', 1.75, 2.2, 0.01],
  homeHd: ['ktvStandardWeekly', 2.1, 2.6, 0.01],
  clinicHd: ['ktvSinglePool', 1.2, 1.6, 0.01],
};

export function seedLabs({ runtime, modality, dates, pickNumber, saveRecord }: Scenario): void {
  const drawDates = [...dates].reverse().filter((_, age) => age % DRAW_INTERVAL_DAYS === LAST_DRAW_AGE_DAYS);

  function seedSamples(samples: Sample[], drawInterval: number): void {
    for (const [testId, min, max, step] of samples) {
      const test = findLabTest(runtime, testId);
      const conventional = findCatalogTest(testId)?.units[0];
      if (!test || !conventional) throw new Error(`testId ${testId} is not in the catalog`);
      const { unit, code } = conventional;
      saveRecord('labTest', { ...test, unit, code });
      for (const drawnAt of drawDates.filter((_, index) => index % drawInterval === 0)) {
        saveRecord('labResult', { testId, drawnAt, unit, value: pickNumber(min, max, step) });
      }
    }
  }

  seedSamples(MONTHLY_SAMPLES, 1);
  seedSamples([...QUARTERLY_SAMPLES, ADEQUACY_SAMPLES[modality]], 3);
}
