import { useSyncExternalStore } from 'react';
import { getConnectionStatus, subscribeToConnectionStatus, type ConnectionStatus } from '../api/connectionStatus';

export function useConnectionStatus(): { status: ConnectionStatus; isOnline: boolean } {
  // With a constant getter, React 19.2 misses a change that happens while an Activity hides the component.
  const status = useSyncExternalStore(subscribeToConnectionStatus, () => getConnectionStatus());
  return { status, isOnline: status === 'online' };
}
