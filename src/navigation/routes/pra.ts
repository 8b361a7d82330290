import { PraEntrySheet } from '../../screens/transplant/pra/PraEntry.sheet';
import { PraHistoryScreen } from '../../screens/transplant/pra/PraHistory.screen';
import { SampleSheet } from '../../screens/transplant/pra/Sample.sheet';
import { SamplesScreen } from '../../screens/transplant/pra/Samples.screen';
import { SampleScheduleSheet } from '../../screens/transplant/pra/SampleSchedule.sheet';
import type { RouteTable } from '../route';

export const praRoutes = {
  PraHistory: { component: PraHistoryScreen, tab: 'More', path: 'transplant/pra' },
  PraEntry: { component: PraEntrySheet, presentation: 'sheet', path: 'transplant/pra/new' },
  Samples: { component: SamplesScreen, tab: 'More', path: 'transplant/samples' },
  Sample: { component: SampleSheet, presentation: 'sheet' },
  SampleSchedule: { component: SampleScheduleSheet, presentation: 'sheet' },
} satisfies RouteTable;
