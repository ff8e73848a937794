import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { getConnectionStatus, setHasNetwork, subscribeToConnectionStatus } from './connectionStatus';
import { checkServerHealth } from './httpClient';

const HEALTH_CHECK_INTERVAL_MS = 3000;

/** Keeps the connection status, and react-query's online and focus state, current until the result is called. */
export function startConnectionMonitor(): () => void {
  let healthCheckTimer: ReturnType<typeof setInterval> | undefined;

  // NetInfo's own reachability test polls a third-party address; the API's /health replaces it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    setHasNetwork(isConnected !== false);
    if (getConnectionStatus() === 'unreachable') {
      void checkServerHealth();
    }
  });

  function applyConnectionStatus(): void {
    const isOnline = getConnectionStatus() === 'online';
    onlineManager.setOnline(isOnline);
    clearInterval(healthCheckTimer);
    if (!isOnline) {
      healthCheckTimer = setInterval(checkServerHealth, HEALTH_CHECK_INTERVAL_MS);
    }
  }
  // Replaces react-query's listener for the browser's online event, which knows nothing about the server.
  onlineManager.setEventListener(() => undefined);
  applyConnectionStatus();
  const unsubscribeFromStatus = subscribeToConnectionStatus(applyConnectionStatus);
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    clearInterval(healthCheckTimer);
    unsubscribeFromNetwork();
    unsubscribeFromStatus();
    appStateSubscription?.remove();
  };
}
