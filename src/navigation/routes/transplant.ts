import { TransplantCallScreen } from '../../screens/transplant/call/TransplantCall.screen';
import { CoordinatorPickerSheet } from '../../screens/transplant/coordinator/CoordinatorPicker.sheet';
import { TransplantEventSheet } from '../../screens/transplant/events/TransplantEvent.sheet';
import { TransplantEventsScreen } from '../../screens/transplant/events/TransplantEvents.screen';
import { HoldFollowUpSheet } from '../../screens/transplant/listing/HoldFollowUp.sheet';
import { ListingScreen } from '../../screens/transplant/listing/Listing.screen';
import { ListingChangeSheet } from '../../screens/transplant/listing/ListingChange.sheet';
import { ListingEndSheet } from '../../screens/transplant/listing/ListingEnd.sheet';
import { MedicalDetailsSheet } from '../../screens/transplant/listing/MedicalDetails.sheet';
import { TransplantCenterSheet } from '../../screens/transplant/listing/TransplantCenter.sheet';
import { WaitingTimeSheet } from '../../screens/transplant/listing/WaitingTime.sheet';
import { TransplantScreen } from '../../screens/transplant/overview/Transplant.screen';
import type { RouteTable } from '../route';

export const transplantRoutes = {
  Transplant: { component: TransplantScreen, tab: 'More', path: 'transplant' },
  Listing: { component: ListingScreen, tab: 'More', path: 'transplant/listing' },
  TransplantCall: { component: TransplantCallScreen, tab: 'More', path: 'transplant/call' },
  ListingChangeForm: { component: ListingChangeSheet, presentation: 'sheet' },
  WaitingTimeForm: { component: WaitingTimeSheet, presentation: 'sheet' },
  HoldFollowUp: { component: HoldFollowUpSheet, presentation: 'sheet' },
  ListingEnd: { component: ListingEndSheet, presentation: 'sheet' },
  TransplantCenterForm: { component: TransplantCenterSheet, presentation: 'sheet' },
  MedicalDetailsForm: { component: MedicalDetailsSheet, presentation: 'sheet' },
  CoordinatorPicker: { component: CoordinatorPickerSheet, presentation: 'sheet' },
  TransplantEvents: { component: TransplantEventsScreen, tab: 'More', path: 'transplant/events' },
  TransplantEvent: { component: TransplantEventSheet, presentation: 'sheet', path: 'transplant/events/new' },
} satisfies RouteTable;
