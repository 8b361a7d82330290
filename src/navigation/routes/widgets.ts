import type { RouteTable } from '../route';

export const widgetsRoutes = {} satisfies RouteTable;
