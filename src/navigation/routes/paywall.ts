import { PrivacyScreen } from '../../screens/legal/Privacy.screen';
import { TermsScreen } from '../../screens/legal/Terms.screen';
import { PaywallScreen } from '../../screens/paywall/Paywall.screen';
import type { RouteTable } from '../route';

export const paywallRoutes = {
  Paywall: { component: PaywallScreen, presentation: 'modal', path: 'subscription' },
  Privacy: { component: PrivacyScreen, presentation: 'modal', path: 'privacy', isInSetup: true },
  Terms: { component: TermsScreen, presentation: 'modal', path: 'terms', isInSetup: true },
} satisfies RouteTable;
