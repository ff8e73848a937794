import type {
  Job,
  JobPerformance,
  JobTransaction,
  NewJob,
  NewTimeEntry,
  TimeEntry,
  TimeOptions,
  TimeRateRule,
  Timesheet,
} from '../../../src/api/generated/api.schemas';
import { listWeekDates, sumHours } from '../../../src/screens/time/timeDisplay';
import { findRecord, type InMemoryServer } from '../InMemoryServer';
import { HIDDEN_RATE_RULE, LAKESIDE_JOB, LAKESIDE_PERFORMANCE, LAKESIDE_TIME } from '../jobFixtures';
import { getPage } from '../pagination';

interface JobData {
  jobs?: Job[];
  performance?: JobPerformance;
  transactions?: JobTransaction[];
}

export function registerJobHandlers(server: InMemoryServer, data: JobData = {}): void {
  const { performance = LAKESIDE_PERFORMANCE, transactions = [] } = data;
  const jobs = [...(data.jobs ?? [LAKESIDE_JOB])];
  const findJob = (id: string) => findRecord(jobs, job => job.id === id);
  server.on('GET /orgs/:orgId/jobs', request => getPage(jobs, request));
  server.on('GET /orgs/:orgId/job-counts', () => ({
    activeCount: jobs.length,
    doneCount: 0,
    overBudgetCount: jobs.filter(job => job.isOverBudget).length,
  }));
  server.on('POST /orgs/:orgId/jobs', ({ body }) => {
    jobs.push({ ...LAKESIDE_JOB, id: `job-${jobs.length}`, name: (body as NewJob).name });
    return jobs[jobs.length - 1];
  });
  server.on('GET /orgs/:orgId/jobs/:id', ({ params }) => findJob(params.id));
  server.on('PATCH /orgs/:orgId/jobs/:id', ({ params }) => findJob(params.id));
  server.on('GET /orgs/:orgId/jobs/:id/performance', () => performance);
  server.on('GET /orgs/:orgId/jobs/:id/transactions', request => getPage(transactions, request));
}

interface TimeData {
  entries?: TimeEntry[];
  rateRule?: TimeRateRule;
  copyable?: Timesheet['copyable'];
}

export function registerTimeHandlers(server: InMemoryServer, data: TimeData = {}): void {
  const { rateRule = HIDDEN_RATE_RULE, copyable } = data;
  const entries = [...(data.entries ?? [])];
  const findEntry = (id: string) => findRecord(entries, entry => entry.id === id);
  server.on('GET /orgs/:orgId/timesheet', ({ query }): Timesheet => {
    const dates = listWeekDates(String(query.date));
    const weekEntries = entries.filter(entry => dates.includes(entry.date));
    return {
      from: dates[0],
      to: dates[dates.length - 1],
      userId: LAKESIDE_TIME.userId,
      entries: weekEntries,
      hours: sumHours(weekEntries),
      billableHours: sumHours(weekEntries.filter(entry => entry.billable)),
      canAddTime: true,
      copyable,
    };
  });
  server.on(
    'GET /orgs/:orgId/timesheet/options',
    (): TimeOptions => ({
      jobs: [LAKESIDE_JOB],
      hasMoreJobs: false,
      classes: [{ id: 'repairs', entityId: LAKESIDE_JOB.entityId, name: 'Repairs' }],
      rateRules: [rateRule],
    }),
  );
  server.on('POST /orgs/:orgId/timesheet/copy', () => ({ entries: [LAKESIDE_TIME] }));
  server.on('POST /orgs/:orgId/time', ({ body }) => {
    const { date, hours } = body as NewTimeEntry;
    entries.push({ ...LAKESIDE_TIME, id: `time-${entries.length + 1}`, date, postingDate: date, hours });
    return entries[entries.length - 1];
  });
  server.on('GET /orgs/:orgId/time/:id', ({ params }) => findEntry(params.id));
  server.on('PATCH /orgs/:orgId/time/:id', ({ params }) => findEntry(params.id));
}
