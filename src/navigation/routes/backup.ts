import type { RouteTable } from '../route';

export const backupRoutes = {} satisfies RouteTable;
