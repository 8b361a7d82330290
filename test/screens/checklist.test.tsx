import { screen } from '@testing-library/react-native';

import type { ChecklistItem } from '../../src/domain/transplant/checklist';
import { transplantReminderSource } from '../../src/services/transplant/transplantReminderSource';
import { createChecklistItem } from '../support/createChecklistItem';
import { createTestRuntime, type TestRuntimeOptions } from '../support/createTestRuntime';
import { deleteRow, moveClock, pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';

const LIST_LINK = '/transplant/checklist';
const ITEM_LINK = `${LIST_LINK}/item`;
const DUE_SOON = { doneAt: '2026-02-01', validityMonths: 12 };

function renderWithItems(link: string, items: Partial<ChecklistItem>[], options?: TestRuntimeOptions) {
  const runtime = createTestRuntime({ entitlement: 'active', ...options });
  for (const fields of items) runtime.records.save('checklistItem', createChecklistItem(fields));
  return renderApp({ runtime, link });
}

describe('checklist', () => {
  it('adds the standard list from the empty state', async () => {
    await renderApp({ link: LIST_LINK });
    await pressControl('Use the standard list');
    expect(screen.getByText('0 of 23 current')).toBeOnTheScreen();
  });

  it('adds a custom item', async () => {
    await renderApp({ link: LIST_LINK });
    await pressControl('Add my own');
    await typeText('Name', 'Skin check');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Skin check, To do' })).toBeOnTheScreen();
  });

  it('marks an item done today with one tap', async () => {
    await renderWithItems(LIST_LINK, [{}]);
    await pressControl('Stress test, done', 'checkbox');
    expect(screen.getByText('Done Jan 12')).toBeOnTheScreen();
  });

  it('keeps the expiry of an item that is unchecked and checked again', async () => {
    const runtime = await renderWithItems(LIST_LINK, [DUE_SOON]);
    await pressControl('Stress test, done', 'checkbox');
    await pressControl('Stress test, done', 'checkbox');
    expect(runtime.records.get('checklistItem', 'item')?.doneAt).toBe(DUE_SOON.doneAt);
  });

  it('asks for notification permission when a completion sets a reminder', async () => {
    const runtime = await renderWithItems(LIST_LINK, [{ validityMonths: 12 }]);
    runtime.ports.notifications.permission = 'undetermined';
    await pressControl('Stress test, done', 'checkbox');
    expect(runtime.ports.notifications.permission).toBe('granted');
  });

  it('lowers progress when an item expires while the list is open', async () => {
    const runtime = await renderWithItems(LIST_LINK, [DUE_SOON]);
    expect(screen.getByText('1 of 1 current')).toBeOnTheScreen();
    await moveClock(runtime, '2027-02-02T00:00:00-05:00');
    expect(screen.getByText('0 of 1 current')).toBeOnTheScreen();
  });

  it('hides done items under the To do filter', async () => {
    await renderWithItems(LIST_LINK, [{ doneAt: '2027-01-01' }]);
    await pressControl('To do', 'radio');
    expect(screen.getByText('Nothing is left to do on this list.')).toBeOnTheScreen();
  });

  it('keeps an item that is due soon under the To do filter', async () => {
    await renderWithItems(LIST_LINK, [DUE_SOON]);
    await pressControl('To do', 'radio');
    expect(screen.getByText('Stress test')).toBeOnTheScreen();
  });

  it('restores a deleted item on Undo', async () => {
    await renderWithItems(LIST_LINK, [{}]);
    await deleteRow('Stress test, To do');
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: 'Stress test, To do' })).toBeOnTheScreen();
  });

  it('reorders items with buttons', async () => {
    await renderWithItems(LIST_LINK, [{}, { id: 'ecg', title: 'ECG', order: 1 }]);
    await pressControl('Reorder items');
    await pressControl('Move ECG up');
    expect(screen.getByRole('button', { name: 'Move ECG up' })).toBeDisabled();
  });

  it('does not complete an item while lapsed', async () => {
    const runtime = await renderWithItems(LIST_LINK, [{}], { entitlement: 'lapsed' });
    await pressControl('Stress test, done', 'checkbox');
    expect(runtime.records.get('checklistItem', 'item')?.done).toBe(false);
  });
});

describe('checklist item', () => {
  it('opens from the link of its reminder', async () => {
    const runtime = createTestRuntime();
    runtime.records.save('checklistItem', createChecklistItem(DUE_SOON));
    const window = { from: new Date('2027-01-12'), to: new Date('2027-03-01') };
    await renderApp({ runtime, link: transplantReminderSource.listReminders(runtime, window)[0]!.link });
    expect(screen.getByText('Good until Feb 1')).toBeOnTheScreen();
  });

  it('lists the earlier date after a renewal', async () => {
    await renderWithItems(ITEM_LINK, [DUE_SOON]);
    await pressControl('Renew');
    await pickDateTime('Date done', '2027-01-08T12:00');
    await pressControl('Save');
    await pressControl('Keep them private');
    expect(screen.getByText('Good until Jan 8, 2028')).toBeOnTheScreen();
    expect(screen.getByText('Feb 1, 2026')).toBeOnTheScreen();
  });

  it('corrects the date of a one-tap completion', async () => {
    const runtime = await renderWithItems(ITEM_LINK, [{}]);
    await pressControl('Mark done today');
    await pressControl('Change the date');
    await pickDateTime('Date done', '2026-11-03T12:00');
    await pressControl('Save');
    expect(runtime.records.get('checklistItem', 'item')).toMatchObject({
      doneAt: '2026-11-03',
      earlierDates: [],
    });
  });

  it('rejects a future completion date', async () => {
    await renderWithItems(ITEM_LINK, [{}]);
    await pressControl('Done on another day');
    await pickDateTime('Date done', '2027-01-13T12:00');
    await pressControl('Save');
    expect(screen.getByText('Date done can’t be in the future.')).toBeOnTheScreen();
  });

  it('shows a saved booking', async () => {
    await renderWithItems(ITEM_LINK, [{}]);
    await pressControl(/^Booked for/);
    await pickDateTime('Date', '2027-01-21T12:00');
    await pressControl('Save');
    expect(screen.getByText('Booked for Jan 21')).toBeOnTheScreen();
  });

  it('removes the expiry when the validity field is cleared', async () => {
    await renderWithItems(ITEM_LINK, [DUE_SOON]);
    await pressControl('Edit item');
    await typeText('Good for', '');
    await pressControl('Save');
    expect(screen.getByText('Done Feb 1, 2026')).toBeOnTheScreen();
  });

  it('stores that the center has the result', async () => {
    const runtime = await renderWithItems(ITEM_LINK, [DUE_SOON]);
    await pressControl('The center has the result', 'switch');
    expect(runtime.records.get('checklistItem', 'item')?.centerHasResult).toBe(true);
  });

  it('returns to the list after Delete', async () => {
    await renderWithItems(LIST_LINK, [{}]);
    await pressControl('Stress test, To do');
    await pressControl('Delete item');
    expect(screen.getByText('Keep your tests current')).toBeOnTheScreen();
  });

  it('shows the missing-record page for a link to a deleted item', async () => {
    await renderApp({ link: ITEM_LINK });
    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });
});
