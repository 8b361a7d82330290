import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Route } from './route';
import { ROUTES } from './routes';

type ScreenProps = { route: RouteProp<ParamListBase> };

const NAMED_ROUTES = Object.entries<Route>(ROUTES).map(([name, route]) => {
  function Screen({ route: { params } }: ScreenProps): ReactElement {
    return <route.component {...params} />;
  }
  return { ...route, name, Screen };
});

export const PAGE_ROUTES = NAMED_ROUTES.filter((route) => 'tab' in route);
export const OVERLAY_ROUTES = NAMED_ROUTES.filter((route) => 'presentation' in route);
