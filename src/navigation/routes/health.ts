import type { RouteTable } from '../route';

export const healthRoutes = {} satisfies RouteTable;
