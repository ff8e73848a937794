import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { serializeCache } from './queryPersistence';

function persistQueries(dataByName: Record<string, unknown>, maxLength: number) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  Object.entries(dataByName).forEach(([name, data], index) =>
    queryClient.setQueryData([name], data, { updatedAt: index + 1 }),
  );
  const serialized = serializeCache({ timestamp: 1, buster: '', clientState: dehydrate(queryClient) }, maxLength);
  const { queries } = (JSON.parse(serialized) as PersistedClient).clientState;
  return Object.fromEntries(queries.map(query => [query.queryKey[0], query.state.data]));
}

it('drops the oldest queries beyond the size limit', () => {
  const data = 'x'.repeat(9000);
  const persisted = persistQueries({ first: data, second: data, third: data, fourth: data }, 30_000);
  expect(Object.keys(persisted)).toEqual(['fourth', 'third', 'second']);
});

it('skips a query that would take over a third of the limit', () => {
  const persisted = persistQueries({ small: 'x', large: 'x'.repeat(11_000) }, 30_000);
  expect(Object.keys(persisted)).toEqual(['small']);
});

it('keeps only the first page of a list', () => {
  const persisted = persistQueries({ list: { pages: ['one', 'two'], pageParams: [null, '50'] } }, 30_000);
  expect(persisted.list).toEqual({ pages: ['one'], pageParams: [null] });
});
