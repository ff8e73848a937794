import type { ApprovalPolicy, MemberReference, SpendRequestDetail } from '../../src/api/generated/api.schemas';
import { APPROVER, createSpendRequestFixture, REQUESTER, WAITING_APPROVAL } from './spendFixtures';

export const COLLEAGUE: MemberReference = { userId: 'user-colleague', name: 'Tom Becker' };

/** COLLEAGUE's expense of USD 300, which waits for the signed-in member. */
export function createInboxRequest(overrides: Partial<SpendRequestDetail> = {}): SpendRequestDetail {
  return createSpendRequestFixture({
    requesterId: COLLEAGUE.userId,
    requester: COLLEAGUE,
    approval: { waitingFor: [REQUESTER], steps: [{ ...WAITING_APPROVAL.steps[0], approvers: [REQUESTER] }] },
    allowedActions: ['comment', 'approve', 'reject', 'request_changes'],
    ...overrides,
  });
}

/** Sends requests over USD 1,000 to APPROVER. */
export function createPolicyFixture(overrides: Partial<ApprovalPolicy> = {}): ApprovalPolicy {
  return {
    id: 'policy-1',
    position: 1,
    name: 'Large purchases',
    active: true,
    coverage: 'all requests over USD 1,000.00',
    conditions: {
      amountOver: '1000.00',
      types: [],
      entities: [],
      accounts: [],
      vendors: [],
      jobs: [],
      classes: [],
      requesters: [],
      isOverBudget: false,
    },
    steps: [{ kind: 'members', quorum: 'any', members: [APPROVER] }],
    remindAfterDays: 2,
    escalateAfterDays: 5,
    version: 3,
    allowedActions: ['edit', 'delete'],
    ...overrides,
  };
}
