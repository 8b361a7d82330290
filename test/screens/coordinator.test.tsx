import { screen } from '@testing-library/react-native';

import { getCoordinator } from '../../src/services/careTeam.service';
import { updateTransplant } from '../../src/services/transplant/listing.service';
import { createTestRuntime } from '../support/createTestRuntime';
import { deleteRow, pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';

const link = '/transplant/events';

function createRuntimeWithContact() {
  const runtime = createTestRuntime();
  runtime.records.save('careContact', { id: 'alex', role: 'other', name: 'Alex Rivera', phone: '555-0142' });
  return runtime;
}

describe('coordinator card', () => {
  it('creates the coordinator when there are no contacts', async () => {
    const runtime = await renderApp({ link });
    await pressControl(/^Add your coordinator/);
    await typeText('Name', 'Jo Park');
    await pressControl('Save');
    expect(getCoordinator(runtime)).toMatchObject({ name: 'Jo Park', role: 'transplantCoordinator' });
  });

  it('links an existing contact', async () => {
    await renderApp({ runtime: createRuntimeWithContact(), link });
    await pressControl(/^Choose your coordinator/);
    await pressControl('Alex Rivera', 'radio');
    expect(screen.getByRole('button', { name: 'Call Alex Rivera' })).toBeOnTheScreen();
  });

  it('creates the coordinator from the picker', async () => {
    await renderApp({ runtime: createRuntimeWithContact(), link });
    await pressControl(/^Choose your coordinator/);
    await pressControl('New contact');
    await typeText('Name', 'Jo Park');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Jo Park, Transplant coordinator' })).toBeOnTheScreen();
  });

  it('follows the deletion of its contact and the Undo', async () => {
    const runtime = createRuntimeWithContact();
    updateTransplant(runtime, { coordinatorId: 'alex' });
    await renderApp({ runtime, link });
    await pressControl(/^Alex Rivera/);
    await pressControl('Delete contact');
    expect(screen.getByText('Add your coordinator')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: 'Call Alex Rivera' })).toBeOnTheScreen();
  });
});

describe('Tell your coordinator', () => {
  async function openForm(kind: string) {
    const runtime = await renderApp({ link });
    await pressControl('Add an update');
    await pressControl(kind, 'radio');
    return runtime;
  }

  function renderWithInfection() {
    const runtime = createTestRuntime();
    runtime.records.save('transplantEvent', { id: 'event', kind: 'infection', date: '2027-01-08' });
    return renderApp({ runtime, link });
  }

  it('shows the sample due 14 days after a transfusion', async () => {
    await openForm('Transfusion');
    await pressControl('Save');
    await pressControl('Keep them private');
    expect(screen.getByText('Send on or after Jan 26')).toBeOnTheScreen();
  });

  it('rejects a transfusion with a future date', async () => {
    await openForm('Transfusion');
    await pickDateTime('Date', '2027-01-13T12:00');
    await pressControl('Save');
    expect(screen.getByText('Date can’t be in the future.')).toBeOnTheScreen();
  });

  it('saves planned travel with the date it was reported', async () => {
    await openForm('Travel');
    await pickDateTime('Date', '2027-02-01T12:00');
    await pressControl('I’ve told my coordinator', 'switch');
    await pickDateTime('Date told', '2027-01-11T12:00');
    await pressControl('Save');
    expect(screen.getByText('Feb 1, told Jan 11')).toBeOnTheScreen();
  });

  it('marks an event as reported with one press', async () => {
    await renderWithInfection();
    await pressControl(/^Mark told/);
    expect(screen.getByText('Jan 8, told Jan 12')).toBeOnTheScreen();
  });

  it('makes the event unreported again on Undo', async () => {
    await renderWithInfection();
    await pressControl(/^Mark told/);
    await pressControl('Undo');
    expect(screen.getByText('Still to tell')).toBeOnTheScreen();
  });

  it('restores a deleted event on Undo', async () => {
    await renderWithInfection();
    await deleteRow(/^Infection/);
    expect(screen.getByText('Nothing to tell yet')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByText('Infection')).toBeOnTheScreen();
  });
});
