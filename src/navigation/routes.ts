import { workspaceRoutes, type WorkspaceParams } from '../screens/workspace/routes';
import type { RouteDefinition, RouteName } from './types';

// One area a line.
// prettier-ignore
export type RouteParams =
  & WorkspaceParams
  ;

export const ROUTES: Record<RouteName, RouteDefinition> = {
  ...workspaceRoutes,
};

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
