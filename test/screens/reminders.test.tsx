import { act, screen } from '@testing-library/react-native';

import { setEntitlement } from '../../dev/scenarios/entitlement';
import { saveDialysisSchedule } from '../../src/services/reminders/dialysisSchedule.service';
import { createTestRuntime, type TestRuntime } from '../support/createTestRuntime';
import { advanceTimers, moveClock, pickDateTime, pressControl, renderApp } from '../support/renderApp';

const DIALYSIS_LINK = '/reminders/dialysis';
const AFTER_REMINDER = '2027-01-12T18:05:00-05:00';

/** Renders the app with a reminder at 18:00 on Tuesdays. */
function renderWithReminder(link?: string, prepare?: (ports: TestRuntime['ports']) => void) {
  const runtime = createTestRuntime();
  saveDialysisSchedule(runtime, { weekdays: [2], times: ['18:00'] });
  prepare?.(runtime.ports);
  return renderApp({ runtime, link });
}

function denyPermission({ notifications }: TestRuntime['ports']) {
  notifications.permission = 'denied';
}

describe('setting dialysis reminders', () => {
  async function saveFirstReminder() {
    const runtime = createTestRuntime();
    runtime.ports.notifications.permission = 'undetermined';
    await renderApp({ runtime, link: DIALYSIS_LINK });
    await pressControl('Set reminders');
    await pickDateTime('Time 1', '2027-01-12T18:30');
    await pressControl('Save');
    return runtime.ports.notifications;
  }

  it('asks for permission and schedules the chosen time', async () => {
    const notifications = await saveFirstReminder();
    expect(notifications.pending[0]?.at).toBe('2027-01-12T23:30:00.000Z');
  });

  it('offers details with the first reminder', async () => {
    const notifications = await saveFirstReminder();
    await pressControl('Show details');
    expect(notifications.pending[0]?.title).toBe('Time for an exchange');
  });

  it('requires a day', async () => {
    await renderWithReminder(DIALYSIS_LINK);
    await pressControl('Edit days and times');
    await pressControl('Tuesday', 'checkbox');
    await pressControl('Save');
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  it('restores deleted reminders on Undo', async () => {
    await renderWithReminder(DIALYSIS_LINK);
    await pressControl('Edit days and times');
    await pressControl('Delete');
    await pressControl('Undo');
    expect(screen.getByText('6:00 PM')).toBeOnTheScreen();
  });

  it('turns reminders off while lapsed', async () => {
    const { ports } = await renderWithReminder(DIALYSIS_LINK, (fakes) => setEntitlement(fakes, 'lapsed'));
    await pressControl('Remind me', 'switch');
    expect(ports.notifications.pending).toEqual([]);
  });
});

describe('a due dialysis reminder', () => {
  it('opens the form when its notification is tapped', async () => {
    const runtime = await renderWithReminder();
    const { notifications } = runtime.ports;
    await moveClock(runtime, AFTER_REMINDER);
    await act(() => notifications.press(notifications.shown[0]!.id));
    await advanceTimers();
    expect(screen.getByRole('heading', { name: 'Log dialysis' })).toBeOnTheScreen();
  });

  it('appears on Home while notifications are denied', async () => {
    await moveClock(await renderWithReminder(undefined, denyPermission), AFTER_REMINDER);
    expect(screen.getByText('Time for an exchange')).toBeOnTheScreen();
  });
});

describe('notification banner', () => {
  it('is absent when no reminder exists', async () => {
    const runtime = createTestRuntime();
    denyPermission(runtime.ports);
    await renderApp({ runtime });
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('opens the system settings after a refused request', async () => {
    const { ports } = await renderWithReminder(undefined, denyPermission);
    await pressControl('Turn on');
    await pressControl('Open Settings');
    expect(ports.notifications.openedSettings).toBe('permission');
  });

  it('opens the alarm settings when exact alarms are off', async () => {
    const { ports } = await renderWithReminder(undefined, ({ notifications }) => {
      notifications.hasExactAlarms = false;
    });
    await pressControl('Open Settings');
    expect(ports.notifications.openedSettings).toBe('alarms');
  });
});

describe('Reminders screen', () => {
  it('lists the next reminders of the plan', async () => {
    await renderWithReminder('/reminders');
    expect(screen.getByText('Tue, Jan 19, 6:00 PM')).toBeOnTheScreen();
  });

  it('clears a scheduling failure on Retry', async () => {
    const { ports } = await renderWithReminder('/reminders', ({ notifications }) => {
      notifications.isFailing = true;
    });
    ports.notifications.isFailing = false;
    await pressControl('Retry');
    expect(screen.queryByText('Reminders were not updated')).toBeNull();
  });
});
