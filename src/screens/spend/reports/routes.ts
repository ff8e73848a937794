import type { AreaRoutes } from '../../../navigation/types';
import type { DateRange } from '../../../utils/dates';

type PeriodParams = Partial<DateRange>;

export type SpendReportParams = {
  SpendReport: (PeriodParams & { groupBy?: string }) | undefined;
  SpendGroup: PeriodParams & { groupBy: string; group: string };
  ApprovalTimes: PeriodParams | undefined;
  ApproverTimes: PeriodParams & { approverId: string };
  SpendExceptions: PeriodParams | undefined;
};

const permissions = ['spend.view'] as const;

export const spendReportRoutes: AreaRoutes<SpendReportParams> = {
  SpendReport: {
    path: 'reports/spend',
    title: 'Spend analysis',
    permissions,
    load: () => import('./SpendReportScreen'),
  },
  SpendGroup: {
    path: 'reports/spend/requests',
    requiredParams: ['groupBy', 'group'],
    title: 'Requests',
    permissions,
    parent: 'SpendReport',
    load: () => import('./SpendGroupScreen'),
  },
  ApprovalTimes: {
    path: 'reports/approval-times',
    title: 'Time to approve',
    permissions,
    load: () => import('./ApprovalTimesScreen'),
  },
  ApproverTimes: {
    path: 'reports/approval-times/:approverId',
    title: 'Approvals',
    permissions,
    parent: 'ApprovalTimes',
    load: () => import('./ApproverTimesScreen'),
  },
  SpendExceptions: {
    path: 'reports/spend-exceptions',
    title: 'Spend exceptions',
    permissions,
    load: () => import('./SpendExceptionsScreen'),
  },
};
