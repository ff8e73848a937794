import { addDays, eachDayOfInterval, isWeekend, startOfISOWeek, subWeeks } from 'date-fns';
import type {
  CostRateInput,
  Job,
  JobChanges,
  NamedRecord,
  NewDimensionValue,
  NewTimeEntry,
} from '../../../src/api/generated/api.schemas';
import { formatApiDate, MONTH_COUNT } from '../calendar';
import type { JobProfile } from '../catalog';
import { type DemoContext, type DemoEntity, forEachEntity } from '../context';
import type { BuiltInRole } from '../members';

const PAST_WEEK_COUNT = 3;
const CONTINGENCY_SHARE = 0.07;

/** The cost budget, as a fraction of the contract, of the jobs that overrun theirs. */
const UNDERESTIMATED_COST_SHARES: Record<string, number> = { 'J-102': 0.72, 'J-105': 0.46 };

const PROJECTS = [
  { code: 'P-CIV', name: 'Civic and campus program', jobCodes: ['J-101', 'J-105', 'J-106'] },
  { code: 'P-LOG', name: 'Logistics sites', jobCodes: ['J-102', 'J-104'] },
  { code: 'P-HAN', name: 'Hansewerk framework', jobCodes: ['J-201', 'J-203'] },
  { code: 'P-WHI', name: 'Whitmore estate', jobCodes: ['J-301', 'J-303'] },
];

/** The accountant has no rate, to show how that reads. `dailyHours` is the time spent on jobs. */
const WORKERS: { role: BuiltInRole; costRate: string; currency: string; dailyHours: number }[] = [
  { role: 'employee', costRate: '48', currency: 'USD', dailyHours: 8 },
  { role: 'admin', costRate: '95', currency: 'USD', dailyHours: 3 },
  { role: 'approver', costRate: '72.50', currency: 'EUR', dailyHours: 5 },
  { role: 'staff', costRate: '41', currency: 'GBP', dailyHours: 2 },
];

const BILLABLE_NOTES = ['Site survey', 'Fixture installation', 'Controls commissioning', 'Cable runs', 'Snag list'];
const UNBILLABLE_NOTES = ['Travel to site', 'Rework after inspection'];

function isRunning(job: JobProfile): boolean {
  return job.firstMonthIndex + job.monthCount >= MONTH_COUNT;
}

function planBudgets({ code, contractValue, costShare }: JobProfile) {
  const cost = contractValue * (UNDERESTIMATED_COST_SHARES[code] ?? costShare + CONTINGENCY_SHARE);
  const formatShare = (share: number) => String(Math.round((cost * share) / 100) * 100);
  return {
    budgetRevenue: String(contractValue),
    budgetLabor: formatShare(0.31),
    budgetMaterials: formatShare(0.66),
    budgetExpenses: formatShare(0.03),
  };
}

export const loadJobBudgets = forEachEntity(async ({ members: { admin, approver, staff } }, entity) => {
  const projectIdsByJobCode = new Map<string, string>();
  for (const { code, name, jobCodes } of PROJECTS) {
    if (entity.profile.jobs.some(job => jobCodes.includes(job.code))) {
      const project = await staff.api.post<NamedRecord, NewDimensionValue>('/projects', {
        entityId: entity.id,
        code,
        name,
      });
      jobCodes.forEach(jobCode => projectIdsByJobCode.set(jobCode, project.id));
    }
  }
  for (const [index, job] of entity.profile.jobs.entries()) {
    const path = `/jobs/${entity.jobs.get(job.code)}`;
    await staff.api.patch<Job, JobChanges>(path, {
      ...planBudgets(job),
      version: (await staff.api.get<Job>(path)).version,
      status: isRunning(job) ? 'active' : 'done',
      projectId: projectIdsByJobCode.get(job.code),
      managerId: (index % 2 === 0 ? approver : admin).userId,
    });
  }
});

function planDay(entity: DemoEntity, day: Date, dailyHours: number): NewTimeEntry[] {
  const { random } = entity;
  const jobIds = entity.profile.jobs.filter(isRunning).map(job => entity.jobs.get(job.code));
  const hours = dailyHours + random.nextInteger(-2, 1) / 2;
  const secondHours = dailyHours > 4 && random.nextNumber(0, 1) < 0.5 ? random.nextInteger(2, 5) / 2 : 0;
  return [hours - secondHours, secondHours]
    .filter(entryHours => entryHours > 0)
    .map((entryHours, index) => {
      const billable = index === 0 || random.nextNumber(0, 1) < 0.5;
      const note = random.pickItem(billable ? BILLABLE_NOTES : UNBILLABLE_NOTES);
      const classId = entity.classes.get('INS');
      return {
        jobId: random.pickItem(jobIds),
        classId,
        date: formatApiDate(day),
        hours: String(entryHours),
        billable,
        note,
      };
    });
}

function listWorkdays({ today }: DemoContext): Date[] {
  // The current week stops short of Friday, which leaves something for "Copy last week".
  const thursday = addDays(startOfISOWeek(today), 3);
  const interval = {
    start: subWeeks(startOfISOWeek(today), PAST_WEEK_COUNT),
    end: today < thursday ? today : thursday,
  };
  return eachDayOfInterval(interval).filter(day => !isWeekend(day));
}

export const loadTimesheets = forEachEntity(async (context, entity) => {
  for (const { role, costRate, currency, dailyHours } of WORKERS) {
    const { api, userId } = context.members[role];
    await context.members.accountant.api.post<void, CostRateInput>('/cost-rates', {
      entityId: entity.id,
      userId,
      costRate,
    });
    if (currency === entity.baseCurrency) {
      for (const entry of listWorkdays(context).flatMap(day => planDay(entity, day, dailyHours))) {
        await api.post('/time', entry);
      }
    }
  }
});
