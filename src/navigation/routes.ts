import { reportRoutes, type ReportParams } from '../screens/reports/routes';
import { workspaceRoutes, type WorkspaceParams } from '../screens/workspace/routes';
import type { RouteDefinition, RouteName } from './types';

// One area a line.
// prettier-ignore
export type RouteParams =
  & ReportParams
  & WorkspaceParams
  ;

export const ROUTES: Record<RouteName, RouteDefinition> = {
  ...reportRoutes,
  ...workspaceRoutes,
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
