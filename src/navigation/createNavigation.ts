import {
  CommonActions,
  createNavigationContainerRef,
  getActionFromState,
  StackActions,
  type NavigationContainerRefWithCurrent,
  type ParamListBase,
} from '@react-navigation/native';

import type { Navigator } from '../contexts/navigator';
import { LINKING_CONFIG, parseLinkPath } from './linking';
import { getTabRouteName, isTabName } from './route';
import { OVERLAY_ROUTES } from './routeLists';

interface Navigation {
  /** The `ref` of the `NavigationContainer` that `navigator` controls. */
  container: NavigationContainerRefWithCurrent<ParamListBase>;
  navigator: Navigator;
}

export function createNavigation(): Navigation {
  const container = createNavigationContainerRef<ParamListBase>();

  function countOverlays(): number {
    return (container.getRootState()?.routes.length ?? 1) - 1;
  }

  /** Returns false when a form with edits stays open to ask before it discards them. */
  function closeOverlays(): boolean {
    if (countOverlays() > 0) container.dispatch(StackActions.popToTop());
    return countOverlays() === 0;
  }

  function openRoute(name: string, ...[params]: unknown[]): void {
    const isOverlay = OVERLAY_ROUTES.some((route) => route.name === name);
    if (!isOverlay && !closeOverlays()) return;
    container.dispatch(
      isTabName(name)
        ? CommonActions.navigate(getTabRouteName(name), { screen: name, params, pop: true })
        : CommonActions.navigate(name, params as object | undefined),
    );
  }

  function openLink(path: string): void {
    const state = parseLinkPath(path);
    const action = state && getActionFromState(state, LINKING_CONFIG);
    if (!action) openRoute('Home');
    else if (closeOverlays()) container.dispatch(action);
  }

  return { container, navigator: { open: openRoute, openLink, goBack: () => container.goBack() } };
}
