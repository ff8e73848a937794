import type {
  CloseBoard,
  CloseCheck,
  CloseTask,
  PeriodReadiness,
  RecurringJournal,
} from '../../src/api/generated/api.schemas';
import { DRAFT_ENTRY, POSTED_ENTRY } from './booksFixtures';
import { US_ENTITY } from './fixtures';

export const FAILED_DRAFTS_CHECK: CloseCheck = {
  key: 'drafts',
  label: 'No unposted drafts',
  message: '1 draft is dated on or before 31 Mar 2026.',
  status: 'failed',
  failureCount: 1,
  isRequired: true,
  records: [{ kind: 'journal_entry', id: DRAFT_ENTRY.id, title: 'Unbilled freight', detail: 'Journal entry' }],
};

export const READY_MONTH: PeriodReadiness = {
  month: '2026-03',
  isReady: true,
  isAsClosed: false,
  health: { percent: 100, passedCount: 4, failedCount: 0 },
  checks: [],
  earlierOpenMonths: [],
};

export const UNREADY_MONTH: PeriodReadiness = {
  ...READY_MONTH,
  isReady: false,
  health: { percent: 75, passedCount: 3, failedCount: 1 },
  checks: [FAILED_DRAFTS_CHECK],
};

export const CLOSE_BOARD: CloseBoard = {
  firstMonth: '2026-03',
  months: [{ month: '2026-03', ...UNREADY_MONTH.health, isReady: false, isClosed: false }],
  cells: [
    {
      entityId: US_ENTITY.id,
      month: '2026-03',
      status: 'open',
      isReady: false,
      health: UNREADY_MONTH.health,
      failedChecks: [FAILED_DRAFTS_CHECK],
      tasks: { totalCount: 0, signedOffCount: 0, overdueCount: 0 },
    },
  ],
};

export const OPEN_TASK: CloseTask = {
  id: 'task-1',
  entityId: US_ENTITY.id,
  month: '2026-03',
  title: 'Review payroll',
  owner: { userId: 'user-2', name: 'Priya Raman' },
  dueDate: '2026-04-05',
  isOverdue: true,
  repeats: true,
  version: 2,
  allowedActions: ['delete', 'edit', 'sign_off'],
};

export const RECURRING_JOURNAL: RecurringJournal = {
  id: 'schedule-1',
  entityId: US_ENTITY.id,
  template: { id: POSTED_ENTRY.id, name: POSTED_ENTRY.label },
  memo: 'Unbilled utilities',
  currency: 'USD',
  total: '100.00',
  autoReverse: true,
  isTemplateVoid: false,
  frequency: 'monthly',
  startDate: '2026-04-30',
  nextDate: '2026-04-30',
  active: true,
  version: 1,
};
