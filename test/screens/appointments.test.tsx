import { screen } from '@testing-library/react-native';

import { saveTreatments, saveVisit } from '../support/appointments';
import { createChecklistItem } from '../support/createChecklistItem';
import { createTestRuntime, type TestRuntime } from '../support/createTestRuntime';
import { deleteRow, pickDateTime, pressControl, renderApp } from '../support/renderApp';

const VISIT_LINK = '/appointments/detail/visit';
const NURSE = {
  id: 'nurse',
  role: 'dialysisNurse',
  name: 'Dana Okafor',
  phone: '202 555 0134',
  address: 'Mill St',
} as const;

function renderPrepared(link: string, prepare: (runtime: TestRuntime) => unknown) {
  const runtime = createTestRuntime();
  prepare(runtime);
  return renderApp({ runtime, link });
}

function saveVisitWithNurse(runtime: TestRuntime) {
  runtime.records.save('careContact', NURSE);
  saveVisit(runtime, undefined, { contactId: 'nurse', location: 'Harbor' });
}

function denyAccess(runtime: TestRuntime) {
  runtime.ports.calendar.access = 'denied';
}

const listTreatmentRows = () => screen.queryAllByRole('button', { name: /^Dialysis, .*Repeats$/ });

describe('appointment list', () => {
  it('lists an ended appointment under Past', async () => {
    await renderPrepared('/appointments', (runtime) => saveVisit(runtime, '2027-01-11T09:00'));
    expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
    await pressControl('Past', 'radio');
    expect(screen.getByRole('button', { name: /^Kidney clinic, Yesterday/ })).toBeOnTheScreen();
  });

  it('restores a deleted occurrence on Undo', async () => {
    await renderPrepared('/appointments', saveTreatments);
    await deleteRow(/^Dialysis, Tomorrow/);
    expect(listTreatmentRows()).toHaveLength(3);
    await pressControl('Undo');
    expect(listTreatmentRows()).toHaveLength(4);
  });

  it('clears a mirror failure on Retry', async () => {
    const { ports } = await renderPrepared('/appointments', (runtime) => {
      Object.assign(runtime.ports.calendar, { access: 'granted', hasWritableCalendar: false });
      saveVisit(runtime, undefined, { mirror: true });
    });
    ports.calendar.hasWritableCalendar = true;
    await pressControl('Retry');
    expect(screen.queryByText('Your calendar was not updated')).toBeNull();
  });
});

describe('appointment page', () => {
  it('opens from Home', async () => {
    await renderPrepared('/', saveVisit);
    await pressControl(/^Kidney clinic, Thu, Jan 14/);
    expect(screen.getByText('Thursday, January 14')).toBeOnTheScreen();
  });

  it.each([
    ['Call', 'tel:2025550134'],
    ['Directions', 'geo:0,0?q=Harbor'],
  ])('opens the URL of %s', async (name, url) => {
    const { ports } = await renderPrepared(VISIT_LINK, saveVisitWithNurse);
    await pressControl(name);
    expect(ports.linkOpener.openedUrls).toEqual([url]);
  });

  it('deletes this and the following occurrences', async () => {
    await renderPrepared('/appointments', saveTreatments);
    await pressControl(/^Dialysis, .*Fri, Jan 15/);
    await pressControl('Delete this and following');
    expect(listTreatmentRows()).toHaveLength(1);
  });
});

describe('appointment form', () => {
  it('saves a treatment schedule', async () => {
    const { records } = await renderApp({ link: '/appointments/new' });
    await pressControl('Repeat every week', 'switch');
    await pressControl('Friday', 'checkbox');
    await pickDateTime('Until', '2027-01-20T12:00');
    await pressControl('Save');
    expect(records.list('appointment').map(({ startAt }) => new Date(startAt).getDate())).toEqual([
      13, 15, 20,
    ]);
  });

  it('moves the start and end of this and the following occurrences', async () => {
    const { records } = await renderPrepared('/appointments', saveTreatments);
    await pressControl(/^Dialysis, .*Mon, Jan 18/);
    await pressControl('Edit appointment');
    await pressControl('This and following', 'radio');
    await pickDateTime('Starts', '2027-01-18T12:00');
    await pressControl('Save');
    expect(records.list('appointment').map(({ endAt }) => new Date(endAt).getHours())).toEqual([
      8, 8, 13, 13,
    ]);
  });

  it('saves the address of the contact when the location is blank', async () => {
    const { records } = await renderPrepared('/appointments/new', (runtime) =>
      runtime.records.save('careContact', NURSE),
    );
    await pressControl('Dana Okafor', 'radio');
    await pressControl('Save');
    expect(records.list('appointment')).toMatchObject([{ contactId: 'nurse', location: 'Mill St' }]);
  });

  it('disables the calendar toggle with the reason when access is denied', async () => {
    await renderPrepared('/appointments/new', denyAccess);
    expect(screen.getByRole('switch', { name: 'Add to my calendar' })).toBeDisabled();
    expect(screen.getByText(/^Calendar access is turned off/)).toBeOnTheScreen();
  });

  it('saves no mirror when the access prompt is denied', async () => {
    const { records } = await renderPrepared('/appointments/new', ({ ports }) => {
      ports.calendar.promptAnswer = 'denied';
    });
    await pressControl('Add to my calendar', 'switch');
    await pressControl('None', 'radio');
    await pressControl('Save');
    expect(records.list('appointment')).toMatchObject([{ mirror: false }]);
  });

  it('books a checklist item', async () => {
    await renderPrepared('/transplant/checklist/item', ({ records }) =>
      records.save('checklistItem', createChecklistItem()),
    );
    await pressControl(/^Book as an appointment/);
    await pickDateTime('Starts', '2027-01-21T12:00');
    await pressControl('None', 'radio');
    await pressControl('Save');
    expect(screen.getByText('Booked for Jan 21')).toBeOnTheScreen();
  });
});

describe('calendar settings', () => {
  it('requests access', async () => {
    await renderApp({ link: '/settings/calendar' });
    await pressControl('Allow calendar access');
    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  it('opens the system settings when access is denied', async () => {
    const { ports } = await renderPrepared('/settings/calendar', denyAccess);
    await pressControl('Open Settings');
    expect(ports.calendar.settingsOpenCount).toBe(1);
  });
});
