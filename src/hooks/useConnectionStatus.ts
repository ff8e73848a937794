import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);
const getIsOnline = () => onlineManager.isOnline();

export function useConnectionStatus(): { isOnline: boolean } {
  return { isOnline: useSyncExternalStore(subscribe, getIsOnline) };
}
