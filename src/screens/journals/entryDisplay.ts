import { addMonths, startOfMonth } from 'date-fns';
import type { EntryStatus, JournalEntrySummary, LedgerLine } from '../../api/generated/api.schemas';
import type { BadgeProps } from '../../components';
import { formatDate, toDate } from '../../utils/dates';

export const ENTRY_STATUS_BADGES: Record<EntryStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'warning' },
  posted: { label: 'Posted', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};

export function getEntryTitle({ memo, party, accountNames }: JournalEntrySummary): string {
  return memo || party?.name || accountNames.join(', ');
}

export function listDimensionNames(line: Pick<LedgerLine, 'customer' | 'job' | 'product' | 'class'>): string[] {
  return [line.customer, line.job, line.product, line.class].flatMap(record => record?.name ?? []);
}

/** The day on which an accrual dated `date` reverses. */
export function formatReversalDate(date: string): string {
  return formatDate(startOfMonth(addMonths(toDate(date), 1)));
}
