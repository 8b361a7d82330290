import type { RouteTable } from '../route';

export const transplantRoutes = {} satisfies RouteTable;
