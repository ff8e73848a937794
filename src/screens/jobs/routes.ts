import type { AreaRoutes } from '../../navigation/types';

export type JobParams = {
  /** `view` is `active`, `over-budget`, `done` or `all`. */
  Jobs: { view?: string; managerId?: string } | undefined;
  NewJob: { entityId?: string; projectId?: string } | undefined;
  Job: { id: string };
  EditJob: { id: string };
  JobTransactions: { id: string; category?: string };
  Projects: { view?: string } | undefined;
  Project: { id: string };
  Classes: { view?: string } | undefined;
};

const recordRoute = { permissions: ['jobs.view'], parent: 'Jobs', hidesTabBar: true } as const;

export const jobRoutes: AreaRoutes<JobParams> = {
  Jobs: { path: 'jobs', title: 'Jobs', permissions: ['jobs.view'], load: () => import('./JobsScreen') },
  NewJob: {
    ...recordRoute,
    path: 'jobs/new',
    title: 'New job',
    permissions: ['jobs.create'],
    load: () => import('./editor/NewJobScreen'),
  },
  Job: { ...recordRoute, path: 'jobs/:id', title: 'Job', load: () => import('./job/JobScreen') },
  EditJob: {
    ...recordRoute,
    path: 'jobs/:id/edit',
    title: 'Edit job',
    permissions: ['jobs.edit'],
    load: () => import('./editor/EditJobScreen'),
  },
  JobTransactions: {
    ...recordRoute,
    path: 'jobs/:id/transactions',
    title: 'Job transactions',
    load: () => import('./job/JobTransactionsScreen'),
  },
  Projects: { path: 'projects', title: 'Projects', permissions: ['jobs.view'], load: () => import('./ProjectsScreen') },
  Project: {
    ...recordRoute,
    path: 'projects/:id',
    title: 'Project',
    parent: 'Projects',
    load: () => import('./ProjectScreen'),
  },
  Classes: { path: 'classes', title: 'Classes', permissions: ['jobs.view'], load: () => import('./ClassesScreen') },
};
