import { screen } from '@testing-library/react-native';

import { createTestRuntime, type TestRuntimeOptions } from '../support/createTestRuntime';
import { deleteRow, pressControl, renderApp, typeText } from '../support/renderApp';

const NURSE = {
  id: 'nurse',
  role: 'dialysisNurse',
  name: 'Dana Okafor',
  phone: '(202) 555-0134 ext. 12',
  email: 'dana@example.org',
  address: '88 Mill St',
} as const;

function renderWithNurse(link: string, options?: TestRuntimeOptions) {
  const runtime = createTestRuntime(options);
  runtime.records.save('careContact', NURSE);
  return renderApp({ runtime, link });
}

const renderNursePage = (options?: TestRuntimeOptions) =>
  renderWithNurse('/care-team/contact/nurse', options);

describe('care team list', () => {
  it('lists a new contact under its role', async () => {
    await renderApp({ link: '/care-team' });
    await pressControl('Add contact');
    await typeText('Name', 'Mei Tanaka');
    await pressControl('Dietitian', 'radio');
    await pressControl('Save');
    expect(screen.getByRole('heading', { name: 'Dietitian' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Mei Tanaka/ })).toBeOnTheScreen();
  });

  it('restores a deleted contact on Undo', async () => {
    await renderWithNurse('/care-team');
    await deleteRow(/^Dana Okafor/);
    expect(screen.getByText('Your team, one tap away')).toBeOnTheScreen();
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: /^Dana Okafor/ })).toBeOnTheScreen();
  });

  it('calls from the row while lapsed', async () => {
    const runtime = await renderWithNurse('/care-team', { entitlement: 'lapsed' });
    await pressControl('Call Dana Okafor');
    expect(runtime.ports.linkOpener.openedUrls).toEqual(['tel:2025550134,12']);
  });
});

describe('contact page', () => {
  it.each([
    ['Call', 'tel:2025550134,12'],
    ['E-mail', 'mailto:dana@example.org'],
    ['Directions', 'geo:0,0?q=88%20Mill%20St'],
  ])('opens the URL for %s', async (buttonName, expectedUrl) => {
    const runtime = await renderNursePage();
    await pressControl(buttonName);
    expect(runtime.ports.linkOpener.openedUrls).toEqual([expectedUrl]);
  });

  it('copies the number as typed when the dialer does not open', async () => {
    const runtime = await renderNursePage();
    runtime.ports.linkOpener.hasHandler = false;
    await pressControl('Call');
    await pressControl('Copy number');
    expect(runtime.ports.linkOpener.clipboardText).toBe(NURSE.phone);
  });

  it('returns to the list after Delete', async () => {
    await renderWithNurse('/care-team');
    await pressControl(/^Dana Okafor/);
    await pressControl('Delete contact');
    expect(screen.getByText('Your team, one tap away')).toBeOnTheScreen();
  });

  it('explains a link to a missing contact', async () => {
    await renderApp({ link: '/care-team/contact/unknown' });
    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('contact form', () => {
  it.each([
    ['E-mail', 'dana@example', /^Enter an e-mail address/],
    ['Phone', 'front desk', /^Enter one phone number/],
  ])('shows an error and keeps the text of a malformed %s', async (label, text, expectedMessage) => {
    const runtime = await renderNursePage();
    await pressControl('Edit contact');
    await typeText(label, text);
    await pressControl('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
    expect(runtime.records.get('careContact', 'nurse')).toMatchObject(NURSE);
  });

  it('requires a name and a role', async () => {
    await renderApp({ link: '/care-team/new' });
    await pressControl('Save');
    expect(screen.getByText('Name is needed.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a role.')).toBeOnTheScreen();
  });

  it('removes the Call button when the phone is cleared', async () => {
    await renderNursePage();
    await pressControl('Edit contact');
    await typeText('Phone', '');
    await pressControl('Save');
    expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  });
});

describe('safety prompt in a form', () => {
  it('keeps the typed values after a failed call', async () => {
    const runtime = await renderWithNurse('/dialysis/new');
    runtime.ports.linkOpener.hasHandler = false;
    await typeText('Drain volume', '2210');
    await pressControl('Cloudy', 'radio');
    await pressControl('Call Dana Okafor');
    expect(screen.getByText(NURSE.phone)).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.getByDisplayValue('2210')).toBeOnTheScreen();
  });
});
