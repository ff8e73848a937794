/** The worker downloads every screen when it installs, which must not compete with the first one. */
const REGISTRATION_DELAY_MS = 3000;

export function registerServiceWorker(): void {
  // Some browsers have no service workers in private windows. The app then needs the network to start.
  if (!('serviceWorker' in navigator)) {
    return;
  }
  setTimeout(() => {
    navigator.serviceWorker
      .register('/service-worker.js')
      .catch(error => console.warn('Service worker registration failed', error));
  }, REGISTRATION_DELAY_MS);
}
