import { screen } from '@testing-library/react-native';

import { findProfile, updateProfile } from '../../src/services/profile.service';
import {
  areRemindersStopped,
  getListing,
  getListingStatus,
  saveListingChange,
} from '../../src/services/transplant/listing.service';
import { createTestRuntime } from '../support/createTestRuntime';
import { deleteRow, pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';

async function selectNewStatus(name: string) {
  await pressControl('Change status');
  await pressControl(name, 'radio');
}

async function saveNewStatus(name: string) {
  await selectNewStatus(name);
  await pressControl('Save');
}

function renderListing(link = '/transplant/listing') {
  const runtime = createTestRuntime();
  saveListingChange(runtime, {
    status: 'active',
    statusChangedAt: '2025-03-04',
    waitingTimeStart: { basis: 'dialysisStart', date: '2024-06-03' },
  });
  return renderApp({ runtime, link });
}

describe('Home card', () => {
  it('is absent while the status is Not started', async () => {
    await renderApp();
    expect(screen.queryByRole('button', { name: /^Transplant, / })).toBeNull();
  });

  it.each(['pd-manual', 'home-hd'] as const)(
    'leads to the call screen in two taps for %s',
    async (scenario) => {
      await renderApp({ scenario });
      await pressControl(/^Transplant, /);
      await pressControl(/^When the call comes/);
      expect(screen.getByText('They may ask')).toBeOnTheScreen();
    },
  );
});

describe('overview', () => {
  it('starts an evaluation from Not started', async () => {
    await renderApp({ link: '/transplant' });
    await pressControl('Start my evaluation');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'In evaluation, since Jan 12, 2027' })).toBeOnTheScreen();
  });

  it('asks a newly listed patient for a waiting-time date and names it', async () => {
    await renderApp({ link: '/transplant' });
    await pressControl('I’m already on the list');
    await pressControl('Save');
    await pickDateTime('Start date', '2024-06-03T12:00');
    await pressControl('Save');
    expect(
      screen.getByLabelText('2 years 7 months. Waiting time, from dialysis start on Jun 3, 2024'),
    ).toBeOnTheScreen();
  });

  it('suggests the listing date to a patient who is not on dialysis', async () => {
    const runtime = createTestRuntime();
    updateProfile(runtime, { modality: 'none' });
    await renderApp({ runtime, link: '/transplant' });
    await pressControl('I’m already on the list');
    await pressControl('Save');
    expect(screen.getByRole('radio', { name: /^Listing date/ })).toBeChecked();
  });

  it('does not claim that nothing is due while nothing is tracked', async () => {
    await renderListing('/transplant');
    expect(screen.queryByText('Nothing is due')).toBeNull();
  });

  it('leads to the sample reminder before one is set', async () => {
    await renderListing('/transplant');
    await pressControl('Antibody sample, No reminder set');
    expect(screen.getByRole('button', { name: 'Set a reminder' })).toBeOnTheScreen();
  });

  it('offers reminder details only after the waiting-time date when the first listing is a hold', async () => {
    await renderApp({ link: '/transplant/listing' });
    await saveNewStatus('On hold');
    expect(screen.queryByText('Keep them private')).toBeNull();
    await pressControl('Listing date', 'radio');
    await pressControl('Save');
    expect(screen.getByText('Keep them private')).toBeOnTheScreen();
  });

  it('lifts a hold from its follow-up', async () => {
    const runtime = await renderApp({ scenario: 'home-hd', link: '/transplant' });
    await pressControl(/^Follow up on the hold/);
    await pressControl('The hold was lifted');
    await pressControl('Save');
    expect(getListingStatus(runtime)).toBe('active');
  });

  it('postpones a hold follow-up by two weeks', async () => {
    const runtime = await renderApp({ scenario: 'home-hd', link: '/transplant' });
    await pressControl(/^Follow up on the hold/);
    await pressControl('Remind me in 2 weeks');
    expect(getListing(runtime).currentChange?.hold?.followUpOn).toBe('2027-01-26');
  });
});

