/** `offline`: the device has no network. `unreachable`: it has one, but the server does not answer. */
export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

let hasNetwork = true;
let isServerReachable = true;
const listeners = new Set<() => void>();

export function getConnectionStatus(): ConnectionStatus {
  if (!hasNetwork) {
    return 'offline';
  }
  return isServerReachable ? 'online' : 'unreachable';
}

export function subscribeToConnectionStatus(listener: () => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function applyChange(change: () => void): void {
  const previousStatus = getConnectionStatus();
  change();
  if (getConnectionStatus() !== previousStatus) {
    listeners.forEach(listener => listener());
  }
}

export function setHasNetwork(value: boolean): void {
  applyChange(() => {
    hasNetwork = value;
  });
}

export function setServerReachable(value: boolean): void {
  applyChange(() => {
    isServerReachable = value;
  });
}
