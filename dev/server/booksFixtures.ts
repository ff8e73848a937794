import type { ChartAccount, JournalEntry, JournalLine, LineSide, Period } from '../../src/api/generated/api.schemas';
import { US_ENTITY } from './fixtures';

export function createChartAccount(
  overrides: Pick<ChartAccount, 'code' | 'name'> & Partial<ChartAccount>,
): ChartAccount {
  return {
    id: `account-${overrides.code}`,
    entityId: US_ENTITY.id,
    type: 'expense',
    subtype: 'operating_expense',
    cashFlowClass: 'operating',
    active: true,
    hasPostings: false,
    isControl: false,
    isIntercompany: false,
    balance: '0.00',
    totalBalance: '0.00',
    baseCurrency: 'USD',
    hasChildren: false,
    level: 0,
    version: 1,
    allowedActions: ['view_ledger', 'edit', 'deactivate'],
    ...overrides,
  };
}

export const FREIGHT_ACCOUNT = createChartAccount({ code: '6200', name: 'Freight', totalBalance: '100.00' });

export const ACCRUAL_ACCOUNT = createChartAccount({
  code: '2300',
  name: 'Accrued expenses',
  type: 'liability',
  subtype: 'other_current_liability',
  totalBalance: '-100.00',
});

/** A USD line on Freight for a debit, and on Accrued expenses for a credit. */
export function createJournalLine(side: LineSide, amount: string, overrides: Partial<JournalLine> = {}): JournalLine {
  const account = side === 'debit' ? FREIGHT_ACCOUNT : ACCRUAL_ACCOUNT;
  return {
    id: `line-${side}`,
    account,
    accountId: account.id,
    side,
    debit: side === 'debit' ? amount : '0.00',
    credit: side === 'credit' ? amount : '0.00',
    baseAmount: amount,
    currency: 'USD',
    fxRate: '1',
    isPriorRate: false,
    ...overrides,
  };
}

export const DRAFT_ENTRY: JournalEntry = {
  id: 'entry-1',
  entityId: US_ENTITY.id,
  label: 'Draft',
  status: 'draft',
  source: 'manual',
  date: '2026-03-15',
  memo: 'March accrual',
  currency: 'USD',
  total: '100.00',
  accountNames: ['Freight', 'Accrued expenses'],
  attachmentCount: 0,
  autoReverse: false,
  lineCount: 2,
  lines: [createJournalLine('debit', '100.00'), createJournalLine('credit', '100.00')],
  createdAt: '2026-03-15T14:00:00Z',
  version: 3,
  allowedActions: ['edit', 'delete', 'post', 'duplicate', 'attach'],
};

export const POSTED_ENTRY: JournalEntry = {
  ...DRAFT_ENTRY,
  label: 'JE-0042',
  number: 42,
  status: 'posted',
  allowedActions: ['void', 'duplicate', 'repeat', 'attach'],
};

export const OPEN_PERIOD: Period = {
  entityId: US_ENTITY.id,
  month: '2026-03',
  status: 'open',
  entryCount: 12,
  draftCount: 0,
  confirmedNotReady: false,
  failedChecks: [],
  allowedActions: ['close'],
};
