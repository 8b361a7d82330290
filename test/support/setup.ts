import { pressControl, renderApp, typeText } from './renderApp';

interface SetupInput {
  modality?: string;
  units?: 'Metric' | 'Imperial';
  limit?: string;
}

/** Each function answers one step and continues to the next. */
const STEP_ANSWERS = {
  welcome: () => pressControl('Get started'),
  name: async () => {
    await typeText('Name', 'Sam Carter');
    await pressControl('Continue');
  },
  modality: async ({ modality = 'Manual exchanges' }: SetupInput) => {
    await pressControl(modality, 'radio');
    await pressControl('Continue');
  },
  units: async ({ units = 'Metric' }: SetupInput) => {
    await pressControl(units, 'radio');
    await pressControl('Continue');
  },
  fluidLimit: async ({ limit = '1500' }: SetupInput) => {
    await typeText('Daily limit', limit);
    await pressControl('Continue');
  },
  sync: () => pressControl('Continue'),
  disclaimer: acceptDisclaimer,
};

export async function acceptDisclaimer() {
  await pressControl('I understand and accept', 'checkbox');
  await pressControl('Finish setup');
}

/** Renders a fresh install and answers the steps before `stopStep`, or every step. */
export async function runSetup({
  stopStep,
  ...input
}: SetupInput & { stopStep?: keyof typeof STEP_ANSWERS } = {}) {
  const runtime = await renderApp({ scenario: 'fresh-install' });
  for (const [step, answerStep] of Object.entries(STEP_ANSWERS)) {
    if (step === stopStep) break;
    await answerStep(input);
  }
  return runtime;
}
