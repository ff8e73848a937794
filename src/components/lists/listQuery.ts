import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { QueryState } from '../frames/QueryBoundary';

interface ItemPage<TItem> {
  items: readonly TItem[];
}

export type ListData<TItem> = { pages: readonly ItemPage<TItem>[] } | ItemPage<TItem> | readonly TItem[];

/** The result of `useInfiniteQuery` over `{items, nextCursor}` pages, or of `useQuery` for `{items}` or an array. */
export interface ListQuery<TItem> extends QueryState<ListData<TItem>> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

/** Every loaded item of a list query's data. */
export function getListItems<TItem>(data: ListData<TItem> | undefined): readonly TItem[] {
  if (data === undefined) {
    return [];
  }
  if ('pages' in data) {
    return data.pages.flatMap(page => page.items);
  }
  return 'items' in data ? data.items : data;
}

interface ListQueryOptions<TPage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<TPage>;
  enabled?: boolean;
}

/** Pages through a keyset list. `queryKey` may be the generated key of the same request without a cursor. */
export function useListQuery<TPage extends { nextCursor?: string | null }>(options: ListQueryOptions<TPage>) {
  return useInfiniteQuery({
    queryKey: [...options.queryKey, 'pages'],
    queryFn: ({ pageParam, signal }) => options.fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor ?? undefined,
    enabled: options.enabled,
  });
}
