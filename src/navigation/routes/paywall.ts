import { PaywallScreen } from '../../screens/paywall/Paywall.screen';
import type { RouteTable } from '../route';

export const paywallRoutes = {
  Paywall: { component: PaywallScreen, presentation: 'modal', path: 'subscription' },
} satisfies RouteTable;
