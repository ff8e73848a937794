import type { AreaRoutes } from '../../navigation/types';

export type AuditFilters = {
  entity?: string;
  userId?: string;
  recordType?: string;
  action?: string;
  from?: string;
  to?: string;
};

export type AuditParams = {
  AuditTrail: AuditFilters | undefined;
  ChangedSinceClose: { from?: string; to?: string } | undefined;
};

export const auditRoutes: AreaRoutes<AuditParams> = {
  AuditTrail: {
    path: 'audit',
    title: 'Audit trail',
    permissions: ['audit.view'],
    load: () => import('./AuditTrailScreen'),
  },
  ChangedSinceClose: {
    path: 'audit/changed-since-close',
    title: 'Changed since close',
    permissions: ['audit.view'],
    parent: 'AuditTrail',
    load: () => import('./ChangedSinceCloseScreen'),
  },
};
