import type { RouteTable } from '../route';

export const careTeamRoutes = {} satisfies RouteTable;
