import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';

import { getTabRouteName, TAB_NAMES } from './route';
import { OVERLAY_ROUTES, PAGE_ROUTES } from './routeLists';

type RootParams = { Tabs: NavigatorScreenParams<ParamListBase> };
type LinkingConfig = NonNullable<LinkingOptions<RootParams>['config']>;

function mapPaths(routes: readonly { name: string; path?: string }[]): Record<string, string> {
  return Object.fromEntries(routes.flatMap(({ name, path }) => (path === undefined ? [] : [[name, path]])));
}

const tabScreens = TAB_NAMES.map((tab) => [
  getTabRouteName(tab),
  { initialRouteName: tab, screens: mapPaths(PAGE_ROUTES.filter((route) => route.tab === tab)) },
]);

export const LINKING_CONFIG: LinkingConfig = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: Object.fromEntries(tabScreens) }, ...mapPaths(OVERLAY_ROUTES) },
};

/** Ignores the query string, so that a link sets only the parameters that its route's path declares. */
export function parseLinkPath(path: string): ReturnType<typeof getStateFromPath> {
  try {
    return getStateFromPath(path.replace(/[?#].*/, ''), LINKING_CONFIG);
  } catch {
    return undefined; // Malformed percent-encoding.
  }
}

export const LINKING: LinkingOptions<ParamListBase> = {
  prefixes: ['renday://'],
  config: LINKING_CONFIG as LinkingOptions<ParamListBase>['config'],
  getStateFromPath: parseLinkPath,
};
