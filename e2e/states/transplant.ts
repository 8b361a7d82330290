import type { Page } from '@playwright/test';

import { pickDateTime, pressControl } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const OVERVIEW = { path: '/transplant', scenario: 'pd-manual' } as const;
const LISTING = { path: '/transplant/listing', scenario: 'clinic-hd' } as const;
const CALL = { path: '/transplant/call', scenario: 'pd-manual' } as const;

async function saveStatusFromOverview(page: Page, status: string) {
  await pressControl(page, /^Active on the list, since/);
  await pressControl(page, 'Change status');
  await pressControl(page, status, 'radio');
  await pickDateTime(page, 'Date it changed', '2026-12-20');
  await pressControl(page, 'Save');
  await page.getByRole('button', { name: 'Done' }).waitFor();
}

async function showEndedOverview(page: Page, status: string) {
  await saveStatusFromOverview(page, status);
  await pressControl(page, 'Stop sample and expiry reminders', 'switch');
  await pressControl(page, 'Done');
  await pressControl(page, 'Back');
}

export const states: ScreenState[] = [
  { ...OVERVIEW, name: 'transplant-not-started', scenario: 'new-patient' },
  { ...OVERVIEW, name: 'transplant-evaluating', scenario: 'pd-cycler' },
  { ...OVERVIEW, name: 'transplant-active' },
  { ...OVERVIEW, name: 'transplant-on-hold', scenario: 'home-hd' },
  {
    ...OVERVIEW,
    name: 'transplant-transplanted',
    prepare: (page) => showEndedOverview(page, 'Transplanted'),
  },
  { ...OVERVIEW, name: 'transplant-removed', prepare: (page) => showEndedOverview(page, 'Removed') },
  { ...OVERVIEW, name: 'transplant-lapsed', entitlement: 'lapsed' },
  {
    ...OVERVIEW,
    name: 'transplant-review-sheet',
    prepare: (page) => saveStatusFromOverview(page, 'Transplanted'),
  },
  {
    ...OVERVIEW,
    name: 'transplant-hold-follow-up',
    scenario: 'home-hd',
    prepare: (page) => pressControl(page, /^Follow up on the hold, Due/),
  },
  {
    name: 'transplant-home-card',
    scenario: 'pd-manual',
    prepare: (page) => page.getByRole('button', { name: /^Transplant, / }).scrollIntoViewIfNeeded(),
  },
  { ...LISTING, name: 'transplant-listing' },
  { ...LISTING, name: 'transplant-listing-empty', scenario: 'new-patient' },
  { ...LISTING, name: 'transplant-status-form', prepare: (page) => pressControl(page, 'Change status') },
  { ...LISTING, name: 'transplant-waiting-time-form', prepare: (page) => pressControl(page, /Counted from/) },
  { ...LISTING, name: 'transplant-center-form', prepare: (page) => pressControl(page, /^Lakeside/) },
  { ...LISTING, name: 'transplant-medical-form', prepare: (page) => pressControl(page, /^Blood type/) },
  { ...CALL, name: 'transplant-call' },
  { ...CALL, name: 'transplant-call-empty', scenario: 'new-patient' },
];
