import type { AreaRoutes } from '../../navigation/types';

export type TimeParams = {
  /** `date` is the selected day. `userId` is absent for the member's own time. */
  Timesheet: { date?: string; userId?: string } | undefined;
  TimeEntries: { userId?: string; jobId?: string; from?: string; to?: string; billable?: string } | undefined;
  NewTimeEntry: { date?: string; jobId?: string; userId?: string } | undefined;
  TimeEntry: { id: string };
  EditTimeEntry: { id: string };
  EditUnsentTimeEntry: { draftId: string };
  CostRates: undefined;
};

const READ_PERMISSIONS = ['time.create', 'time.view', 'time.manage'] as const;
const editorRoute = { permissions: ['time.create', 'time.manage'], parent: 'Timesheet', hidesTabBar: true } as const;

export const timeRoutes: AreaRoutes<TimeParams> = {
  Timesheet: {
    path: 'time',
    title: 'Timesheet',
    permissions: READ_PERMISSIONS,
    load: () => import('./timesheet/TimesheetScreen'),
  },
  TimeEntries: {
    path: 'time/entries',
    title: 'Time entries',
    permissions: READ_PERMISSIONS,
    load: () => import('./TimeEntriesScreen'),
  },
  NewTimeEntry: {
    ...editorRoute,
    path: 'time/new',
    title: 'Add time',
    load: () => import('./editor/NewTimeEntryScreen'),
  },
  TimeEntry: {
    ...editorRoute,
    path: 'time/entries/:id',
    title: 'Time entry',
    permissions: READ_PERMISSIONS,
    load: () => import('./TimeEntryScreen'),
  },
  EditTimeEntry: {
    ...editorRoute,
    path: 'time/entries/:id/edit',
    title: 'Edit time',
    load: () => import('./editor/EditTimeEntryScreen'),
  },
  EditUnsentTimeEntry: {
    ...editorRoute,
    path: 'time/unsent/:draftId',
    title: 'Edit draft',
    load: () => import('./editor/EditUnsentTimeEntryScreen'),
  },
  CostRates: {
    path: 'time/cost-rates',
    title: 'Cost rates',
    permissions: ['cost_rates.view'],
    load: () => import('./CostRatesScreen'),
  },
};
