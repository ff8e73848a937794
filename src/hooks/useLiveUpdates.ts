import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ChangeFeed } from '../api/changeFeed';
import { invalidateAllQueries } from '../api/queryClient';
import { startRefetchScheduler } from '../api/refetchScheduler';
import { useServices } from '../services/ServicesContext';
import { useOrganization } from './useOrganization';

/** Refetches what is on screen when anyone changes the organization. It pauses offline and in the background. */
export function useLiveUpdates(): void {
  const { orgId } = useOrganization();
  const { socketConnector } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const scheduler = startRefetchScheduler(() => invalidateAllQueries(queryClient));
    const feed = new ChangeFeed(socketConnector, orgId, scheduler.requestRefetch);
    let isActive = false;

    function updateConnection() {
      const wasActive = isActive;
      isActive = focusManager.isFocused() && onlineManager.isOnline();
      if (!isActive) {
        feed.disconnect();
      } else if (!wasActive) {
        void feed.connect();
      }
    }

    updateConnection();
    const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
    const unsubscribeFromConnection = onlineManager.subscribe(updateConnection);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromConnection();
      feed.disconnect();
      scheduler.stop();
    };
  }, [orgId, queryClient, socketConnector]);
}
