import type { RouteTable } from '../route';

export const syncRoutes = {} satisfies RouteTable;
