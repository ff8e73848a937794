import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage, isApiError } from '../../api/ApiError';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { formatRecentTime } from '../../utils/dates';
import { Banner } from '../feedback/Banner';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { CardSkeleton } from '../feedback/Skeleton';

/** The part of a `useQuery` or `useInfiniteQuery` result that the frames read. */
export interface QueryState<TData> {
  data: TData | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

function getErrorStatus(error: unknown): number | undefined {
  return isApiError(error) ? error.status : undefined;
}

/** The query's data, unless the server has since refused it: cached data must not outlive the access to it. */
export function getVisibleData<TData>(query: QueryState<TData>): TData | undefined {
  const status = getErrorStatus(query.error);
  return status === 403 || status === 404 ? undefined : query.data;
}

function describeFailure(query: QueryState<unknown>, isOnline: boolean): EmptyStateProps | undefined {
  const message = getErrorMessage(query.error);
  const status = getErrorStatus(query.error);
  const action = { label: 'Retry', variant: 'secondary', icon: 'refresh', onPress: () => query.refetch() } as const;
  if (status === 403) {
    return { icon: 'lock-outline', tone: 'neutral', title: "You don't have access", message };
  }
  if (status === 404) {
    return { icon: 'help-circle-outline', tone: 'neutral', title: "We couldn't find this", message };
  }
  if (!isOnline) {
    const offlineMessage = "This isn't saved on your device yet. It will load when you reconnect.";
    return { icon: 'cloud-off-outline', tone: 'warning', title: 'Not available offline', message: offlineMessage };
  }
  if (query.error && query.fetchStatus !== 'fetching') {
    return { icon: 'alert-circle-outline', tone: 'danger', title: "This didn't load", message, action };
  }
  return undefined;
}

/** Says that the figures on screen are stale because their refresh failed. The offline banner covers being offline. */
export function RefreshErrorBanner({ query, isInset }: { query: QueryState<unknown>; isInset?: boolean }) {
  const { isOnline } = useConnectionStatus();
  if (!query.error || !isOnline || getVisibleData(query) === undefined) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      isInset={isInset}
      message={`${getErrorMessage(query.error)} Showing data from ${formatRecentTime(query.dataUpdatedAt)}.`}
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}

interface QueryBoundaryProps<TData> {
  query: QueryState<TData>;
  children: (data: TData) => ReactNode;
  skeleton?: ReactNode;
  /** Shown in place of the children when `isEmpty` returns true. */
  empty?: EmptyStateProps;
  isEmpty?: (data: TData) => boolean;
  /** For use inside a card or sheet. */
  isCompact?: boolean;
}

/** Renders a query's data, or else its loading, empty, error, offline or no-access state. */
export function QueryBoundary<TData>(props: QueryBoundaryProps<TData>) {
  const { query, children, skeleton = <CardSkeleton />, empty, isEmpty, isCompact } = props;
  const { isOnline } = useConnectionStatus();
  const data = getVisibleData(query);
  if (data === undefined) {
    const failure = describeFailure(query, isOnline);
    return failure ? <EmptyState {...failure} isCompact={isCompact} /> : skeleton;
  }
  return empty && isEmpty?.(data) ? <EmptyState {...empty} isCompact={isCompact} /> : children(data);
}
