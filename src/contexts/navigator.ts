import { createContext, use } from 'react';

/** The props of each screen by route name. `navigation/routes/index.ts` supplies the members. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled by declaration merging
export interface RouteParams {}

export type RouteName = keyof RouteParams;

type ParamsArgument<Name extends RouteName> =
  Record<string, never> extends RouteParams[Name]
    ? [params?: RouteParams[Name]]
    : [params: RouteParams[Name]];

export interface Navigator {
  /** Opens a tab, a page in the current tab, or a sheet. Opening a tab or a page closes any open sheet. */
  open<Name extends RouteName>(name: Name, ...params: ParamsArgument<Name>): void;
  /** Opens a deep link path such as `/transplant/pra`. An unknown path opens Home. */
  openLink(path: string): void;
  goBack(): void;
}

export const NavigatorContext = createContext<Navigator | undefined>(undefined);

export function useNavigator(): Navigator {
  const navigator = use(NavigatorContext);
  if (!navigator) throw new Error('useNavigator requires a NavigatorContext provider');
  return navigator;
}
