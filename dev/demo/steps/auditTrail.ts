import type { Account, JournalEntry, NewJournalEntry } from '../../../src/api/generated/api.schemas';
import { ACCOUNT_CODES } from '../activity/plannedEntry';
import { getDateInMonth, listDemoMonths } from '../calendar';
import type { DemoStep } from '../context';
import { OPEN_MONTH_COUNT } from './periods';

/** Reopens the last closed month for a late bill, so that the log and "Changed since close" have one to show. */
export const loadLateChanges: DemoStep = async ({ members, today, entities: [entity] }) => {
  const month = listDemoMonths(today).slice(0, -OPEN_MONTH_COUNT).slice(-1)[0];
  const { admin, accountant } = members;
  const entityId = entity.id;
  const expenseAccountId = entity.accounts.get(ACCOUNT_CODES.rent);

  await admin.api.post(`/periods/${month.period}/reopen`, {
    entityId,
    reason: 'Late service charge from the landlord',
  });
  const buildEntry = (amount: string): NewJournalEntry => ({
    entityId,
    date: getDateInMonth(month, 28),
    memo: 'Service charge',
    lines: [
      { accountId: expenseAccountId, debit: amount },
      { accountId: entity.accounts.get(ACCOUNT_CODES.accruedExpenses), credit: amount },
    ],
  });
  const draft = await accountant.api.post<JournalEntry, NewJournalEntry>('/journals', buildEntry('4200.00'));
  await accountant.api.patch(`/journals/${draft.id}`, { ...buildEntry('4650.00'), version: draft.version });
  await accountant.api.post(`/journals/${draft.id}/post`, {});
  await admin.api.post(`/periods/${month.period}/close`, { entityId, confirmNotReady: true });

  const { version } = await accountant.api.get<Account>(`/accounts/${expenseAccountId}`);
  await accountant.api.patch(`/accounts/${expenseAccountId}`, { version, description: 'Includes service charges' });
  await admin.api.post('/audit/verify', {});
};
