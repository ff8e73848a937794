import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Services } from '../src/services/types';
import { SESSION_STORAGE_KEY, useSessionStore, type SessionState } from '../src/store/sessionStore';
import './page.css';

/** Tabs share the refresh cookie, so when one signs out or changes user, the others must follow. */
function reloadOnUserChange({ key, newValue }: StorageEvent): void {
  if (key !== SESSION_STORAGE_KEY && key !== null) {
    return;
  }
  const storedSession: { state: SessionState } | null = newValue ? JSON.parse(newValue) : null;
  if (storedSession?.state.profile?.id !== useSessionStore.getState().profile?.id) {
    window.location.reload();
  }
}

export function renderApp(services: Services, signInFooter?: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no element with the ID "root".');
  }
  window.addEventListener('storage', reloadOnUserChange);
  createRoot(container).render(<App services={services} apiBaseUrl="" signInFooter={signInFooter} />);
}
