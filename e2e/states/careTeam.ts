import type { Page } from '@playwright/test';

import { pressControl, pressPanelButton, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const careTeam = { path: '/care-team', scenario: 'pd-manual' } as const;
const events = { path: '/transplant/events', scenario: 'pd-manual' } as const;
const nurse = { ...careTeam, path: '/care-team/contact/nurse' };

async function chooseTransfusion(page: Page) {
  await pressControl(page, 'Add an update');
  await pressControl(page, 'Transfusion', 'radio');
}

export const states: ScreenState[] = [
  { name: 'care-team', ...careTeam },
  { name: 'care-team-empty', ...careTeam, scenario: 'new-patient' },
  { name: 'care-team-contact', ...nurse },
  {
    name: 'care-team-contact-lapsed',
    ...careTeam,
    path: '/care-team/contact/coordinator',
    entitlement: 'lapsed',
  },
  {
    name: 'care-team-deleted',
    ...careTeam,
    prepare: async (page) => {
      await pressControl(page, /^Mei Tanaka/);
      await pressControl(page, 'Delete contact');
    },
  },
  {
    name: 'care-team-form-invalid',
    ...nurse,
    prepare: async (page) => {
      await pressControl(page, 'Edit contact');
      await typeText(page, 'E-mail', 'd.okafor@example');
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'care-team-call-failed',
    ...nurse,
    panel: 'on',
    prepare: async (page) => {
      await pressPanelButton(page, 'Phone, mail and maps apps', 'missing');
      await pressControl(page, 'Call');
    },
  },
  {
    name: 'coordinator-picker',
    ...careTeam,
    path: '/care-team/contact/coordinator',
    prepare: (page) => pressControl(page, /^Change coordinator/),
  },
  { name: 'coordinator-events-empty', ...events, scenario: 'new-patient' },
  { name: 'coordinator-events-form', ...events, prepare: chooseTransfusion },
  {
    name: 'coordinator-events',
    ...events,
    prepare: async (page) => {
      await chooseTransfusion(page);
      await pressControl(page, 'Save');
    },
  },
];
