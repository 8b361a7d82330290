import type { ComponentProps } from 'react';

import { appointmentsRoutes } from './appointments';
import { backupRoutes } from './backup';
import { careTeamRoutes } from './careTeam';
import { checklistRoutes } from './checklist';
import { dialysisRoutes } from './dialysis';
import { fluidRoutes } from './fluid';
import { healthRoutes } from './health';
import { homeRoutes } from './home';
import { labsRoutes } from './labs';
import { medicationsRoutes } from './medications';
import { paywallRoutes } from './paywall';
import { praRoutes } from './pra';
import { remindersRoutes } from './reminders';
import { reportsRoutes } from './reports';
import { settingsRoutes } from './settings';
import { syncRoutes } from './sync';
import { transplantRoutes } from './transplant';
import { vitalsRoutes } from './vitals';
import { widgetsRoutes } from './widgets';

export const ROUTES = {
  ...appointmentsRoutes,
  ...backupRoutes,
  ...careTeamRoutes,
  ...checklistRoutes,
  ...dialysisRoutes,
  ...fluidRoutes,
  ...healthRoutes,
  ...homeRoutes,
  ...labsRoutes,
  ...medicationsRoutes,
  ...paywallRoutes,
  ...praRoutes,
  ...remindersRoutes,
  ...reportsRoutes,
  ...settingsRoutes,
  ...syncRoutes,
  ...transplantRoutes,
  ...vitalsRoutes,
  ...widgetsRoutes,
};

type PropsByRouteName = {
  [Name in keyof typeof ROUTES]: ComponentProps<(typeof ROUTES)[Name]['component']>;
};

declare module '../../contexts/navigator' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RouteParams extends PropsByRouteName {}
}
