import type { Page } from '@playwright/test';

import { pressControl, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const openLastSession = (page: Page) => pressControl(page, /^Last (exchange|cycler|session)/);

async function saveUnfinishedSession(page: Page) {
  await pressControl(page, 'Log dialysis');
  await pressControl(page, 'Finish later');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export const states: ScreenState[] = [
  { name: 'dialysis-list', path: '/dialysis', scenario: 'pd-manual' },
  { name: 'dialysis-list-hemodialysis', path: '/dialysis', scenario: 'clinic-hd' },
  { name: 'dialysis-list-empty', path: '/dialysis', scenario: 'new-patient' },
  { name: 'dialysis-list-lapsed', path: '/dialysis', scenario: 'pd-cycler', entitlement: 'lapsed' },
  {
    name: 'dialysis-list-first-session',
    path: '/dialysis',
    scenario: 'new-patient',
    prepare: async (page) => {
      await pressControl(page, 'Log dialysis');
      await typeText(page, 'Fill volume', '2000');
      await typeText(page, 'Drain volume', '2200');
      await pressControl(page, 'Cloudy', 'radio');
      await pressControl(page, 'Save');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'dialysis-form-manual',
    path: '/dialysis/new',
    scenario: 'pd-manual',
    prepare: (page) => pressControl(page, 'Increase Drain volume'),
  },
  { name: 'dialysis-form-cycler', path: '/dialysis/new', scenario: 'pd-cycler' },
  { name: 'dialysis-form-hemodialysis', path: '/dialysis/new', scenario: 'clinic-hd' },
  {
    name: 'dialysis-form-cloudy',
    path: '/dialysis/new',
    scenario: 'pd-manual',
    prepare: (page) => pressControl(page, 'Cloudy', 'radio'),
  },
  {
    name: 'dialysis-form-invalid',
    path: '/dialysis/new',
    scenario: 'new-patient',
    prepare: async (page) => {
      await typeText(page, 'Fill volume', '200');
      await typeText(page, 'Drain volume', '22000');
      await pressControl(page, 'Save');
    },
  },
  { name: 'dialysis-detail-manual', scenario: 'pd-manual', prepare: openLastSession },
  { name: 'dialysis-detail-hemodialysis', scenario: 'clinic-hd', prepare: openLastSession },
  {
    name: 'dialysis-detail-unfinished',
    scenario: 'clinic-hd',
    prepare: async (page) => {
      await saveUnfinishedSession(page);
      await pressControl(page, /^Session not finished/);
    },
  },
  { name: 'dialysis-home-unfinished', scenario: 'clinic-hd', prepare: saveUnfinishedSession },
];
