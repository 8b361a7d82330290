import type { Page } from '@playwright/test';

import { pressControl, typeText } from './preview';

/** Each function answers one step and continues to the next. */
const STEP_ANSWERS = {
  welcome: (page: Page) => pressControl(page, 'Get started'),
  name: async (page: Page) => {
    await typeText(page, 'Name', 'Sam Carter');
    await pressControl(page, 'Continue');
  },
  modality: async (page: Page, modality: string) => {
    await pressControl(page, modality, 'radio');
    await pressControl(page, 'Continue');
  },
  units: async (page: Page) => {
    await pressControl(page, 'Metric', 'radio');
    await pressControl(page, 'Continue');
  },
  fluidLimit: async (page: Page) => {
    await typeText(page, 'Daily limit', '1500');
    await pressControl(page, 'Continue');
  },
  sync: (page: Page) => pressControl(page, 'Continue'),
  disclaimer: async (page: Page) => {
    await pressControl(page, 'I understand and accept', 'checkbox');
    await pressControl(page, 'Finish setup');
  },
};

interface SetupOptions {
  modality?: string;
  stopStep?: keyof typeof STEP_ANSWERS;
}

/** Answers the steps before `stopStep`, or every step, with a limit of 1,500 mL. */
export async function answerSetup(
  page: Page,
  { modality = 'Manual exchanges', stopStep }: SetupOptions = {},
) {
  for (const [step, answerStep] of Object.entries(STEP_ANSWERS)) {
    if (step === stopStep) return;
    await answerStep(page, modality);
  }
}
