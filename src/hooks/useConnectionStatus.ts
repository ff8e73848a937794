import { useSyncExternalStore } from 'react';
import { getConnectionStatus, subscribeToConnectionStatus, type ConnectionStatus } from '../api/connectionStatus';

export function useConnectionStatus(): { status: ConnectionStatus; isOnline: boolean } {
  const status = useSyncExternalStore(subscribeToConnectionStatus, getConnectionStatus);
  return { status, isOnline: status === 'online' };
}
