import { pressControl, pressPanelButton } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const DIALYSIS_PATH = '/reminders/dialysis';

export const states: ScreenState[] = [
  { name: 'reminders', path: '/reminders', scenario: 'pd-manual' },
  { name: 'reminders-empty', path: '/reminders', scenario: 'new-patient' },
  {
    name: 'reminders-failed',
    path: '/reminders',
    scenario: 'clinic-hd',
    panel: 'on',
    prepare: async (page) => {
      await pressPanelButton(page, 'Scheduling', 'rejects');
      await pressPanelButton(page, 'Alarms', 'inexact');
    },
  },
  { name: 'reminders-dialysis', path: DIALYSIS_PATH, scenario: 'pd-manual' },
  { name: 'reminders-dialysis-empty', path: DIALYSIS_PATH, scenario: 'new-patient' },
  { name: 'reminders-dialysis-lapsed', path: DIALYSIS_PATH, scenario: 'clinic-hd', entitlement: 'lapsed' },
  {
    name: 'reminders-schedule-sheet',
    path: DIALYSIS_PATH,
    scenario: 'pd-manual',
    prepare: (page) => pressControl(page, 'Edit days and times'),
  },
  {
    name: 'reminders-details-sheet',
    path: DIALYSIS_PATH,
    scenario: 'new-patient',
    prepare: async (page) => {
      await pressControl(page, 'Set reminders');
      await pressControl(page, 'Save');
      await page.getByRole('heading', { name: 'Show details in reminders?' }).waitFor();
    },
  },
  {
    name: 'reminders-home-denied',
    scenario: 'pd-cycler',
    now: '2027-01-12T21:10:00-05:00',
    panel: 'on',
    prepare: async (page) => {
      await pressPanelButton(page, 'Notification permission', 'denied');
      await page.getByText('Notifications are off').scrollIntoViewIfNeeded();
    },
  },
];
