import type { AreaRoutes } from '../../navigation/types';

export type InsightPeriodParams = { month?: string; basis?: string };

export type InsightParams = {
  Insights: (InsightPeriodParams & { open?: string }) | undefined;
  Insight: InsightPeriodParams & { line: string };
};

export const insightRoutes: AreaRoutes<InsightParams> = {
  Insights: {
    path: 'insights',
    title: 'Insights',
    permissions: ['reports.view'],
    load: () => import('./InsightsScreen'),
  },
  Insight: {
    path: 'insights/account',
    requiredParams: ['line'],
    title: 'Insight',
    permissions: ['reports.view'],
    parent: 'Insights',
    hidesTabBar: true,
    load: () => import('./InsightScreen'),
  },
};
