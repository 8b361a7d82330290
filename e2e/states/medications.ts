import type { Page } from '@playwright/test';

import { pickDateTime, pressControl, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const MEDS = { path: '/meds', scenario: 'pd-manual', now: '2027-01-12T12:35:00-05:00' } as const;

async function openMedication(page: Page, name: RegExp) {
  await pressControl(page, 'My meds', 'radio');
  await pressControl(page, name);
}

export const states: ScreenState[] = [
  { name: 'meds-empty', path: '/meds', scenario: 'new-patient' },
  { name: 'meds-today', ...MEDS },
  {
    name: 'meds-today-snoozed-lapsed',
    ...MEDS,
    now: '2027-01-12T08:05:00-05:00',
    entitlement: 'lapsed',
    prepare: (page) => pressControl(page, 'Snooze, Amlodipine'),
  },
  { name: 'meds-dose-sheet', ...MEDS, prepare: (page) => pressControl(page, /^Amlodipine 5 mg/) },
  { name: 'meds-list', ...MEDS, prepare: (page) => pressControl(page, 'My meds', 'radio') },
  { name: 'meds-detail', ...MEDS, prepare: (page) => openMedication(page, /^Amlodipine 5 mg/) },
  { name: 'meds-history', ...MEDS, prepare: (page) => pressControl(page, 'History', 'radio') },
  { name: 'meds-history-day', ...MEDS, path: '/meds/day/2027-01-11' },
  {
    name: 'meds-history-medication',
    ...MEDS,
    prepare: async (page) => {
      await openMedication(page, /^Sevelamer/);
      await pressControl(page, /^Dose history/);
    },
  },
  {
    name: 'meds-refill',
    ...MEDS,
    prepare: async (page) => {
      await pressControl(page, 'Refill, Amlodipine');
      await typeText(page, 'Pills added', '30');
    },
  },
  {
    name: 'meds-form-invalid',
    path: '/meds/new',
    scenario: 'new-patient',
    prepare: (page) => pressControl(page, 'Save'),
  },
  {
    name: 'meds-form-new-times',
    ...MEDS,
    prepare: async (page) => {
      await openMedication(page, /^Amlodipine 5 mg/);
      await pressControl(page, 'Edit medication');
      await pickDateTime(page, 'Time 1', '20:00');
      await page.getByRole('textbox', { name: 'Note' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'meds-history-by-medication',
    ...MEDS,
    prepare: async (page) => {
      await pressControl(page, 'History', 'radio');
      await pressControl(page, 'By medication', 'radio');
    },
  },
];
