import { CareContactScreen } from '../../screens/careTeam/CareContact.screen';
import { CareContactFormSheet } from '../../screens/careTeam/CareContactForm.sheet';
import { CareTeamScreen } from '../../screens/careTeam/CareTeam.screen';
import { HandOffFailedSheet } from '../../screens/careTeam/HandOffFailed.sheet';
import type { RouteTable } from '../route';

export const careTeamRoutes = {
  CareTeam: { component: CareTeamScreen, tab: 'More', path: 'care-team' },
  CareContact: { component: CareContactScreen, tab: 'More', path: 'care-team/contact/:contactId' },
  CareContactForm: { component: CareContactFormSheet, presentation: 'sheet', path: 'care-team/new' },
  HandOffFailed: { component: HandOffFailedSheet, presentation: 'sheet' },
} satisfies RouteTable;
