import Big from 'big.js';
import type { ApiMember } from '../../dev/api/organizations';
import type {
  BankAccountOverview,
  CloseCheckKey,
  CloseCheckRecord,
  PeriodReadiness,
  Reconciliation,
  SpendRequestDetail,
} from '../../src/api/generated/api.schemas';

/** These functions do through the API what the flows of spend, invoicing and banking do on screen. */
interface CloseScope {
  admin: ApiMember;
  entityId: string;
  lastDay: string;
}

const DRAFT_PATHS: Partial<Record<CloseCheckRecord['kind'], string>> = {
  journal_entry: '/journals',
  invoice: '/invoices',
  bill: '/bills',
};

async function listFailedRecords({ admin, entityId, lastDay }: CloseScope, key: CloseCheckKey) {
  const { checks } = await admin.api.get<PeriodReadiness>(`/periods/${lastDay.slice(0, 7)}/readiness`, {
    entity: entityId,
  });
  return checks.flatMap(check => (check.key === key ? check.records : []));
}

export async function approvePendingRequests(scope: CloseScope): Promise<void> {
  const { api } = scope.admin;
  for (const { id } of await listFailedRecords(scope, 'approvals')) {
    let request = await api.get<SpendRequestDetail>(`/spend/${id}`);
    while (request.status === 'submitted') {
      request = await api.post<SpendRequestDetail>(`/spend/${id}/approve`, {
        version: request.version,
        comment: 'For the close',
      });
    }
  }
}

export async function postDrafts(scope: CloseScope): Promise<void> {
  for (const { id, kind } of await listFailedRecords(scope, 'drafts')) {
    await scope.admin.api.post(`${DRAFT_PATHS[kind]}/${id}/post`, {});
  }
}

/** Clears every line by hand, against a statement that shows them all. */
export async function finishReconciliations(scope: CloseScope): Promise<void> {
  const { api } = scope.admin;
  for (const { id: bankAccountId } of await listFailedRecords(scope, 'bank_accounts')) {
    const { openReconciliationId } = await api.get<BankAccountOverview>(`/bank-accounts/${bankAccountId}`);
    const input = { bankAccountId, periodEnd: scope.lastDay, statementBalance: '0' };
    const path = `/reconciliations/${
      openReconciliationId ?? (await api.post<Reconciliation>('/reconciliations', input)).id
    }`;
    const cleared = await api.post<Reconciliation>(`${path}/clear`, { isCleared: true, through: scope.lastDay });
    const statementBalance = Big(cleared.statementBalance).minus(cleared.difference).toFixed();
    await api.patch(path, { version: cleared.version, statementBalance });
    await api.post(`${path}/finish`, {});
  }
}
