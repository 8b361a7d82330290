import type { RouteTable } from '../route';

export const praRoutes = {} satisfies RouteTable;
