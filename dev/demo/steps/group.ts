import type {
  IntercompanySideInput,
  NewConsolidationAdjustment,
  NewIntercompanyTransaction,
  NewJournalEntry,
  Revaluation,
} from '../../../src/api/generated/api.schemas';
import { getDateInMonth, listDemoMonths, type DemoMonth } from '../calendar';
import { forEachEntity, type DemoContext, type DemoEntity } from '../context';
import { OPEN_MONTH_COUNT } from './periods';

const BANK = '1010';
const INTERCOMPANY_RECEIVABLE = '1280';
const EQUIPMENT = '1500';
const INTERCOMPANY_INCOME = '4800';
const SERVICE_REVENUE = '4020';
const SOFTWARE = '6410';
const INTEREST_INCOME = '7010';
const INTEREST_EXPENSE = '8010';

const ACTIVE_MONTH_COUNT = 7;
const REVALUED_MONTH_COUNT = 3;

function createSide(entity: DemoEntity, accountCode?: string, weight?: string): IntercompanySideInput {
  return { entityId: entity.id, accountId: accountCode && entity.accounts.get(accountCode), weight };
}

function planMonth([parent, german, british]: DemoEntity[], month: DemoMonth): NewIntercompanyTransaction[] {
  const date = getDateInMonth(month, 25);
  // prettier-ignore
  return [
    { kind: 'sale', date, currency: 'EUR', amount: '2100', memo: `Management fee, ${month.name}`, from: createSide(parent), to: [createSide(german)] },
    {
      kind: 'shared_cost', date: getDateInMonth(month, 12), currency: 'USD', amount: '1800', memo: `Design software by seats, ${month.name}`,
      from: createSide(parent, SOFTWARE, '14'), to: [createSide(german, SOFTWARE, '7'), createSide(british, SOFTWARE, '4')],
    },
  ];
}

function planSingleTransactions(
  [parent, german, british]: DemoEntity[],
  months: DemoMonth[],
): NewIntercompanyTransaction[] {
  // prettier-ignore
  return [
    { kind: 'loan', date: getDateInMonth(months[0], 3), currency: 'USD', amount: '60000', memo: 'Working capital loan', from: createSide(parent, BANK), to: [createSide(british, BANK)] },
    { kind: 'sale', date: getDateInMonth(months[2], 16), currency: 'EUR', amount: '8600', memo: 'Commissioning at Whitmore College', from: createSide(german), to: [createSide(british)] },
    { kind: 'settlement', date: getDateInMonth(months[4], 9), currency: 'EUR', amount: '6300', memo: 'Management fees, one quarter', from: createSide(german, BANK), to: [createSide(parent, BANK)] },
    { kind: 'sale', date: getDateInMonth(months[5], 28), currency: 'USD', amount: '1500', memo: 'Loan interest, half year', from: createSide(parent, INTEREST_INCOME), to: [createSide(british, INTEREST_EXPENSE)] },
  ];
}

/** Seven months of fees and shared costs, a loan, an adjustment, and one line of last month that has no other side. */
export async function loadIntercompany({ members, entities, today }: DemoContext): Promise<void> {
  const { api } = members.admin;
  const [parent, german, british] = entities;
  const months = listDemoMonths(today).slice(-ACTIVE_MONTH_COUNT - 1, -1);
  const lastMonth = months[months.length - 1];
  const transactions = [
    ...months.flatMap(month => planMonth(entities, month)),
    ...planSingleTransactions(entities, months),
  ];
  for (const transaction of transactions.sort((first, second) => first.date.localeCompare(second.date))) {
    await api.post<unknown, NewIntercompanyTransaction>('/intercompany/transactions', transaction);
  }
  await api.post<unknown, NewJournalEntry>('/journals', {
    entityId: parent.id,
    date: getDateInMonth(lastMonth, 18),
    memo: 'Trade fair stand, Hamburg',
    post: true,
    lines: [
      { accountId: parent.accounts.get(INTERCOMPANY_RECEIVABLE), debit: '1250', counterpartyEntityId: german.id },
      { accountId: parent.accounts.get(INTERCOMPANY_INCOME), credit: '1250', counterpartyEntityId: german.id },
    ],
  });
  await api.post<unknown, NewConsolidationAdjustment>('/consolidation-adjustments', {
    date: getDateInMonth(lastMonth, 31),
    memo: 'Profit in equipment installed by Northgate GmbH',
    lines: [
      { accountId: german.accounts.get(SERVICE_REVENUE), debit: '940' },
      { accountId: british.accounts.get(EQUIPMENT), credit: '940' },
    ],
  });
}

/** Revalues the latest months that will be closed. Last month is left for its close. */
export const loadRevaluations = forEachEntity(async ({ members, today }, entity) => {
  const { api } = members.accountant;
  for (const month of listDemoMonths(today).slice(-OPEN_MONTH_COUNT - REVALUED_MONTH_COUNT, -OPEN_MONTH_COUNT)) {
    const path = `/revaluations/${month.period}`;
    if ((await api.get<Revaluation>(path, { entity: entity.id })).status === 'needed') {
      await api.post(path, { entityId: entity.id });
    }
  }
});
