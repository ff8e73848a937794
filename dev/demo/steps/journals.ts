import type {
  JournalEntry,
  JournalLineInput,
  NewJournalEntry,
  VoidRequest,
} from '../../../src/api/generated/api.schemas';
import { planActivity } from '../activity/planActivity';
import {
  ACCOUNT_CODES,
  type AccountName,
  balanceLines,
  createDebit,
  type PlannedEntry,
  type PlannedLine,
} from '../activity/plannedEntry';
import { formatApiDate, getDateInMonth, listDemoMonths, MONTH_COUNT } from '../calendar';
import { type DemoContext, type DemoEntity, forEachEntity } from '../context';

function buildLineInput(entity: DemoEntity, line: PlannedLine, currency?: string): JournalLineInput {
  const amount = (Math.abs(line.cents) / 100).toFixed(2);
  return {
    accountId: entity.accounts.get(ACCOUNT_CODES[line.account]),
    ...(line.cents > 0 ? { debit: amount } : { credit: amount }),
    currency,
    memo: line.memo,
    customerId: line.customerCode && entity.customers.get(line.customerCode),
    jobId: line.jobCode && entity.jobs.get(line.jobCode),
    productId: line.productCode && entity.products.get(line.productCode),
    classId: line.classCode && entity.classes.get(line.classCode),
    quantity: line.quantity?.toString(),
  };
}

function saveEntry({ members }: DemoContext, entity: DemoEntity, entry: PlannedEntry, { post }: { post: boolean }) {
  return members.accountant.api.post<JournalEntry, NewJournalEntry>('/journals', {
    entityId: entity.id,
    date: entry.date,
    memo: entry.memo,
    lines: entry.lines.map(line => buildLineInput(entity, line, entry.currency)),
    post,
  });
}

function planAccrual(
  entity: DemoEntity,
  date: string,
  memo: string,
  account: AccountName,
  parentAmount: number,
): PlannedEntry {
  const lines = balanceLines([createDebit(account, parentAmount * entity.profile.scale)], 'accruedExpenses');
  return { date, memo, lines };
}

/** A duplicate that was posted and voided, and two drafts, one of which holds up last month's close. */
async function loadCorrections(context: DemoContext, entity: DemoEntity): Promise<void> {
  const lastMonth = listDemoMonths(context.today)[MONTH_COUNT - 2];
  const duplicate = planAccrual(entity, getDateInMonth(lastMonth, 22), 'Beacon Media campaign', 'marketing', 4_800);
  const { id } = await saveEntry(context, entity, duplicate, { post: true });
  await context.members.accountant.api.post<JournalEntry, VoidRequest>(`/journals/${id}/void`, {
    reason: 'Already paid by company card',
  });

  const drafts = [
    planAccrual(
      entity,
      getDateInMonth(lastMonth, 31),
      `Legal fees accrual, ${lastMonth.name}`,
      'professionalFees',
      3_250,
    ),
    planAccrual(entity, formatApiDate(context.today), 'Sales bonus accrual', 'salaries', 6_400),
  ];
  for (const draft of drafts) {
    await saveEntry(context, entity, draft, { post: false });
  }
}

export const loadJournals = forEachEntity(async (context, entity) => {
  // In date order, so that entry numbers follow the dates.
  for (const entry of planActivity(entity.profile, context.today, entity.random)) {
    await saveEntry(context, entity, entry, { post: true });
  }
  await loadCorrections(context, entity);
});
