import { FluidEntrySheet } from '../../screens/fluid/FluidEntry.sheet';
import { FluidLogScreen } from '../../screens/fluid/FluidLog.screen';
import type { RouteTable } from '../route';

export const fluidRoutes = {
  FluidLog: { component: FluidLogScreen, tab: 'Home', path: 'fluid' },
  FluidEntry: { component: FluidEntrySheet, presentation: 'sheet', path: 'fluid/new' },
} satisfies RouteTable;
