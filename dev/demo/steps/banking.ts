import Big from 'big.js';
import type {
  BankAccount,
  BankLedgerLine,
  BankLine,
  BankLineMatch,
  BankRuleInput,
  ClearingChange,
  NewReconciliation,
  Reconciliation,
} from '../../../src/api/generated/api.schemas';
import type { ApiClient } from '../../api/ApiClient';
import { ACCOUNT_CODES } from '../activity/plannedEntry';
import { formatApiDate, getDateInMonth, listDemoMonths, type DemoMonth } from '../calendar';
import { forEachEntity } from '../context';
import { OPEN_MONTH_COUNT } from './periods';

const MONTHLY_FEE = { amount: '-35.00', description: 'MONTHLY SERVICE CHARGE' };
/** Payments from this day of the previous month on have not reached the bank by its end. */
const FIRST_OUTSTANDING_DAY = 29;
/** The previous month's lines are matched up to this day. */
const LAST_MATCHED_DAY = 20;

interface StatementRow {
  date: string;
  amount: string;
  description: string;
}

function toStatementRow(
  { date, amount, partyName, memo, reference }: BankLedgerLine,
  account: BankAccount,
): StatementRow {
  const isOutgoing = Big(amount).lt(0);
  const prefix = account.kind === 'credit_card' ? '' : isOutgoing ? 'DEBIT' : 'CREDIT';
  const text = [prefix, partyName ?? memo, partyName && reference].filter(Boolean).join(' ');
  return { date, amount, description: text.toUpperCase().replace(/[^\p{L}\d&-]+/gu, ' ') };
}

function sumRows(rows: { amount: string }[]): Big {
  return rows.reduce((sum, row) => sum.plus(row.amount), Big(0));
}

/** Takes one bank account through its statements, oldest first. */
class DemoReconciler {
  private balance = Big(0);

  constructor(private readonly api: ApiClient, private readonly account: BankAccount) {}

  /** The API lists a bank account's ledger lines only within a reconciliation. */
  async listLedgerLines(today: string): Promise<BankLedgerLine[]> {
    const { id } = await this.start(today);
    const lines = await this.api.listAll<BankLedgerLine>(`/reconciliations/${id}/ledger-lines`);
    await this.api.delete(`/reconciliations/${id}`);
    return lines;
  }

  async reconcileByHand(periodEnd: string, lines: BankLedgerLine[]): Promise<void> {
    this.balance = this.balance.plus(sumRows(lines));
    const { id } = await this.start(periodEnd);
    await this.api.post<void, ClearingChange>(`/reconciliations/${id}/clear`, { isCleared: true, through: periodEnd });
    await this.api.post(`/reconciliations/${id}/finish`);
  }

  async importStatement(month: DemoMonth, rows: StatementRow[]): Promise<void> {
    if (rows.length === 0) {
      return;
    }
    const csvRows = ['Date,Description,Amount,Balance'];
    for (const { date, description, amount } of rows) {
      this.balance = this.balance.plus(amount);
      csvRows.push([date, description, amount, this.balance.toFixed(2)].join(','));
    }
    const { id, entityId, name } = this.account;
    await this.api.sendRequest({
      method: 'POST',
      url: '/imports/bank-statement',
      params: { entity: entityId, bankAccount: id, fileName: `${name} ${month.period}.csv` },
      data: csvRows.join('\n'),
    });
  }

  /** Accepts the clear matches, and decides each ambiguous line for its best suggestion. */
  async matchThrough(to: string): Promise<void> {
    const path = `/bank-accounts/${this.account.id}`;
    await this.api.post(`${path}/accept-matches`, { to });
    for (const { id } of await this.api.listAll<BankLine>(`${path}/lines`, { status: 'unmatched', to })) {
      const { suggestions } = await this.api.get<BankLine>(`/bank-lines/${id}`);
      const recordIds = suggestions.find(({ kind }) => kind === 'ledger')?.records.map(record => record.id) ?? [];
      await this.api.post<void, BankLineMatch>(`/bank-lines/${id}/match`, { kind: 'ledger', recordIds });
    }
  }

  start(periodEnd: string): Promise<Reconciliation> {
    return this.api.post<Reconciliation, NewReconciliation>('/reconciliations', {
      bankAccountId: this.account.id,
      periodEnd,
      statementBalance: this.balance.toFixed(2),
    });
  }
}

async function loadAccount(api: ApiClient, account: BankAccount, today: Date): Promise<void> {
  const [paperMonth, closedMonth, previousMonth] = listDemoMonths(today).slice(-OPEN_MONTH_COUNT - 2);
  const [paperEnd, closedEnd, previousEnd] = [paperMonth, closedMonth, previousMonth].map(month =>
    getDateInMonth(month, 31),
  );
  const reconciler = new DemoReconciler(api, account);
  const lines = await reconciler.listLedgerLines(formatApiDate(today));
  const listRows = (month: DemoMonth) =>
    lines.filter(line => line.date.startsWith(month.period)).map(line => toStatementRow(line, account));

  await reconciler.reconcileByHand(
    paperEnd,
    lines.filter(line => line.date <= paperEnd),
  );
  await reconciler.importStatement(closedMonth, listRows(closedMonth));
  await reconciler.matchThrough(closedEnd);
  await api.post(`/reconciliations/${(await reconciler.start(closedEnd)).id}/finish`);

  const outstandingDate = getDateInMonth(previousMonth, FIRST_OUTSTANDING_DAY);
  const rows = listRows(previousMonth).filter(row => row.date < outstandingDate || Big(row.amount).gt(0));
  const hasFee = account.ledgerAccount.code === ACCOUNT_CODES.operatingAccount;
  await reconciler.importStatement(previousMonth, hasFee ? [...rows, { ...MONTHLY_FEE, date: previousEnd }] : rows);
  await reconciler.matchThrough(getDateInMonth(previousMonth, LAST_MATCHED_DAY));
  await reconciler.start(previousEnd);
}

/** Reconciles every account through the last closed month, and leaves the previous month a few matches from done. */
export const loadReconciliations = forEachEntity(async ({ members: { accountant }, today }, entity) => {
  await accountant.api.post<void, BankRuleInput>('/bank-rules', {
    entityId: entity.id,
    phrase: 'Service charge',
    direction: 'out',
    accountId: entity.accounts.get(ACCOUNT_CODES.bankFees),
  });
  for (const account of await accountant.api.listAll<BankAccount>('/bank-accounts', { entity: entity.id })) {
    await loadAccount(accountant.api, account, today);
  }
});
