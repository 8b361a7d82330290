import { screen } from '@testing-library/react-native';

import { saveRecord } from '../../src/services/records.service';
import { saveSampleSchedule } from '../../src/services/transplant/sample.service';
import { createTestRuntime } from '../support/createTestRuntime';
import { deleteRow, pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';

describe('PRA form', () => {
  async function openFormWithPercent(percent: string) {
    const runtime = await renderApp({ link: '/transplant/pra' });
    await pressControl('Add PRA result');
    await typeText('PRA percent', percent);
    return runtime;
  }

  it('saves 0 as a result of the chosen type', async () => {
    await openFormWithPercent('0');
    await pressControl('cRF', 'radio');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Jan 12, 2027, cRF, 0%' })).toBeOnTheScreen();
  });

  it('explains 99.95 as 1 donor in 2,000', async () => {
    await openFormWithPercent('99,95');
    await pressControl('Save');
    expect(screen.getByText(/about 1 donor in 2,000\./)).toBeOnTheScreen();
  });

  it('rejects 101 and keeps the text', async () => {
    await openFormWithPercent('101');
    await pressControl('Save');
    expect(screen.getByText('PRA percent must be between 0 and 100%.')).toBeOnTheScreen();
    expect(screen.getByLabelText('PRA percent')).toHaveDisplayValue('101');
  });

  it('rejects a future date and keeps the percent', async () => {
    await openFormWithPercent('42');
    await pickDateTime('Result date', '2027-01-13T12:00');
    await pressControl('Save');
    expect(screen.getByText('Result date can’t be in the future.')).toBeOnTheScreen();
    expect(screen.getByLabelText('PRA percent')).toHaveDisplayValue('42');
  });
});

describe('PRA history', () => {
  async function openHistory() {
    const runtime = createTestRuntime();
    saveRecord(runtime, 'praEntry', { date: '2026-12-15', percent: 42, type: 'cPRA' });
    saveRecord(runtime, 'praEntry', { date: '2025-11-07', percent: 99.99, type: 'PRA' });
    await renderApp({ runtime, link: '/transplant/pra' });
  }

  it('shows the result with the latest date, whatever the order of entry', async () => {
    await openHistory();
    expect(screen.getByText('cPRA on Dec 15, 2026')).toBeOnTheScreen();
  });

  it('shows a peak of 99.99 without rounding it to 100', async () => {
    await openHistory();
    expect(screen.getByText('Peak 99.99%')).toBeOnTheScreen();
  });

  it('charts an edited result', async () => {
    await openHistory();
    await pressControl(/^Dec 15, 2026/);
    await typeText('PRA percent', '45.5');
    await pressControl('Save');
    expect(screen.getByRole('img', { name: /2 values\. Latest 45\.5%/ })).toBeOnTheScreen();
  });

  it('replaces the chart with a line of text when one result is left', async () => {
    await openHistory();
    await deleteRow(/^Dec 15, 2026/);
    expect(screen.getByText('The chart appears with the next entry.')).toBeOnTheScreen();
  });

  it('restores a deleted result on Undo', async () => {
    await openHistory();
    await deleteRow(/^Dec 15, 2026/);
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: 'Dec 15, 2026, cPRA, 42%' })).toBeOnTheScreen();
  });
});

describe('antibody samples', () => {
  async function openSamplesDueOn(dueOn: string) {
    const runtime = createTestRuntime();
    saveSampleSchedule(runtime, { intervalMonths: 1, dueOn });
    return renderApp({ runtime, link: '/transplant/samples' });
  }

  it('schedules a notification for a new three-monthly reminder', async () => {
    const runtime = await renderApp({ link: '/transplant/samples' });
    await pressControl('Set a reminder');
    await pressControl('Every 3 months', 'radio');
    await pressControl('Save');
    await pressControl('Keep them private');
    expect(runtime.ports.notifications.pending[0]?.id).toBe('antibody-sample:2027-04-12');
  });

  it('saves a picked due date', async () => {
    await openSamplesDueOn('2027-01-15');
    await pressControl(/^Sample reminder/);
    await pickDateTime('Next due', '2027-02-01T12:00');
    await pressControl('Save');
    await pressControl('Keep them private');
    expect(screen.getByText('Next due Feb 1')).toBeOnTheScreen();
  });

  it('moves the due date on Mark sent', async () => {
    await openSamplesDueOn('2027-01-15');
    await pressControl('Mark sent');
    expect(screen.getByText('Next due Feb 12')).toBeOnTheScreen();
  });

  it('is overdue again on Undo', async () => {
    await openSamplesDueOn('2027-01-05');
    await pressControl('Mark sent');
    await pressControl('Undo');
    expect(screen.getByText('Was due Jan 5')).toBeOnTheScreen();
  });

  it('settles the sample after a transfusion with no schedule set', async () => {
    const runtime = createTestRuntime();
    saveRecord(runtime, 'transplantEvent', {
      kind: 'transfusion',
      date: '2026-12-29',
      hasSampleReminder: true,
    });
    await renderApp({ runtime, link: '/transplant/samples' });
    await pressControl('Mark sent');
    expect(screen.queryByText('Sample after transfusion')).toBeNull();
  });

  it('lists a sample sent on an earlier date', async () => {
    await renderApp({ link: '/transplant/samples' });
    await pressControl('Add a date sent');
    await pickDateTime('Date sent', '2026-12-15T12:00');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Dec 15, 2026' })).toBeOnTheScreen();
  });
});
