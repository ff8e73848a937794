import { addDays, format, subDays } from 'date-fns';
import type {
  ApprovalPolicyInput,
  CategoryCapInput,
  NewAllowanceRate,
  NewApprovalDelegation,
  NewReimbursementBatch,
  NewSpendRequest,
  SpendDecision,
  SpendRequestDetail,
} from '../../../src/api/generated/api.schemas';
import type { ApiMember } from '../../api/organizations';
import { ACCOUNT_CODES } from '../activity/plannedEntry';
import { formatApiDate, listDemoMonths } from '../calendar';
import { type DemoContext, type DemoEntity, forEachEntity } from '../context';
import { drawReceiptPicture } from '../receiptPicture';
import { listSpendSamples, type SpendSample } from '../spendSamples';

const MEALS_ACCOUNT_CODE = '6320';
const PAYMENT_DAYS_AGO = 30;

const POLICIES: ApprovalPolicyInput[] = [
  {
    name: 'Large purchases',
    conditions: { types: ['purchase'], amountOver: '2000' },
    steps: [{ kind: 'requester_manager' }, { kind: 'role', roleId: 'admin' }],
  },
  {
    name: 'Over budget',
    conditions: { isOverBudget: true, amountOver: '1000' },
    steps: [{ kind: 'role', roleId: 'admin' }],
  },
];

export async function loadApprovalPolicies({ members }: DemoContext): Promise<void> {
  for (const policy of POLICIES) {
    await members.admin.api.post('/approval-policies', policy);
  }
}

/** The dates are in the future, so that the demo's requests keep their usual approvers. */
export async function loadDelegation({ members: { admin, approver }, today }: DemoContext): Promise<void> {
  await approver.api.post<unknown, NewApprovalDelegation>('/delegations', {
    delegateId: admin.userId,
    startDate: formatApiDate(addDays(today, 21)),
    endDate: formatApiDate(addDays(today, 28)),
  });
}

export const loadSpendSettings = forEachEntity(async ({ members: { accountant }, today }, entity) => {
  const common = { entityId: entity.id, effectiveDate: formatApiDate(listDemoMonths(today)[0].start) };
  const mileage = entity.baseCurrency === 'EUR' ? { unit: 'km', rate: '0.30' } : { unit: 'mile', rate: '0.55' };
  const rates: NewAllowanceRate[] = [
    { ...common, kind: 'mileage', ...mileage },
    { ...common, kind: 'per_diem', unit: 'day', rate: '45' },
  ];
  for (const rate of rates) {
    await accountant.api.post('/allowance-rates', rate);
  }
  const cap: CategoryCapInput = {
    entityId: entity.id,
    accountId: entity.accounts.get(MEALS_ACCOUNT_CODE),
    amount: '350',
  };
  await accountant.api.post('/category-caps', cap);
});

async function createDraft({ members, today }: DemoContext, entity: DemoEntity, sample: SpendSample) {
  const { api } = members[sample.requester];
  const { type, description, vendorName, amount } = sample;
  const [date, currency] = [subDays(today, sample.daysAgo), entity.baseCurrency];
  const hasReceipt = type !== 'purchase' && sample.receiptTotal !== null && vendorName !== undefined;
  const total = sample.receiptTotal ?? amount;
  const line = {
    accountId: entity.accounts.get(sample.accountCode),
    jobId: sample.isForJob ? entity.jobs.get(entity.profile.jobs[entity.profile.jobs.length - 1].code) : undefined,
    ...(sample.isMileage ? { allowanceKind: 'mileage' as const, quantity: amount } : { amount }),
  };
  const draft = await api.post<SpendRequestDetail, NewSpendRequest>('/spend', {
    entityId: entity.id,
    date: formatApiDate(date),
    type,
    description,
    vendorName,
    currency,
    lines: [line],
    ocrData: hasReceipt ? { vendor: vendorName, date: formatApiDate(date), total } : undefined,
  });
  if (hasReceipt) {
    const data = drawReceiptPicture({
      vendor: vendorName,
      date: format(date, 'd MMM yyyy'),
      item: description,
      total,
      currency,
    });
    const params = { recordType: 'spend_request', recordId: draft.id, fileName: 'receipt.png' };
    await api.sendRequest({ method: 'POST', url: '/attachments', params, data });
  }
  return draft;
}

/** Decides as the first of the demo's members whom the request waits for. */
function decideRequest({ members }: DemoContext, request: SpendRequestDetail, verb: string, comment?: string) {
  const isAwaited = (member: ApiMember) => request.approval?.waitingFor.some(({ userId }) => userId === member.userId);
  const { api } = isAwaited(members.approver) ? members.approver : members.admin;
  return api.post<SpendRequestDetail, SpendDecision>(`/spend/${request.id}/${verb}`, {
    version: request.version,
    comment,
  });
}

async function loadSample(context: DemoContext, entity: DemoEntity, sample: SpendSample): Promise<SpendRequestDetail> {
  const draft = await createDraft(context, entity, sample);
  if (sample.outcome === 'draft') {
    return draft;
  }
  let request = await context.members[sample.requester].api.post<SpendRequestDetail>(`/spend/${draft.id}/submit`);
  switch (sample.outcome) {
    case 'submitted':
      return request;
    case 'signedOff':
      return decideRequest(context, request, 'approve', sample.comment);
    case 'sentBack':
      return decideRequest(context, request, 'request-changes', sample.comment);
    case 'rejected':
      return decideRequest(context, request, 'reject', sample.comment);
    default:
      while (request.status === 'submitted') {
        request = await decideRequest(context, request, 'approve');
      }
      return request;
  }
}

export const loadSpend = forEachEntity(async (context, entity) => {
  const samples = listSpendSamples(context.entities.indexOf(entity));
  const paidRequestIds: string[] = [];
  for (const sample of [...samples].sort((first, second) => second.daysAgo - first.daysAgo)) {
    const { id } = await loadSample(context, entity, sample);
    if (sample.outcome === 'paid') {
      paidRequestIds.push(id);
    }
  }
  await context.members.accountant.api.post<unknown, NewReimbursementBatch>('/reimbursement-batches', {
    entityId: entity.id,
    date: formatApiDate(subDays(context.today, PAYMENT_DAYS_AGO)),
    bankAccountId: entity.bankAccounts.get(ACCOUNT_CODES.operatingAccount),
    requestIds: paidRequestIds,
  });
});
