import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { App } from '../../src/App';
import type { DateTimePickerProps } from '../../src/ports/DateTimePicker';
import { announceTime } from '../../src/services/clock.service';
import { requestLink } from '../../src/services/link.service';
import { registerHandlers } from '../../src/services/registerHandlers';
import { createTestRuntime, type TestRuntime, type TestRuntimeOptions } from './createTestRuntime';

type Name = string | RegExp;

function TextDateTimePicker({ label, onChange, onClose }: DateTimePickerProps) {
  function handleChangeText(text: string) {
    onChange(new Date(text));
    onClose();
  }
  return <TextInput aria-label={`${label} picker`} onChangeText={handleChangeText} />;
}

/** Advances the fake timers and flushes promises. The default covers the reconcilers' delay. */
export async function advanceTimers(durationMs = 300) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

interface RenderAppOptions extends TestRuntimeOptions {
  /** A runtime that the test has already filled. */
  runtime?: TestRuntime;
  /** A deep link path to open. */
  link?: string;
}

/** Renders the real `App` on fakes and returns its runtime. */
export async function renderApp({ link, runtime: existingRuntime, ...options }: RenderAppOptions = {}) {
  const runtime = existingRuntime ?? createTestRuntime(options);
  runtime.ports.DateTimePicker = TextDateTimePicker;
  registerHandlers(runtime.ports);
  if (link) requestLink(runtime, link);
  render(<App ports={runtime.ports} />);
  await advanceTimers();
  await advanceTimers();
  return runtime;
}

/** Presses the control with `name`. An empty state repeats its header's add button, so the first match is used. */
export async function pressControl(name: Name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]!);
  await advanceTimers();
}

export async function typeText(label: Name, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);
  await advanceTimers(0);
}

/** Opens the date or time field `label` and picks `localDateTime`, such as `2027-01-11T09:30`. */
export async function pickDateTime(label: string, localDateTime: string) {
  await pressControl(new RegExp(`^${label}, `));
  await typeText(`${label} picker`, localDateTime);
}

/** Deletes a row through its screen reader action. */
export async function deleteRow(name: Name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTimers();
}

export async function moveClock(runtime: TestRuntime, now: string) {
  runtime.ports.clock.setNow(now);
  act(() => announceTime(runtime));
  await advanceTimers();
}
