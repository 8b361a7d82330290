import type { Page } from '@playwright/test';

import { pressControl, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const DETAIL = { path: '/labs/test/phosphate', scenario: 'pd-manual' } as const;
const DRAW = { path: '/labs/new', scenario: 'clinic-hd' } as const;

async function searchCatalog(page: Page, query: string) {
  await pressControl(page, 'Add another test');
  await typeText(page, 'Search tests', query);
}

export const states: ScreenState[] = [
  { name: 'labs-list', path: '/labs', scenario: 'pd-manual' },
  { name: 'labs-empty', path: '/labs', scenario: 'new-patient' },
  { name: 'labs-lapsed', path: '/labs', scenario: 'pd-manual', entitlement: 'lapsed' },
  { name: 'labs-detail', ...DETAIL },
  {
    name: 'labs-detail-five-years',
    ...DETAIL,
    scenario: 'five-years',
    prepare: (page) => pressControl(page, 'All results', 'radio'),
  },
  {
    name: 'labs-detail-urgent',
    path: '/labs/test/potassium',
    scenario: 'new-patient',
    prepare: async (page) => {
      await pressControl(page, 'Add result');
      await typeText(page, 'Potassium', '6.3');
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'labs-detail-custom',
    ...DRAW,
    scenario: 'new-patient',
    prepare: async (page) => {
      await searchCatalog(page, 'Uric acid');
      await pressControl(page, 'Create your own test');
      await typeText(page, 'Unit', 'mg/dL');
      await pressControl(page, 'Add test');
      await typeText(page, 'Uric acid', '6.2');
      await pressControl(page, 'Save');
      await pressControl(page, 'Labs', 'tab');
      await pressControl(page, /^Uric acid/);
    },
  },
  { name: 'labs-info', ...DETAIL, prepare: (page) => pressControl(page, /^Learn about this test/) },
  {
    name: 'labs-range',
    ...DETAIL,
    prepare: async (page) => {
      await pressControl(page, /^Unit and range/);
      await pressControl(page, 'My own range', 'radio');
    },
  },
  { name: 'labs-draw', ...DRAW },
  {
    name: 'labs-draw-invalid',
    ...DRAW,
    prepare: async (page) => {
      await typeText(page, 'Potassium', '58');
      await pressControl(page, 'Options for Potassium');
      await pressControl(page, 'Save');
    },
  },
  { name: 'labs-draw-catalog', ...DRAW, prepare: (page) => searchCatalog(page, '') },
  {
    name: 'labs-draw-custom',
    ...DRAW,
    prepare: async (page) => {
      await searchCatalog(page, 'Uric acid');
      await pressControl(page, 'Create your own test');
    },
  },
  { name: 'labs-result-form', ...DETAIL, prepare: (page) => pressControl(page, /^Jan 5, 2027/) },
  {
    name: 'labs-search-no-match',
    path: '/labs',
    scenario: 'pd-manual',
    prepare: (page) => typeText(page, 'Search tests', 'zinc'),
  },
];
