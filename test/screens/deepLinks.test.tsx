import { screen } from '@testing-library/react-native';

import { OVERLAY_ROUTES, PAGE_ROUTES } from '../../src/navigation/routeLists';
import { createPopulatedRuntime } from '../support/createPopulatedRuntime';
import { getCurrentRouteName } from '../support/navigation';
import { renderApp } from '../support/renderApp';
import { readStoredRecords } from '../support/storedRecords';

const MISSING_RECORD_TITLE = 'This is no longer here';

const LINKED_ROUTES = [...PAGE_ROUTES, ...OVERLAY_ROUTES].flatMap(({ name, path }) =>
  path === undefined ? [] : [{ name, path: `/${path}` }],
);
const STATIC_ROUTES = LINKED_ROUTES.filter(({ path }) => !path.includes(':'));

const RECORD_LINKS = [
  { name: 'Appointment', prefix: '/appointments/detail', collection: 'appointment', id: 'visit' },
  { name: 'CareContact', prefix: '/care-team/contact', collection: 'careContact', id: 'nurse' },
  { name: 'ChecklistItem', prefix: '/transplant/checklist', collection: 'checklistItem', id: 'ecg' },
  { name: 'LabDetail', prefix: '/labs/test', collection: 'labTest', id: 'zinc' },
  { name: 'Medication', prefix: '/meds/medication', collection: 'medication', id: 'amlodipine' },
] as const;

/** Starts the app from `link`, and fails if that changes a record. */
async function launchWithoutWriting(link: string, runtime = createPopulatedRuntime()) {
  const recordsBefore = readStoredRecords(runtime);
  await renderApp({ runtime, link });
  expect(readStoredRecords(runtime)).toEqual(recordsBefore);
}

it('keeps the documented paths', () => {
  expect(Object.fromEntries(STATIC_ROUTES.map(({ name, path }) => [path, name]))).toMatchObject({
    '/fluid': 'FluidLog',
    '/dialysis': 'Dialysis',
    '/vitals': 'Vitals',
    '/labs': 'Labs',
    '/meds': 'Meds',
    '/transplant': 'Transplant',
    '/transplant/pra': 'PraHistory',
    '/appointments': 'Appointments',
    '/care-team': 'CareTeam',
    '/reports': 'Reports',
    '/settings': 'Settings',
  });
});

it.each(STATIC_ROUTES)('opens $name from $path and ignores the query string', async ({ name, path }) => {
  await launchWithoutWriting(`${path}?ml=250&entryId=unknown&sessionId=unknown&medId=unknown`);
  expect(getCurrentRouteName()).toBe(name);
  expect(screen.queryByText(MISSING_RECORD_TITLE)).toBeNull();
});

it('has cases for every path that takes a parameter', () => {
  const names = LINKED_ROUTES.filter(({ path }) => path.includes(':')).map(({ name }) => name);
  expect(new Set(names)).toEqual(new Set([...RECORD_LINKS.map(({ name }) => name), 'DoseDay']));
});

describe.each(RECORD_LINKS)('$prefix', ({ name, prefix, collection, id }) => {
  it('opens the record', async () => {
    await launchWithoutWriting(`${prefix}/${id}`);
    expect(getCurrentRouteName()).toBe(name);
    expect(screen.queryByText(MISSING_RECORD_TITLE)).toBeNull();
  });

  it('says that a deleted record is missing', async () => {
    const runtime = createPopulatedRuntime();
    runtime.records.delete(collection, id);
    await launchWithoutWriting(`${prefix}/${id}`, runtime);
    expect(screen.getByText(MISSING_RECORD_TITLE)).toBeOnTheScreen();
  });

  it.each(['unknown', 'constructor', '..%2F%F0%9F%98%80%20'])(
    'says that the id %s is missing',
    async (text) => {
      await launchWithoutWriting(`${prefix}/${text}`);
      expect(screen.getByText(MISSING_RECORD_TITLE)).toBeOnTheScreen();
    },
  );
});

it.each([
  ['2027-01-11', 'Yesterday'],
  ['2026-02-30', 'Today'],
  ['2099-01-01', 'Today'],
  ['unknown', 'Today'],
])('opens /meds/day/%s on %s', async (date, title) => {
  await launchWithoutWriting(`/meds/day/${date}`);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

it.each([
  '/unknown',
  '/fluid/new/250',
  '/meds/medication',
  '/meds/medication/%E0%A4%A',
  '/constructor',
  '//',
])('opens Home from the malformed link %s', async (link) => {
  await launchWithoutWriting(link);
  expect(getCurrentRouteName()).toBe('Home');
});
