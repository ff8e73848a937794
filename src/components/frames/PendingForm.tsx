import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { QueryBoundary, type QueryState } from './QueryBoundary';

/** Hides cached data until it is refetched, so that a form never opens on an outdated version. */
export function omitCachedData<TData>(query: QueryState<TData> & { isFetchedAfterMount: boolean }): QueryState<TData> {
  return { ...query, data: query.isFetchedAfterMount ? query.data : undefined };
}

/** The loading or failed state of a form that cannot start until `queries` have data. */
export function PendingForm({ title, queries }: { title: string; queries: QueryState<unknown>[] }) {
  const query = queries.find(({ error }) => error) ?? queries.find(({ data }) => data === undefined) ?? queries[0];
  return (
    <Screen title={title} leading="close">
      <ScrollBody isNarrow>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
