import { max, startOfMonth, subDays } from 'date-fns';
import type {
  Document,
  DocumentInput,
  KpiSelection,
  NewInsightExplanation,
  PreferenceChanges,
} from '../../../src/api/generated/api.schemas';
import { ACCOUNT_CODES, type AccountName } from '../activity/plannedEntry';
import { formatApiDate, listDemoMonths } from '../calendar';
import type { DemoStep } from '../context';

interface UnusualBill {
  vendorCode: string;
  reference: string;
  description: string;
  account: AccountName;
  amount: number;
  isJobWork?: boolean;
}

/** The parent's costs of the current month that its usual trading does not explain. */
// prettier-ignore
const UNUSUAL_BILLS: UnusualBill[] = [
  { vendorCode: 'V-HAR', reference: 'HF-21951', description: 'Crane and oversize delivery', account: 'freight', amount: 3_900, isJobWork: true },
  { vendorCode: 'V-HAR', reference: 'HF-21966', description: 'Night delivery of poles', account: 'freight', amount: 2_400, isJobWork: true },
  { vendorCode: 'V-CIR', reference: 'CS-99020', description: 'Lighting design suite, annual license', account: 'software', amount: 5_400 },
];

const EXPLANATIONS: [AccountName, string][] = [
  ['freight', 'The poles needed a crane and a night road closure. We will recharge both with the next change order.'],
  ['software', 'First annual license of the design suite, which brings most design work in house.'],
];

const CONSOLIDATED_TARGETS: KpiSelection['items'] = [
  { source: { type: 'built_in', kind: 'working_capital' }, target: '1500000' },
  { source: { type: 'built_in', kind: 'current_ratio' }, target: '2' },
  { source: { type: 'built_in', kind: 'days_sales_outstanding' }, target: '30' },
  { source: { type: 'built_in', kind: 'days_payables_outstanding' } },
];

const FAVORITE_REPORTS = ['ProfitAndLoss', 'Profitability', 'ReceivablesAging'];

export const loadInsights: DemoStep = async ({ members, today, entities: [entity] }) => {
  const { admin, accountant, staff, viewer } = members;
  const getAccountId = (name: AccountName) => entity.accounts.get(ACCOUNT_CODES[name]);
  const jobId = entity.jobs.get(entity.profile.jobs[entity.profile.jobs.length - 1].code);
  const date = formatApiDate(max([startOfMonth(today), subDays(today, 3)]));
  for (const { vendorCode, reference, description, account, amount, isJobWork } of UNUSUAL_BILLS) {
    const line = { description, qty: '1', unitPrice: String(amount), accountId: getAccountId(account) };
    const draft = await staff.api.post<Document, DocumentInput>('/bills', {
      entityId: entity.id,
      partyId: entity.vendors.get(vendorCode),
      date,
      reference,
      lines: [isJobWork ? { ...line, jobId, classId: entity.classes.get('INS') } : line],
    });
    await staff.api.post(`/bills/${draft.id}/post`, {});
  }

  const [month] = listDemoMonths(today).slice(-1);
  for (const [account, note] of EXPLANATIONS) {
    const explanation = { entityId: entity.id, accountId: getAccountId(account), month: month.period, note };
    await accountant.api.post<unknown, NewInsightExplanation>('/insight-explanations', explanation);
  }
  for (const { api } of [admin, accountant, viewer]) {
    await api.patch<void, KpiSelection>('/kpis', { items: CONSOLIDATED_TARGETS });
    await api.patch<unknown, PreferenceChanges>('/preferences', { favoriteReports: FAVORITE_REPORTS });
  }
};
