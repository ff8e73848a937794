import type {
  ApprovalDelegation,
  ApprovalPolicy,
  ApproverOptions,
  BulkDecision,
  BulkDecisionResult,
  SpendDecision,
  SpendRequestDetail,
  SpendStatus,
  Verdict,
} from '../../../src/api/generated/api.schemas';
import { findRecord, Refusal, type InMemoryServer } from '../InMemoryServer';
import { getPage } from '../pagination';
import { APPROVER, REQUESTER } from '../spendFixtures';
import { registerSpendHandlers } from './spend';

const VERSION_CONFLICT = { code: 'version_conflict', message: 'Someone changed this since you opened it.' };

const DECISIONS: Record<Verdict, { path: string; status: SpendStatus }> = {
  approve: { path: 'approve', status: 'approved' },
  reject: { path: 'reject', status: 'rejected' },
  request_changes: { path: 'request-changes', status: 'changes_requested' },
};

const APPROVER_OPTIONS: ApproverOptions = {
  members: [
    { ...REQUESTER, roleName: 'Admin' },
    { ...APPROVER, roleName: 'Approver' },
  ],
  roles: [{ id: 'approver', name: 'Approver' }],
};

export interface ApprovalRecords {
  requests?: SpendRequestDetail[];
  policies?: ApprovalPolicy[];
  delegations?: ApprovalDelegation[];
}

/** Serves decisions, and the reads of policies and delegations. The result lets a test change the requests. */
export function registerApprovalHandlers(server: InMemoryServer, records: ApprovalRecords = {}) {
  const { policies = [], delegations = [] } = records;
  const spend = registerSpendHandlers(server, records);
  const isCurrent = (id: string, version: number) =>
    spend.requests.some(request => request.id === id && request.version === version);

  for (const { path, status } of Object.values(DECISIONS)) {
    server.on<SpendDecision>(`POST /orgs/:orgId/spend/:id/${path}`, ({ params, body }) => {
      if (!isCurrent(params.id, body.version)) {
        throw new Refusal(409, VERSION_CONFLICT);
      }
      return spend.updateRequest(params.id, { status, allowedActions: [] });
    });
  }
  server.on<BulkDecision>('POST /orgs/:orgId/spend/decisions', ({ body }) => {
    const { status } = DECISIONS[body.verdict];
    const results = body.requests.map(({ id, version }): BulkDecisionResult => {
      if (!isCurrent(id, version)) {
        return { id, error: VERSION_CONFLICT };
      }
      spend.updateRequest(id, { status, allowedActions: [] });
      return { id, status };
    });
    return { results };
  });
  server.on('GET /orgs/:orgId/approvers', () => APPROVER_OPTIONS);
  server.on('GET /orgs/:orgId/member-options', request => getPage([REQUESTER, APPROVER], request));
  server.on('GET /orgs/:orgId/delegations', request => getPage(delegations, request));
  server.on('GET /orgs/:orgId/approval-policies', request => getPage(policies, request));
  server.on('GET /orgs/:orgId/approval-policies/:id', ({ params }) =>
    findRecord(policies, ({ id }) => id === params.id),
  );
  return spend;
}
