import type {
  NewSpendRequest,
  ReimbursementBatch,
  SpendOptions,
  SpendRequestDetail,
  SpendRequestPage,
  SpendSummary,
  VendorSuggestion,
} from '../../../src/api/generated/api.schemas';
import { sumAmounts } from '../../../src/utils/money';
import { matchesSearch } from '../../../src/utils/text';
import { findRecord, type InMemoryServer } from '../InMemoryServer';
import { getPage } from '../pagination';
import { createSpendRequestFixture, PAID_BATCH, REQUESTER, SPEND_OPTIONS, WAITING_APPROVAL } from '../spendFixtures';
import { registerAttachmentHandlers } from './books';

type RequestState = Partial<SpendRequestDetail>;

const DRAFT_STATE: RequestState = {
  status: 'draft',
  approval: null,
  allowedActions: ['edit', 'attach', 'delete', 'submit', 'copy'],
};
const SUBMITTED_STATE: RequestState = {
  status: 'submitted',
  approval: WAITING_APPROVAL,
  allowedActions: ['edit', 'withdraw', 'copy', 'comment'],
};

const VIEW_FILTERS: Record<string, (request: SpendRequestDetail) => boolean> = {
  all: () => true,
  mine: request => request.requesterId === REQUESTER.userId,
  inbox: request => request.allowedActions.includes('approve'),
  approved: request => ['approved', 'paid', 'closed'].includes(request.status),
  payable: request => request.status === 'approved' && request.type === 'reimbursement',
};

function toRequestState({ type, date, description, currency, vendorName, lines = [] }: NewSpendRequest): RequestState {
  return { type, date, description, currency, vendorName, amount: sumAmounts(lines.map(line => line.amount)) };
}

function summarizeRequests(requests: SpendRequestDetail[]): SpendSummary {
  const own = requests.filter(VIEW_FILTERS.mine);
  const inbox = requests.filter(VIEW_FILTERS.inbox);
  const owed = own.filter(VIEW_FILTERS.payable).map(request => request.baseAmount);
  const countOwn = (status: string) => own.filter(request => request.status === status).length;
  return {
    inboxCount: inbox.length,
    inboxAmount: sumAmounts(inbox.map(request => request.groupAmount)),
    ownDraftCount: countOwn('draft'),
    ownSubmittedCount: countOwn('submitted'),
    ownChangesRequestedCount: countOwn('changes_requested'),
    owedToMember: owed.length > 0 ? [{ currency: 'USD', amount: sumAmounts(owed) }] : [],
  };
}

export function registerSpendSummaryHandler(server: InMemoryServer, requests: SpendRequestDetail[] = []): void {
  server.on('GET /orgs/:orgId/spend/summary', () => summarizeRequests(requests));
  server.on('GET /orgs/:orgId/spend/decision-counts', () => ({
    approvedCount: requests.filter(VIEW_FILTERS.approved).length,
    rejectedCount: requests.filter(request => request.status === 'rejected').length,
  }));
}

function registerBatchHandlers(server: InMemoryServer, batches: ReimbursementBatch[]): void {
  const findBatch = (id: string) => findRecord(batches, batch => batch.id === id);
  server.on('GET /orgs/:orgId/reimbursement-batches', request => getPage(batches, request));
  server.on('GET /orgs/:orgId/reimbursement-batches/:id', ({ params }) => findBatch(params.id));
  server.on('POST /orgs/:orgId/reimbursement-batches', () => {
    batches.push({ ...PAID_BATCH });
    return PAID_BATCH;
  });
  server.on('POST /orgs/:orgId/reimbursement-batches/:id/void', ({ params }) =>
    Object.assign(findBatch(params.id), { status: 'void', allowedActions: [] }),
  );
}

export interface SpendRecords {
  requests?: SpendRequestDetail[];
  batches?: ReimbursementBatch[];
  options?: SpendOptions;
}

/** Serves the requester's routes, attachments and batches. The result lets further handlers change the requests. */
export function registerSpendHandlers(server: InMemoryServer, records: SpendRecords = {}) {
  const requests = (records.requests ?? []).map(request => ({ ...request }));
  const findRequest = (id: string) => findRecord(requests, request => request.id === id);
  const updateRequest = (id: string, changes: RequestState) =>
    Object.assign(findRequest(id), changes, { version: findRequest(id).version + 1 });

  server.on('GET /orgs/:orgId/spend', (request): SpendRequestPage => {
    const { view = 'all', status, type, search = '' } = request.query;
    const matches = (item: SpendRequestDetail) =>
      (!status || item.status === status) && (!type || item.type === type) && matchesSearch(item.description, search);
    return getPage(requests.filter(VIEW_FILTERS[view]).filter(matches), request);
  });
  server.on('GET /orgs/:orgId/spend/:id', ({ params }) => findRequest(params.id));
  registerSpendSummaryHandler(server, requests);
  server.on<NewSpendRequest>('POST /orgs/:orgId/spend', ({ body }) => {
    const position = requests.length + 1;
    const identity = { id: `request-${position}`, number: `SR-${String(position).padStart(4, '0')}`, version: 1 };
    requests.push(createSpendRequestFixture({ ...toRequestState(body), ...DRAFT_STATE, ...identity }));
    return requests.at(-1);
  });
  server.on<NewSpendRequest>('POST /orgs/:orgId/spend/preview', ({ body }) =>
    createSpendRequestFixture({ ...toRequestState(body), flags: [{ kind: 'missing_receipt', message: 'No receipt' }] }),
  );
  server.on<NewSpendRequest>('PATCH /orgs/:orgId/spend/:id', ({ params, body }) =>
    updateRequest(params.id, toRequestState(body)),
  );
  server.on('DELETE /orgs/:orgId/spend/:id', ({ params }) => {
    requests.splice(requests.indexOf(findRequest(params.id)), 1);
  });
  server.on('POST /orgs/:orgId/spend/:id/submit', ({ params }) => updateRequest(params.id, SUBMITTED_STATE));
  server.on('POST /orgs/:orgId/spend/:id/withdraw', ({ params }) => updateRequest(params.id, DRAFT_STATE));
  server.on('GET /orgs/:orgId/spend-options', () => records.options ?? SPEND_OPTIONS);
  server.on('GET /orgs/:orgId/spend-options/vendor', ({ query }): VendorSuggestion => {
    return { account: requests.find(request => request.vendorName === query.vendorName)?.lines[0].account };
  });
  registerAttachmentHandlers(server);
  registerBatchHandlers(
    server,
    (records.batches ?? []).map(batch => ({ ...batch })),
  );
  return { requests, updateRequest };
}
