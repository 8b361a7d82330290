import { BagItemSheet } from '../../screens/transplant/bag/BagItem.sheet';
import { ChecklistScreen } from '../../screens/transplant/checklist/Checklist.screen';
import { ChecklistBookingSheet } from '../../screens/transplant/checklist/ChecklistBooking.sheet';
import { ChecklistCompletionSheet } from '../../screens/transplant/checklist/ChecklistCompletion.sheet';
import { ChecklistItemScreen } from '../../screens/transplant/checklist/ChecklistItem.screen';
import { ChecklistItemSheet } from '../../screens/transplant/checklist/ChecklistItem.sheet';
import { ChecklistOrderScreen } from '../../screens/transplant/checklist/ChecklistOrder.screen';
import type { RouteTable } from '../route';

export const checklistRoutes = {
  Checklist: { component: ChecklistScreen, tab: 'More', path: 'transplant/checklist' },
  ChecklistItem: { component: ChecklistItemScreen, tab: 'More', path: 'transplant/checklist/:itemId' },
  ChecklistOrder: { component: ChecklistOrderScreen, tab: 'More' },
  ChecklistItemForm: { component: ChecklistItemSheet, presentation: 'sheet' },
  ChecklistCompletion: { component: ChecklistCompletionSheet, presentation: 'sheet' },
  ChecklistBooking: { component: ChecklistBookingSheet, presentation: 'sheet' },
  BagItem: { component: BagItemSheet, presentation: 'sheet' },
} satisfies RouteTable;
