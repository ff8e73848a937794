import type { BillableItem } from '../../../api/generated/api.schemas';
import type { Option } from '../../../components';
import { toOptionalRecordOption } from '../../../components/records';
import { formatDate, formatDateRange } from '../../../utils/dates';
import { sumAmounts } from '../../../utils/money';
import { createLine, type LineValues } from './documentForm';

interface BillingTerms {
  account: Option;
  hourlyRate: string;
  /** An expense's cost is in the base currency, so an invoice in another leaves its price to the user. */
  isBaseCurrency: boolean;
}

function describeItems(items: BillableItem[]): string {
  const [{ date: from, hours, job, memberName, description }] = items;
  const to = items[items.length - 1].date;
  const parts = hours ? [job?.name, memberName] : [description];
  return [...parts, from === to ? formatDate(from) : formatDateRange({ from, to })].filter(Boolean).join(', ');
}

/** One line for each person's time on each job, and one for each expense. `items` are oldest first. */
export function createBillableLines(items: readonly BillableItem[], terms: BillingTerms): LineValues[] {
  const groups = new Map<string, BillableItem[]>();
  for (const item of items) {
    const key = item.hours ? `${item.job?.id} ${item.memberName}` : item.id;
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups.values()].map(group => {
    const [{ hours, amount, job }] = group;
    const cost = terms.isBaseCurrency && amount ? amount : '';
    return {
      ...createLine(),
      description: describeItems(group),
      account: terms.account,
      qty: hours ? sumAmounts(group.map(item => item.hours)) : '1',
      unitPrice: hours ? terms.hourlyRate : cost,
      job: toOptionalRecordOption(job),
      billableItemIds: group.map(item => item.id),
    };
  });
}
