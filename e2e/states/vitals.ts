import type { Page } from '@playwright/test';

import { pickDateTime, pressControl, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

async function logValues(page: Page, values: Record<string, string>) {
  await pressControl(page, 'Log vitals');
  for (const [label, text] of Object.entries(values)) await typeText(page, label, text);
  await pressControl(page, 'Save');
}

export const states: ScreenState[] = [
  { name: 'vitals-trends', path: '/vitals', scenario: 'pd-manual' },
  { name: 'vitals-empty', path: '/vitals', scenario: 'new-patient' },
  {
    name: 'vitals-one-reading',
    path: '/vitals',
    scenario: 'new-patient',
    prepare: (page) => logValues(page, { Systolic: '128', Diastolic: '78' }),
  },
  {
    name: 'vitals-two-readings-at-one-instant',
    path: '/vitals',
    scenario: 'new-patient',
    prepare: async (page) => {
      await logValues(page, { Systolic: '128', Diastolic: '78', Weight: '71.4' });
      await logValues(page, { Systolic: '140', Diastolic: '84', Weight: '71.4' });
    },
  },
  {
    name: 'vitals-hemodialysis-weight',
    path: '/vitals',
    scenario: 'clinic-hd',
    units: 'imperial',
    prepare: (page) => page.getByRole('button', { name: /^Target weight/ }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'vitals-symptoms',
    path: '/vitals',
    scenario: 'pd-manual',
    prepare: (page) => page.getByText(/^1\sis mild/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'vitals-five-years',
    path: '/vitals',
    scenario: 'five-years',
    prepare: async (page) => {
      await pressControl(page, 'Custom', 'radio');
      await pickDateTime(page, 'From', '2022-01-14');
    },
  },
  { name: 'vitals-readings-lapsed', path: '/vitals/readings', scenario: 'pd-manual', entitlement: 'lapsed' },
  {
    name: 'vitals-form-invalid',
    path: '/vitals',
    scenario: 'pd-manual',
    prepare: (page) => logValues(page, { Systolic: '80', Diastolic: '120', Weight: '92' }),
  },
  {
    name: 'vitals-form-symptoms',
    path: '/vitals/new',
    scenario: 'pd-manual',
    prepare: async (page) => {
      await pressControl(page, 'Short of breath', 'checkbox');
      await pressControl(page, 'Severe', 'radio');
    },
  },
  {
    name: 'vitals-fever-prompt',
    path: '/',
    scenario: 'pd-manual',
    prepare: async (page) => {
      await logValues(page, { Temperature: '38.2' });
      await page.getByRole('heading', { name: 'Reading saved' }).waitFor();
    },
  },
  {
    name: 'vitals-target-form',
    path: '/vitals/target',
    scenario: 'pd-manual',
    prepare: (page) => pressControl(page, 'Set target weight'),
  },
  { name: 'vitals-target-empty', path: '/vitals/target', scenario: 'new-patient' },
];
