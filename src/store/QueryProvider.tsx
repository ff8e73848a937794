import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { createQueryClient, invalidateAllQueries } from '../api/queryClient';
import { createPersistOptions } from '../api/queryPersistence';
import { subscribeToWrites } from '../api/sendRequest';
import { selectMembership, useSessionStore, type SessionState } from './sessionStore';

function selectCacheKey(state: SessionState): string {
  return [state.profile?.id, selectMembership(state)?.orgId, state.cacheVersion].join();
}

function createSessionPersistOptions() {
  const state = useSessionStore.getState();
  const membership = selectMembership(state);
  if (!state.profile || !membership) {
    return null;
  }
  return createPersistOptions({
    userId: state.profile.id,
    orgId: membership.orgId,
    organizationCount: state.profile.memberships.length,
    version: state.cacheVersion,
    isCurrent: () => useSessionStore.getState().cacheVersion === state.cacheVersion,
  });
}

function SessionQueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createSessionPersistOptions);

  useEffect(() => {
    const unsubscribe = subscribeToWrites(() => invalidateAllQueries(queryClient));
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [queryClient]);

  return persistOptions ? (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

/** Gives each user and organization a cache of its own. `children` remount when either changes or access is lost. */
export function QueryProvider({ children }: PropsWithChildren) {
  return <SessionQueryProvider key={useSessionStore(selectCacheKey)}>{children}</SessionQueryProvider>;
}
