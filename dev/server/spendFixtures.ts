import type {
  ApprovalProgress,
  MemberReference,
  Permission,
  ReimbursementBatch,
  SpendOptions,
  SpendRequestDetail,
} from '../../src/api/generated/api.schemas';
import { createProfile, US_ENTITY } from './fixtures';

export const EMPLOYEE_PERMISSIONS: Permission[] = ['spend.create'];

/** The signed-in member of the default profile. */
export const REQUESTER: MemberReference = { userId: createProfile().id, name: 'Maya Okafor' };
export const APPROVER: MemberReference = { userId: 'user-approver', name: 'Priya Raman' };

export const MEALS_ACCOUNT = { id: 'account-meals', code: '6510', name: 'Meals' };
export const SUPPLIES_ACCOUNT = { id: 'account-supplies', code: '6310', name: 'Office supplies' };

export const SPEND_OPTIONS: SpendOptions = {
  categories: [SUPPLIES_ACCOUNT, MEALS_ACCOUNT],
  paymentAccounts: [{ id: 'account-card', name: 'Company card' }],
  allowanceRates: [
    { id: 'rate-2', entityId: US_ENTITY.id, kind: 'mileage', unit: 'mile', effectiveDate: '2026-01-01', rate: '0.725' },
    { id: 'rate-1', entityId: US_ENTITY.id, kind: 'mileage', unit: 'mile', effectiveDate: '2025-01-01', rate: '0.7' },
  ],
  categoryCaps: [{ id: 'cap-1', entityId: US_ENTITY.id, account: MEALS_ACCOUNT, amount: '150.00' }],
};

export const WAITING_APPROVAL: ApprovalProgress = {
  waitingFor: [APPROVER],
  steps: [
    {
      kind: 'default',
      status: 'current',
      title: 'An approver',
      reason: 'Any approver whose limit covers the amount can decide.',
      approvers: [APPROVER],
      signOffs: [],
      isEscalated: false,
    },
  ],
};

/** The signed-in member's expense of USD 300, which waits for APPROVER. */
export function createSpendRequestFixture(overrides: Partial<SpendRequestDetail> = {}): SpendRequestDetail {
  return {
    id: 'request-1',
    entityId: US_ENTITY.id,
    number: 'SR-0001',
    type: 'expense',
    status: 'submitted',
    requesterId: REQUESTER.userId,
    requester: REQUESTER,
    date: '2026-03-14',
    description: 'Client dinner',
    amount: '300.00',
    currency: 'USD',
    vendorName: 'Osteria Nove',
    lines: [{ account: MEALS_ACCOUNT, amount: '300.00' }],
    submittedAt: '2026-03-14T20:00:00Z',
    fxRate: '1',
    baseAmount: '300.00',
    groupAmount: '300.00',
    version: 2,
    flags: [],
    approval: WAITING_APPROVAL,
    isAboveOwnLimit: false,
    allowedActions: ['edit', 'withdraw', 'copy', 'comment'],
    budgets: [],
    activity: [],
    ...overrides,
  };
}

export const PAID_BATCH: ReimbursementBatch = {
  id: 'batch-1',
  entityId: US_ENTITY.id,
  number: 'RB-0001',
  date: '2026-03-20',
  status: 'paid',
  bankAccount: { id: 'bank-1', name: 'Operating account' },
  currency: 'USD',
  total: '300.00',
  items: [{ request: { id: 'request-1', code: 'SR-0001', name: 'Client dinner' }, payee: REQUESTER, amount: '300.00' }],
  entryId: 'entry-1',
  paidBy: APPROVER,
  version: 1,
  allowedActions: ['void'],
};
