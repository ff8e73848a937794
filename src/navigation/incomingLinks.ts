import { Linking } from 'react-native';
import { isContentHidden, useAppLockStore } from '../store/appLock';

/** The last link that arrived behind the app lock. */
let deferredUrl: string | null = null;

function takeDeferredUrl(): string | null {
  const url = deferredUrl;
  deferredUrl = null;
  return url;
}

/** Runs for the app's lifetime, because no navigator is mounted behind the lock of a cold start. */
export function startLinkDeferral(): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    deferredUrl = isContentHidden() ? url : null;
  });
  return () => {
    subscription.remove();
    deferredUrl = null;
  };
}

export async function getInitialUrl(): Promise<string | null | undefined> {
  return takeDeferredUrl() ?? Linking.getInitialURL();
}

/** Calls `openUrl` with each incoming link. A link that arrives behind the app lock waits for the unlock. */
export function subscribeToLinks(openUrl: (url: string) => void): () => void {
  const linkSubscription = Linking.addEventListener('url', ({ url }) => {
    if (!isContentHidden()) {
      openUrl(url);
    }
  });
  const unsubscribeFromLock = useAppLockStore.subscribe(() => {
    const url = isContentHidden() ? null : takeDeferredUrl();
    if (url) {
      openUrl(url);
    }
  });
  return () => {
    linkSubscription.remove();
    unsubscribeFromLock();
  };
}
