import { QueryBoundary, Screen, ScrollBody, type QueryState } from '../../components';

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
