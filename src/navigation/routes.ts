import { reportRoutes, type ReportParams } from '../screens/reports/routes';
import { auditRoutes, type AuditParams } from '../screens/audit/routes';
import { workspaceRoutes, type WorkspaceParams } from '../screens/workspace/routes';
import type { RouteDefinition, RouteName } from './types';

// One area a line.
// prettier-ignore
export type RouteParams =
  & ReportParams
  & AuditParams
  & WorkspaceParams
  ;

export const ROUTES: Record<RouteName, RouteDefinition> = {
  ...reportRoutes,
  ...auditRoutes,
  ...workspaceRoutes,
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
