import type { BillableItem } from '../../../api/generated/api.schemas';
import type { Option } from '../../../components';
import { toOptionalRecordOption } from '../../../components/records';
import { formatDateRange } from '../../../utils/dates';
import { DEFAULT_DATE_STYLE } from '../../../utils/displayFormats';
import { sumAmounts } from '../../../utils/money';
import { createLine, type LineValues } from './documentForm';

interface BillingTerms {
  account: Option;
  hourlyRate: string;
  /** An expense's cost is in the base currency, so an invoice in another leaves its price to the user. */
  isBaseCurrency: boolean;
}

function describeItems(items: BillableItem[]): string {
  const [{ date: from, hours, job, description }] = items;
  const to = items[items.length - 1].date;
  const subject = hours ? `Time on ${job?.name}` : description;
  return [subject, formatDateRange({ from, to }, DEFAULT_DATE_STYLE)].filter(Boolean).join(', ');
}

/**
 * One line for each job's time, and one for each expense. `items` are oldest first. A line names no person, because
 * whoever reads the invoice could divide the job's labor cost by that person's hours.
 */
export function createBillableLines(items: readonly BillableItem[], terms: BillingTerms): LineValues[] {
  const groups = new Map<string, BillableItem[]>();
  for (const item of items) {
    const key = item.hours ? `time:${item.job?.id}` : item.id;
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
