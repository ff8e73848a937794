import type {
  CloseRequest,
  CloseTask,
  JournalEntry,
  NewCloseTask,
  NewJournalEntry,
  NewRecurringJournal,
  Period,
  RecurringJournal,
} from '../../../src/api/generated/api.schemas';
import { getDateInMonth, listDemoMonths, type DemoMonth } from '../calendar';
import { forEachEntity, type DemoContext, type DemoEntity } from '../context';

export const OPEN_MONTH_COUNT = 2;

const LAST_DAY = 31;

/** `dueDay` is in the following month. */
const TASKS = [
  { title: 'Agree payroll to the provider’s report', owner: 'accountant', dueDay: 2 },
  { title: 'Release prepaid expenses', owner: 'accountant', dueDay: 3 },
  { title: 'Review overdue receivables', owner: 'accountant', dueDay: 5 },
  { title: 'Review results against budget', owner: 'admin', dueDay: 15 },
] as const;

/** The last closed month, the month being closed and the current one. */
function listRecentMonths(today: Date): DemoMonth[] {
  return listDemoMonths(today).slice(-OPEN_MONTH_COUNT - 1);
}

async function loadTasks({ members, today, entities }: DemoContext, entity: DemoEntity) {
  const [closedMonth, closingMonth] = listRecentMonths(today);
  // The entities are at different stages of their close.
  const signedOffCount = 2 + entities.indexOf(entity);
  for (const [index, { title, owner, dueDay }] of TASKS.entries()) {
    const { api, userId } = members[owner];
    const { id, version } = await api.post<CloseTask, NewCloseTask>('/close-tasks', {
      entityId: entity.id,
      month: closedMonth.period,
      title,
      ownerId: userId,
      dueDate: getDateInMonth(closingMonth, dueDay),
      repeats: true,
    });
    for (const month of index < signedOffCount ? [closedMonth, closingMonth] : [closedMonth]) {
      await api.post(`/close-tasks/${id}/sign-off`, { month: month.period, version });
    }
  }
}

/** Posts the entry in the last closed month and repeats it, which leaves a draft in the month being closed. */
async function loadRecurringJournal(
  { members, today }: DemoContext,
  entity: DemoEntity,
  entry: { memo: string; debitCode: string; creditCode: string; amount: string; autoReverse: boolean },
) {
  const [closedMonth, closingMonth] = listRecentMonths(today);
  const { api } = members.accountant;
  const template = await api.post<JournalEntry, NewJournalEntry>('/journals', {
    entityId: entity.id,
    date: getDateInMonth(closedMonth, LAST_DAY),
    memo: entry.memo,
    autoReverse: entry.autoReverse,
    post: true,
    lines: [
      { accountId: entity.accounts.get(entry.debitCode), debit: entry.amount },
      { accountId: entity.accounts.get(entry.creditCode), credit: entry.amount },
    ],
  });
  await api.post<RecurringJournal, NewRecurringJournal>('/recurring-journals', {
    templateId: template.id,
    frequency: 'monthly',
    startDate: getDateInMonth(closingMonth, LAST_DAY),
  });
}

export const loadCloseWork = forEachEntity(async (context, entity) => {
  await loadTasks(context, entity);
  if (entity === context.entities[0]) {
    const accrual = { memo: 'Unbilled utilities', debitCode: '6120', creditCode: '2300', amount: '1180.00' };
    await loadRecurringJournal(context, entity, { ...accrual, autoReverse: true });
    const provision = {
      memo: 'Provision for the annual audit',
      debitCode: '6510',
      creditCode: '2300',
      amount: '1500.00',
    };
    await loadRecurringJournal(context, entity, { ...provision, autoReverse: false });
  }
});

export const closePeriods = forEachEntity(async ({ members, today }, entity) => {
  // Each close then verifies only the events after this checkpoint.
  await members.accountant.api.post('/ledger/verify', { entityId: entity.id });
  for (const month of listDemoMonths(today).slice(0, -OPEN_MONTH_COUNT)) {
    await members.admin.api.post<Period, CloseRequest>(`/periods/${month.period}/close`, {
      entityId: entity.id,
      // A draft or a pending request of another step may be dated in these months.
      confirmNotReady: true,
    });
  }
});
