import type { DecisionCounts, ListSpendRequestsParams, SpendSummary } from '../../../api/generated/api.schemas';
import type { EmptyStateProps, Sort } from '../../../components';

export interface InboxTab {
  value: string;
  label: string;
  params: ListSpendRequestsParams;
  defaultSort: Sort;
  getCount: (counts: Partial<SpendSummary & DecisionCounts>) => number | undefined;
  empty: EmptyStateProps;
}

const NEWEST_FIRST: Sort = { key: 'date', direction: 'desc' };

export const TO_APPROVE_TAB: InboxTab = {
  value: 'inbox',
  label: 'To approve',
  params: { view: 'inbox' },
  defaultSort: { key: 'date', direction: 'asc' },
  getCount: counts => counts.inboxCount,
  empty: {
    icon: 'check-all',
    tone: 'success',
    title: "You're all caught up",
    message: 'Requests that need your decision appear here as soon as they are submitted.',
  },
};

export const OWN_TAB: InboxTab = {
  value: 'yours',
  label: 'Yours',
  params: { view: 'mine', status: 'submitted' },
  defaultSort: NEWEST_FIRST,
  getCount: counts => counts.ownSubmittedCount,
  empty: {
    icon: 'timer-sand',
    title: 'None of your requests is waiting',
    message: 'Your own requests appear here while someone else decides them.',
  },
};

export const INBOX_TABS: InboxTab[] = [
  TO_APPROVE_TAB,
  OWN_TAB,
  {
    value: 'approved',
    label: 'Approved',
    params: { view: 'approved' },
    defaultSort: NEWEST_FIRST,
    getCount: counts => counts.approvedCount,
    empty: {
      icon: 'check-decagram-outline',
      title: 'Nothing approved yet',
      message: 'Approved requests are kept here.',
    },
  },
  {
    value: 'rejected',
    label: 'Rejected',
    params: { status: 'rejected' },
    defaultSort: NEWEST_FIRST,
    getCount: counts => counts.rejectedCount,
    empty: { icon: 'close-circle-outline', title: 'Nothing rejected', message: 'Rejected requests are kept here.' },
  },
];

export function toSortParam({ key, direction }: Sort): ListSpendRequestsParams['sort'] {
  if (key === 'amount') {
    return direction === 'desc' ? 'largest' : 'smallest';
  }
  return direction === 'desc' ? 'newest' : 'oldest';
}
