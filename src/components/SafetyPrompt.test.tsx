import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createTestRuntime, type TestRuntime } from '../../test/support/createTestRuntime';
import { pressControl } from '../../test/support/renderApp';
import { NavigatorContext } from '../contexts/navigator';
import { RuntimeContext } from '../contexts/runtime';
import { i18n } from '../i18n';
import { SafetyPrompt } from './SafetyPrompt';

function createRuntimeWithNurse(entitlement?: 'lapsed') {
  const runtime = createTestRuntime({ entitlement });
  runtime.records.save('careContact', {
    id: 'nurse',
    role: 'dialysisNurse',
    name: 'Dana',
    phone: '555-0134',
  });
  return runtime;
}

function renderPrompt(runtime: TestRuntime, level: 'careTeam' | 'emergency') {
  render(
    <RuntimeContext value={runtime}>
      <NavigatorContext value={{ open: jest.fn(), openLink: jest.fn(), goBack: jest.fn() }}>
        <I18nextProvider i18n={i18n}>
          <SafetyPrompt level={level} reason="You entered cloudy fluid." />
        </I18nextProvider>
      </NavigatorContext>
    </RuntimeContext>,
  );
}

describe('SafetyPrompt', () => {
  it.each([undefined, 'lapsed'] as const)(
    'calls the saved number when entitlement is %s',
    async (entitlement) => {
      const runtime = createRuntimeWithNurse(entitlement);
      renderPrompt(runtime, 'careTeam');
      await pressControl('Call Dana');
      expect(runtime.ports.linkOpener.openedUrls).toEqual(['tel:5550134']);
    },
  );

  it('has no button when no number is saved', () => {
    renderPrompt(createTestRuntime(), 'careTeam');
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('does not offer the care team number in an emergency', () => {
    renderPrompt(createRuntimeWithNurse(), 'emergency');
    expect(screen.queryByRole('button')).toBeNull();
  });
});
