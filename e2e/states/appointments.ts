import { pickDateTime, pressControl, pressPanelButton } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const list = { path: '/appointments', scenario: 'clinic-hd' } as const;
const treatment = { ...list, path: '/appointments/detail/treatment.2027-01-15' };
const form = { ...list, path: '/appointments/new' };

export const states: ScreenState[] = [
  { name: 'appointments', ...list },
  { name: 'appointments-empty', ...list, scenario: 'new-patient' },
  {
    name: 'appointments-past-lapsed',
    ...list,
    scenario: 'pd-manual',
    entitlement: 'lapsed',
    prepare: (page) => pressControl(page, 'Past', 'radio'),
  },
  { name: 'appointments-detail', ...list, path: '/appointments/detail/clinic' },
  { name: 'appointments-detail-series', ...treatment },
  {
    name: 'appointments-deleted',
    ...list,
    prepare: async (page) => {
      await pressControl(page, /^Dialysis, Tomorrow/);
      await pressControl(page, 'Delete this and following');
    },
  },
  { name: 'appointments-form', ...form },
  {
    name: 'appointments-form-invalid',
    ...form,
    prepare: async (page) => {
      await pickDateTime(page, 'Ends', '2027-01-13T08:00');
      await pressControl(page, 'Repeat every week', 'switch');
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'appointments-form-following',
    ...treatment,
    prepare: async (page) => {
      await pressControl(page, 'Edit appointment');
      await pressControl(page, 'This and following', 'radio');
    },
  },
  {
    name: 'appointments-form-denied',
    ...list,
    panel: 'on',
    prepare: async (page) => {
      await pressPanelButton(page, 'Calendar access', 'denied');
      await pressControl(page, 'Add appointment');
      await pressControl(page, 'None', 'radio');
      await pressControl(page, 'Open Settings');
    },
  },
  {
    name: 'appointments-calendar-failed',
    ...list,
    scenario: 'new-patient',
    panel: 'on',
    prepare: async (page) => {
      await pressPanelButton(page, 'Calendar account', 'missing');
      await pressControl(page, 'Add appointment');
      await pressControl(page, 'None', 'radio');
      await pressControl(page, 'Add to my calendar', 'switch');
      await pressControl(page, 'Save');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  { name: 'appointments-calendar', ...list, path: '/settings/calendar' },
];
