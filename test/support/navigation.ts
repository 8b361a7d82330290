import { act, fireEvent, screen } from '@testing-library/react-native';

import type { RouteName, RouteParams } from '../../src/contexts/navigator';
import * as navigationModule from '../../src/navigation/createNavigation';
import type { TestRuntime } from './createTestRuntime';
import { advanceTimers, renderApp } from './renderApp';

/** A route with its parameters, and the names of the controls to press once it is open. */
export type Visit = {
  [Name in RouteName]: { route: Name; params?: RouteParams[Name]; steps?: (string | RegExp)[] };
}[RouteName];

/** Calls through. It exposes the navigator of the rendered `App`, because most routes have no path. */
const createNavigationSpy = jest.spyOn(navigationModule, 'createNavigation');

afterEach(() => createNavigationSpy.mockClear());

function getNavigation(): ReturnType<typeof navigationModule.createNavigation> {
  return createNavigationSpy.mock.results.at(-1)!.value;
}

export function getCurrentRouteName() {
  return getNavigation().container.getCurrentRoute()?.name;
}

/** Returns the last control named `name`, of any role. An empty state repeats its header's add button. */
export function getControl(name: string | RegExp) {
  return screen.getAllByLabelText(name).at(-1)!;
}

export async function renderVisit(runtime: TestRuntime, { route, params, steps = [] }: Visit) {
  await renderApp({ runtime });
  act(() => getNavigation().navigator.open<RouteName>(route, params));
  await advanceTimers();
  for (const name of steps) {
    fireEvent.press(getControl(name));
    await advanceTimers();
  }
  return runtime;
}
