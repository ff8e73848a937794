import { useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { recordReportDate } from '../store/sessionActions';
import { useSessionStore } from '../store/sessionStore';
import { useConnectionStatus } from './useConnectionStatus';
import { useEntityScope } from './useEntityScope';

/**
 * The date that a report runs to by default: today, or without a connection the day on which this screen last loaded.
 * The date is part of the report's query key, so today's would miss everything that was cached on an earlier day.
 */
export function useReportDate(entityId?: string): string {
  const { orgId, entityParam, today } = useEntityScope(entityId);
  const screenKey = [useRoute().name, orgId, entityParam].join();
  const loadedDate = useSessionStore(state => state.reportDates[screenKey]);
  const queryCache = useQueryClient().getQueryCache();
  const { isOnline } = useConnectionStatus();

  useEffect(
    () =>
      queryCache.subscribe(event => {
        if (event.type === 'updated' && event.action.type === 'success' && event.query.queryHash.includes(today)) {
          recordReportDate(screenKey, today);
        }
      }),
    [queryCache, screenKey, today],
  );

  return isOnline ? today : loadedDate ?? today;
}
