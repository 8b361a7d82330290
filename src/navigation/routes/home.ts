import { HomeScreen } from '../../screens/home/Home.screen';
import type { RouteTable } from '../route';

export const homeRoutes = {
  Home: { component: HomeScreen, tab: 'Home', path: '' },
} satisfies RouteTable;