describe('listing status', () => {
  it('saves a hold with its reason, lift condition and follow-up', async () => {
    const runtime = await renderListing();
    await selectNewStatus('On hold');
    await typeText('Reason for the hold', 'Foot infection');
    await typeText('What would lift it', 'Finish antibiotics');
    await pressControl('Save');
    expect(getListing(runtime).currentChange?.hold).toEqual({
      reason: 'Foot infection',
      liftCondition: 'Finish antibiotics',
      followUpOn: '2027-02-12',
    });
  });

  it('rejects a follow-up that precedes the hold', async () => {
    await renderListing();
    await selectNewStatus('On hold');
    await pickDateTime('Follow-up reminder', '2027-01-01T12:00');
    await pressControl('Save');
    expect(screen.getByText('Follow-up reminder can’t be before the hold began.')).toBeOnTheScreen();
  });

  it('rejects a future date', async () => {
    await renderListing();
    await selectNewStatus('Removed');
    await pickDateTime('Date it changed', '2027-01-13T12:00');
    await pressControl('Save');
    expect(screen.getByText('Date it changed can’t be in the future.')).toBeOnTheScreen();
  });

  it('warns that a backdated change does not become current', async () => {
    await renderListing();
    await selectNewStatus('In evaluation');
    await pickDateTime('Date it changed', '2024-08-20T12:00');
    expect(screen.getByText(/your current status stays “Active on the list”/)).toBeOnTheScreen();
  });

  it('asks for a review on Transplanted and leaves the fluid limit unchanged', async () => {
    const runtime = await renderListing();
    await saveNewStatus('Transplanted');
    expect(screen.getByRole('button', { name: 'Fluid limit, Now 1,500 mL a day' })).toBeOnTheScreen();
    expect(findProfile(runtime)?.fluidLimitMl).toBe(1500);
  });

  it.each(['Transplanted', 'Removed'])('offers to stop the reminders on %s', async (name) => {
    const runtime = await renderListing();
    await saveNewStatus(name);
    await pressControl('Stop sample and expiry reminders', 'switch');
    expect(areRemindersStopped(runtime)).toBe(true);
  });

  it('asks for a new waiting-time date on relisting', async () => {
    const runtime = await renderListing();
    await saveNewStatus('Removed');
    await pressControl('Done');
    await saveNewStatus('Active on the list');
    await pressControl('Listing date', 'radio');
    await pressControl('Save');
    expect(getListing(runtime).waitingTime).toMatchObject({ basis: 'listingDate', date: '2027-01-12' });
  });

  it('clears the prefilled listing date when another basis is chosen', async () => {
    await renderListing();
    await pressControl(/Counted from/);
    await pressControl('Listing date', 'radio');
    await pressControl('A date the center confirmed', 'radio');
    await pressControl('Save');
    expect(screen.getByText('Start date is needed.')).toBeOnTheScreen();
  });

  it('keeps the waiting-time date when a change is corrected', async () => {
    const runtime = await renderListing();
    await pressControl(/^Active on the list, Mar 4, 2025/);
    await pickDateTime('Date it changed', '2025-04-01T12:00');
    await pressControl('Save');
    expect(getListing(runtime)).toMatchObject({
      currentChange: { statusChangedAt: '2025-04-01' },
      waitingTime: { date: '2024-06-03' },
    });
  });

  it('restores a deleted change on Undo', async () => {
    const runtime = await renderListing();
    await deleteRow(/^Active on the list, Mar 4, 2025/);
    expect(getListingStatus(runtime)).toBe('notStarted');
    await pressControl('Undo');
    expect(getListingStatus(runtime)).toBe('active');
  });

  it('keeps the blood type and allergies on the profile', async () => {
    const runtime = await renderListing();
    await pressControl(/^Blood type and allergies/);
    await pressControl('AB negative', 'radio');
    await typeText('Allergies', 'Latex');
    await pressControl('Save');
    expect(findProfile(runtime)).toMatchObject({ bloodType: 'AB-', allergies: 'Latex' });
  });
});

describe('When the call comes', () => {
  it('calls the center while lapsed', async () => {
    const runtime = await renderApp({
      scenario: 'pd-manual',
      entitlement: 'lapsed',
      link: '/transplant/call',
    });
    await pressControl('Call Lakeside Transplant Center');
    expect(runtime.ports.linkOpener.openedUrls).toEqual(['tel:2025550199']);
  });

  it('offers Call once a number is added', async () => {
    await renderApp({ link: '/transplant/call' });
    await pressControl('Add number');
    await typeText('On-call number', '(202) 555-0199');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Call Transplant center' })).toBeOnTheScreen();
  });

  it.each(['O positive', 'Penicillin', '42%'])('shows "%s" from the records', async (fact) => {
    await renderApp({ scenario: 'pd-manual', link: '/transplant/call' });
    expect(screen.getByText(fact)).toBeOnTheScreen();
  });
});
