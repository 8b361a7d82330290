import type { RouteTable } from '../route';

export const appointmentsRoutes = {} satisfies RouteTable;
