import type { Job, JobPerformance, TimeEntry, TimeRateRule } from '../../src/api/generated/api.schemas';
import { createProfile, US_ENTITY } from './fixtures';

const { id: userId, name: memberName } = createProfile();

export const LAKESIDE_JOB: Job = {
  id: 'job-lakeside',
  entityId: US_ENTITY.id,
  name: 'Lakeside',
  code: 'J-105',
  status: 'active',
  currency: 'USD',
  budgetRevenue: '10000.00',
  budgetLabor: '5000.00',
  budgetCost: '5000.00',
  actuals: { revenue: '9000.00', cost: '4000.00', margin: '5000.00', marginPercent: '55.6' },
  isOverBudget: false,
  version: 1,
  allowedActions: ['edit'],
};

const EMPTY_LINE = { actual: '0.00', committed: '0.00' };
const LABOR_LINE = { budget: '5000.00', actual: '4000.00', committed: '0.00', remaining: '1000.00' };

export const LAKESIDE_PERFORMANCE: JobPerformance = {
  revenue: { budget: '10000.00', actual: '9000.00', committed: '0.00', remaining: '1000.00' },
  labor: LABOR_LINE,
  materials: EMPTY_LINE,
  expenses: EMPTY_LINE,
  cost: LABOR_LINE,
  hours: '100',
  billableHours: '100',
  memberHours: [],
  months: [],
};

/** The rule of a member who has a cost rate and may not see it. */
export const HIDDEN_RATE_RULE: TimeRateRule = {
  entityId: US_ENTITY.id,
  currency: 'USD',
  hasCostRate: true,
  canSetRate: false,
};

export const LAKESIDE_TIME: TimeEntry = {
  id: 'time-1',
  entityId: US_ENTITY.id,
  userId,
  member: { userId, name: memberName ?? '' },
  jobId: LAKESIDE_JOB.id,
  job: LAKESIDE_JOB,
  date: '2026-06-22',
  postingDate: '2026-06-22',
  hours: '7.5',
  billable: true,
  currency: 'USD',
  deleted: false,
  version: 1,
  allowedActions: ['edit', 'delete'],
};
