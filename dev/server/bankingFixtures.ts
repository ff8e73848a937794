import type { BankAccountOverview, BankLine, MatchRecord, Reconciliation } from '../../src/api/generated/api.schemas';
import { US_ENTITY } from './fixtures';

export const BANK_ACCOUNT: BankAccountOverview = {
  id: 'bank-1',
  entityId: US_ENTITY.id,
  name: 'Operating',
  kind: 'bank',
  currency: 'USD',
  ledgerAccountId: 'account-1010',
  ledgerAccount: { id: 'account-1010', code: '1010', name: 'Operating account' },
  feedStatus: 'none',
  version: 1,
  ledgerBalance: '900.00',
  hasLines: true,
  unmatchedCount: 1,
  allowedActions: ['edit', 'import', 'reconcile'],
};

export const OPEN_INVOICE: MatchRecord = {
  id: 'invoice-1',
  kind: 'document',
  label: 'INV-1042',
  name: 'Alder Clinics',
  date: '2026-03-01',
  amount: '500.00',
  currency: 'USD',
};

export const BANK_LINE: BankLine = {
  id: 'line-1',
  entityId: US_ENTITY.id,
  bankAccountId: BANK_ACCOUNT.id,
  date: '2026-03-20',
  postingDate: '2026-03-20',
  amount: '500.00',
  currency: 'USD',
  description: 'ACH ALDER INV-1042',
  status: 'unmatched',
  matchedLines: [],
  suggestions: [
    {
      kind: 'document',
      records: [OPEN_INVOICE],
      otherLines: [],
      reasons: ['amount', 'reference'],
      isUnambiguous: true,
    },
  ],
  allowedActions: ['match', 'categorize', 'exclude'],
};

export const OPEN_RECONCILIATION: Reconciliation = {
  id: 'reconciliation-1',
  entityId: US_ENTITY.id,
  bankAccountId: BANK_ACCOUNT.id,
  bankAccount: { id: BANK_ACCOUNT.id, name: BANK_ACCOUNT.name },
  accountKind: 'bank',
  currency: 'USD',
  status: 'open',
  periodEnd: '2026-03-31',
  statementBalance: '1005.00',
  previousBalance: '0.00',
  clearedAmount: '1000.00',
  difference: '5.00',
  unmatchedCount: 1,
  version: 1,
  allowedActions: ['edit'],
};
