import type { TokenStore } from '../../src/services/types';

/** The server sets and rotates the refresh token as an HttpOnly cookie, so there is nothing to store here. */
export const cookieTokenStore: TokenStore = {
  usesCookie: true,
  getRefreshToken: async () => null,
  setRefreshToken: async () => {},
  clearRefreshToken: async () => {},
  runExclusive: async task => await navigator.locks.request('ledgerspan.refresh-token', task),
};
