import type { ApiMember } from '../../dev/api/organizations';
import type { Account, Entity, JournalEntry, NewJournalEntry } from '../../src/api/generated/api.schemas';

export interface SimpleEntry {
  date: string;
  memo: string;
  /** Account codes of the default chart. */
  debit: string;
  credit: string;
  amount: string;
}

/** Posts two-line journal entries through the API. */
export async function postEntries({ api }: ApiMember, entity: Entity, entries: SimpleEntry[]): Promise<void> {
  const accounts = await api.listAll<Account>('/accounts', { entity: entity.id });
  const accountIds = Object.fromEntries(accounts.map(account => [account.code, account.id]));
  for (const { date, memo, debit, credit, amount } of entries) {
    const lines = [
      { accountId: accountIds[debit], debit: amount },
      { accountId: accountIds[credit], credit: amount },
    ];
    const draft = await api.post<JournalEntry, NewJournalEntry>('/journals', {
      entityId: entity.id,
      date,
      memo,
      lines,
    });
    await api.post(`/journals/${draft.id}/post`, {});
  }
}
