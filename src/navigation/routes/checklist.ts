import type { RouteTable } from '../route';

export const checklistRoutes = {} satisfies RouteTable;
