import type { ComponentType } from 'react';

export const TAB_NAMES = ['Home', 'Dialysis', 'Vitals', 'Labs', 'Meds', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];

/** A screen receives its route parameters as props. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each route has its own props
type ScreenComponent = ComponentType<any>;

/** Opens inside the current tab, with the tab bar visible. A page named after a tab is that tab's first screen. */
interface PageRoute {
  component: ScreenComponent;
  /** The tab that a deep link to `path` selects. */
  tab: TabName;
  path?: string;
}

/** Covers the tabs. A `sheet` renders `SheetLayout` or `FormSheetLayout`, and a `modal` fills the window. */
interface OverlayRoute {
  component: ScreenComponent;
  presentation: 'sheet' | 'modal';
  path?: string;
  /** Also available before setup is complete. */
  isInSetup?: boolean;
}

export type Route = PageRoute | OverlayRoute;
export type RouteTable = Record<string, Route>;

export function isTabName(name: string): name is TabName {
  return TAB_NAMES.some((tabName) => tabName === name);
}

/** The name of the tab navigator's route that holds the stack of `tab`. */
export function getTabRouteName(tab: TabName): string {
  return `${tab}Tab`;
}
