import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

const CACHE_KEY_PREFIX = 'ledgerspan.cache.';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** For all organizations together. It leaves room for drafts in a browser's 5 MB, and fits Android's 2 MB row. */
export const MAX_CACHE_LENGTH = 1_200_000;
/** A save starts when a screen opens and refetches. The delay keeps it out of that screen's first frame. */
const SAVE_DELAY_MS = 250;

type PersistedQuery = DehydratedState['queries'][number];

export interface CacheIdentity {
  userId: string;
  orgId: string;
  organizationCount: number;
  version: number;
  /** Returns false once this cache has been invalidated, so that a delayed save cannot bring it back. */
  isCurrent(): boolean;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps a list's first page only, and drops the error of a refetch that failed after the data arrived. */
function trimQuery({ state, ...query }: PersistedQuery): PersistedQuery {
  const data = isInfiniteData(state.data)
    ? { pages: state.data.pages.slice(0, 1), pageParams: state.data.pageParams.slice(0, 1) }
    : state.data;
  return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}

/** Serializes the most recently fetched queries that fit in `maxLength` characters. */
export function serializeCache(client: PersistedClient, maxLength: number): string {
  let remainingLength = maxLength;
  const queries = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(query => {
      const { length } = JSON.stringify(query);
      // One large report must not displace everything else.
      const fits = length <= Math.min(remainingLength, maxLength / 3);
      remainingLength -= fits ? length : 0;
      return fits;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(identity: CacheIdentity): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: `${CACHE_KEY_PREFIX}${identity.userId}.${identity.orgId}`,
    serialize: async client => {
      await new Promise<void>(resolve => setTimeout(resolve, SAVE_DELAY_MS));
      return serializeCache(client, MAX_CACHE_LENGTH / identity.organizationCount);
    },
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      setItem: (key, value) => identity.isCurrent() && AsyncStorage.setItem(key, value),
      removeItem: key => AsyncStorage.removeItem(key),
    },
  });
  return {
    persister,
    maxAge: MAX_AGE_MS,
    buster: String(identity.version),
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined && query.meta?.isPersisted !== false,
      shouldDehydrateMutation: () => false,
    },
  };
}

export async function removePersistedCaches(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(keys.filter(key => key.startsWith(CACHE_KEY_PREFIX)));
}
