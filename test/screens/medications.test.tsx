import { screen } from '@testing-library/react-native';

import { setEntitlement } from '../../dev/scenarios/entitlement';
import { addTestMedication, setUpMedication } from '../support/medications';
import {
  advanceTimers,
  deleteRow,
  pickDateTime,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

async function renderMedication(time: string, link?: string, fields?: Parameters<typeof setUpMedication>[0]) {
  const context = setUpMedication(fields);
  context.setTime(time);
  await renderApp({ runtime: context.runtime, link: link?.replace(':medId', context.medId) });
  return context;
}

describe('Home', () => {
  it('invites the patient to add a medication', async () => {
    await renderApp();
    await pressControl(/^Add your medications/);
    expect(screen.getByRole('heading', { name: 'Add medication' })).toBeOnTheScreen();
  });

  it('returns the pills on Undo', async () => {
    const { readStock } = await renderMedication('08:00', undefined, { onHand: 20, perDose: 2 });
    await pressControl('Mark taken, Amlodipine');
    expect(readStock()?.pillsLeft).toBe(18);
    await pressControl('Undo');
    expect(readStock()?.pillsLeft).toBe(20);
  });

  it('marks one dose on a double tap', async () => {
    const { listDay } = await renderMedication('08:00', undefined, { times: ['08:00', '20:00'] });
    await pressControl('Mark taken, Amlodipine');
    await pressControl('Mark taken, Amlodipine');
    expect(listDay()).toMatchObject([{ status: 'taken' }, { status: 'pending' }]);
  });

  it('marks the following dose on a later tap', async () => {
    const { listDay } = await renderMedication('08:00', undefined, { times: ['08:00', '20:00'] });
    await pressControl('Mark taken, Amlodipine');
    await advanceTimers(1000);
    await pressControl('Mark taken, Amlodipine');
    expect(listDay()).toMatchObject([{ status: 'taken' }, { status: 'taken' }]);
  });
});

describe('Today', () => {
  it('snoozes a due dose', async () => {
    await renderMedication('08:00', '/meds');
    await pressControl('Snooze, Amlodipine');
    expect(screen.getByText(/^Snoozed until 8:10/)).toBeOnTheScreen();
  });

  it('corrects a missed dose', async () => {
    await renderMedication('11:00', '/meds');
    await pressControl(/Missed$/);
    await pressControl('Mark taken');
    expect(screen.getByText('1 of 1 dose taken today')).toBeOnTheScreen();
  });

  it('logs an as-needed dose', async () => {
    const { listDay } = await renderMedication('11:00', '/meds', { times: [] });
    await pressControl('Log a dose, Amlodipine');
    expect(listDay()).toMatchObject([{ time: '11:00', status: 'taken' }]);
  });

  it('logs one as-needed dose on a double tap', async () => {
    const { listDay } = await renderMedication('11:00', '/meds', { times: [] });
    await pressControl('Log a dose, Amlodipine');
    await pressControl('Log a dose, Amlodipine');
    expect(listDay()).toHaveLength(1);
  });

  it('adds a refill to the pills left', async () => {
    const { readStock } = await renderMedication('07:30', '/meds', { onHand: 4, refillAt: 5 });
    await pressControl('Refill, Amlodipine');
    await typeText('Pills added', '30');
    await pressControl('Save');
    expect(readStock()?.pillsLeft).toBe(34);
  });

  it('asks for one recount at a time after a lapse', async () => {
    const { runtime, setTime } = setUpMedication({ onHand: 20 });
    addTestMedication(runtime, { name: 'Sevelamer', onHand: 90 });
    const startedAt = '2027-01-13T00:00:00.000Z';
    runtime.records.save('lapsedPeriod', { id: startedAt, startedAt, endedAt: '2027-01-15T00:00:00.000Z' });
    setTime('07:00', '2027-01-15');
    await renderApp({ runtime, link: '/meds' });
    expect(screen.queryByText('Recount Sevelamer')).not.toBeOnTheScreen();
    await pressControl('Recount, Amlodipine');
    await typeText('Pills on hand', '17½');
    await pressControl('Save');
    expect(screen.getByText('Recount Sevelamer')).toBeOnTheScreen();
  });

  it('logs nothing while lapsed', async () => {
    const { runtime, setTime, listDay } = setUpMedication();
    setTime('08:00');
    setEntitlement(runtime.ports, 'lapsed');
    await renderApp({ runtime, link: '/meds' });
    await pressControl('Taken, Amlodipine');
    expect(listDay()).toMatchObject([{ status: 'pending' }]);
  });
});

describe('a day link', () => {
  it('marks all due doses taken', async () => {
    const { runtime, setTime, listDay } = setUpMedication();
    addTestMedication(runtime, { name: 'Sevelamer' });
    setTime('08:00');
    await renderApp({ runtime, link: '/meds/day/2027-01-12' });
    await pressControl('Mark all 2 taken');
    expect(listDay()).toMatchObject([{ status: 'taken' }, { status: 'taken' }]);
  });

  it('shows today for an invalid date', async () => {
    await renderMedication('08:00', '/meds/day/2026-99-99');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('a medication', () => {
  const LINK = '/meds/medication/:medId';

  it('shows the date of the next dose of an interval', async () => {
    await renderMedication('09:00', LINK, { days: [4], interval: { weeks: 2, firstDate: '2027-01-21' } });
    expect(screen.getByText(/Jan 21, 8:00/)).toBeOnTheScreen();
  });

  it('says when new times start tomorrow', async () => {
    await renderMedication('09:00', LINK);
    await pressControl('Edit medication');
    await pickDateTime('Time 1', '2027-01-12T20:00');
    expect(screen.getByText('New times start tomorrow')).toBeOnTheScreen();
  });

  it('keeps its count when an edit leaves the field untouched', async () => {
    const { runtime } = await renderMedication('09:00', LINK, { onHand: 20 });
    const [before] = runtime.records.list('medication');
    await pressControl('Edit medication');
    await typeText('Note', 'with food');
    await pressControl('Save');
    expect(runtime.records.list('medication')).toMatchObject([
      { note: 'with food', countedAt: before?.countedAt },
    ]);
  });

  it('has no triggers after Pause', async () => {
    const { runtime } = await renderMedication('07:30', LINK);
    await pressControl('Pause');
    expect(runtime.ports.notifications.pending).toEqual([]);
  });

  it('returns to the list on Undo of a delete', async () => {
    await renderMedication('07:30', '/meds');
    await pressControl('My meds', 'radio');
    await deleteRow(/^Amlodipine 5 mg, Every day/);
    expect(screen.getByText('No medications yet')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: /^Amlodipine 5 mg, Every day/ })).toBeOnTheScreen();
  });
});

it('lists dose reminders in the app while notifications are denied', async () => {
  const { runtime } = setUpMedication();
  runtime.ports.notifications.permission = 'denied';
  await renderApp({ runtime, link: '/reminders' });
  expect(screen.getAllByText('Amlodipine 5 mg')[0]).toBeOnTheScreen();
});

it('shows history by medication', async () => {
  await renderMedication('11:00', '/meds');
  await pressControl('History', 'radio');
  await pressControl('By medication', 'radio');
  expect(screen.getByRole('button', { name: 'Amlodipine, 1 missed' })).toBeOnTheScreen();
});

it('lists the medications on "When the call comes"', async () => {
  await renderMedication('07:30', '/transplant/call');
  await pressControl(/^1 medication/);
  expect(screen.getByText(/^1 tablet\. Every day at 8:00/)).toBeOnTheScreen();
});
