import type { ServerRequest } from './InMemoryServer';

const DEFAULT_LIMIT = 50;

/** Returns the page of `items` that the request's `cursor` and `limit` select. */
export function getPage<Item>(items: Item[], { query }: Pick<ServerRequest, 'query'>) {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_LIMIT);
  return { items: items.slice(startIndex, endIndex), nextCursor: endIndex < items.length ? String(endIndex) : null };
}
