import type { RouteTable } from '../route';

export const remindersRoutes = {} satisfies RouteTable;
