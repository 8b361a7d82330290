import { pressControl, typeText } from '../support/preview';
import type { ScreenState } from '../support/screenStates';
import { answerSetup } from '../support/setup';

export const states: ScreenState[] = [
  { name: 'setup-welcome' },
  {
    name: 'setup-name-invalid',
    prepare: async (page) => {
      await answerSetup(page, 'name');
      await pressControl(page, 'Continue');
    },
  },
  {
    name: 'setup-modality',
    prepare: async (page) => {
      await answerSetup(page, 'modality');
      await pressControl(page, 'Manual exchanges', 'radio');
    },
  },
  {
    name: 'setup-units',
    prepare: async (page) => {
      await answerSetup(page, 'units');
      await pressControl(page, 'Imperial', 'radio');
    },
  },
  {
    name: 'setup-fluid-limit',
    prepare: async (page) => {
      await answerSetup(page, 'fluidLimit');
      await typeText(page, 'Daily limit', '1500');
    },
  },
  { name: 'setup-sync', prepare: (page) => answerSetup(page, 'sync') },
  { name: 'setup-disclaimer', prepare: (page) => answerSetup(page, 'disclaimer') },
];
