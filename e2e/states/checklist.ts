import { pressControl, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';

const path = '/transplant/checklist';
const listed = { path, scenario: 'pd-manual' } as const;
const empty = { path, scenario: 'new-patient' } as const;

export const states: ScreenState[] = [
  { name: 'checklist', ...listed },
  { name: 'checklist-empty', ...empty },
  { name: 'checklist-lapsed', ...listed, entitlement: 'lapsed' },
  { name: 'checklist-to-do', ...listed, prepare: (page) => pressControl(page, 'To do', 'radio') },
  { name: 'checklist-in-evaluation', path, scenario: 'pd-cycler' },
  {
    name: 'checklist-one-item',
    ...empty,
    prepare: async (page) => {
      await pressControl(page, 'Add my own');
      await typeText(page, 'Name', 'Letter from the lung specialist about last winter’s scan');
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'checklist-reorder',
    ...listed,
    prepare: async (page) => {
      await pressControl(page, 'To do', 'radio');
      await pressControl(page, 'Reorder items');
    },
  },
  { name: 'checklist-item-expired', ...listed, path: `${path}/stressTest` },
  { name: 'checklist-item-due-soon', ...listed, path: `${path}/echocardiogram` },
  { name: 'checklist-item-booked', ...listed, path: `${path}/dental` },
  { name: 'checklist-item-not-needed', ...listed, path: `${path}/mammogram` },
  {
    name: 'checklist-sheet-invalid',
    ...empty,
    prepare: async (page) => {
      await pressControl(page, 'Add my own');
      await typeText(page, 'Good for', '200');
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'checklist-sheet-renew',
    ...listed,
    path: `${path}/echocardiogram`,
    prepare: (page) => pressControl(page, 'Renew'),
  },
  {
    name: 'checklist-sheet-booking',
    ...listed,
    path: `${path}/dental`,
    prepare: (page) => pressControl(page, /^Booked for, /),
  },
  {
    name: 'checklist-bag',
    ...listed,
    path: '/transplant/call',
    prepare: (page) => page.getByRole('button', { name: 'Add to the bag' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'checklist-bag-sheet',
    ...listed,
    path: '/transplant/call',
    prepare: (page) => pressControl(page, 'Phone charger'),
  },
];
