import type { ComponentProps } from 'react';

import { careTeamRoutes } from './careTeam';
import { checklistRoutes } from './checklist';
import { dialysisRoutes } from './dialysis';
import { fluidRoutes } from './fluid';
import { homeRoutes } from './home';
import { labsRoutes } from './labs';
import { medicationsRoutes } from './medications';
import { paywallRoutes } from './paywall';
import { praRoutes } from './pra';
import { remindersRoutes } from './reminders';
import { settingsRoutes } from './settings';
import { transplantRoutes } from './transplant';
import { vitalsRoutes } from './vitals';

export const ROUTES = {
  ...careTeamRoutes,
  ...checklistRoutes,
  ...dialysisRoutes,
  ...fluidRoutes,
  ...homeRoutes,
  ...labsRoutes,
  ...medicationsRoutes,
  ...paywallRoutes,
  ...praRoutes,
  ...remindersRoutes,
  ...settingsRoutes,
  ...transplantRoutes,
  ...vitalsRoutes,
};

type PropsByRouteName = {
  [Name in keyof typeof ROUTES]: ComponentProps<(typeof ROUTES)[Name]['component']>;
};

declare module '../../contexts/navigator' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RouteParams extends PropsByRouteName {}
}
