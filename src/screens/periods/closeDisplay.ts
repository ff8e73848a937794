import { addMonths, format } from 'date-fns';
import type { CloseCheckKey, CloseTaskCounts, HealthScore } from '../../api/generated/api.schemas';
import type { BadgeProps } from '../../components';
import { toDate } from '../../utils/dates';
import { NO_VALUE } from '../../utils/money';
import { formatCount } from '../../utils/text';

type CloseState = Required<BadgeProps>;

const CLOSE_STATES = {
  closed: { label: 'Closed', tone: 'neutral', icon: 'lock-outline' },
  ready: { label: 'Ready', tone: 'success', icon: 'check-circle-outline' },
  notReady: { label: 'Not ready', tone: 'danger', icon: 'alert-circle-outline' },
  running: { label: 'In progress', tone: 'info', icon: 'clock-outline' },
} as const satisfies Record<string, CloseState>;

export const CLOSE_STATE_LEGEND: readonly CloseState[] = Object.values(CLOSE_STATES);

/** A month that has not ended is in progress, whatever its checks say. */
export function getCloseState(
  facts: { month: string; isClosed: boolean; isReady: boolean },
  today: string,
): CloseState {
  if (facts.isClosed) {
    return CLOSE_STATES.closed;
  }
  if (facts.month >= shiftMonth(today, 0)) {
    return CLOSE_STATES.running;
  }
  return facts.isReady ? CLOSE_STATES.ready : CLOSE_STATES.notReady;
}

/** The `YYYY-MM` that lies `monthCount` months after the month of `date`. */
export function shiftMonth(date: string, monthCount: number): string {
  return format(addMonths(toDate(date), monthCount), 'yyyy-MM');
}

export function formatScore({ percent }: HealthScore): string {
  return percent == null ? NO_VALUE : `${percent}%`;
}

export function formatPassedCount({ passedCount, failedCount }: HealthScore): string {
  return `${passedCount} of ${formatCount(passedCount + failedCount, 'check')} passed`;
}

export function formatTaskCounts({ totalCount, signedOffCount, overdueCount }: CloseTaskCounts): string {
  const progress = `${signedOffCount} of ${formatCount(totalCount, 'task')} signed off`;
  return overdueCount > 0 ? `${progress}, ${overdueCount} overdue` : progress;
}

const FAILURE_LABELS: Record<CloseCheckKey, (count: number) => string> = {
  drafts: count => formatCount(count, 'unposted draft'),
  approvals: count => formatCount(count, 'pending approval'),
  bank_accounts: count => formatCount(count, 'unreconciled account'),
  control_accounts: count => formatCount(count, 'control account difference'),
  intercompany: count => formatCount(count, 'unmatched intercompany item'),
  revaluation: () => 'Revaluation to run',
  depreciation: () => 'Depreciation to run',
  suspense: count => formatCount(count, 'holding account to clear', 'holding accounts to clear'),
  unusual_signs: count => formatCount(count, 'unusual sign'),
  summaries: () => 'Summaries differ from lines',
  audit_chain: () => 'Audit chain broken',
};

export function formatFailure({ key, failureCount }: { key: CloseCheckKey; failureCount: number }): string {
  return FAILURE_LABELS[key](failureCount);
}
