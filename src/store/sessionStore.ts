import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Profile } from '../api/generated/api.schemas';
import { setDisplayFormats } from '../utils/displayFormats';

export const SESSION_STORAGE_KEY = 'ledgerspan.session';

/** The `entity` parameter that selects all of the member's entities. */
export const CONSOLIDATED = 'consolidated';

export interface SessionState {
  isSignedIn: boolean;
  /** True after the server ended the session, as opposed to the user. */
  hasExpired: boolean;
  /** True until the server has confirmed a sign-out. Until then the browser's cookie is still valid. */
  isSignOutPending: boolean;
  /** The last `/me` response. It is stored so that the app opens without a connection. */
  profile: Profile | null;
  orgId: string | null;
  /** An entity ID or `CONSOLIDATED`, by organization ID. */
  entitySelections: Record<string, string>;
  /** The day on which each report screen last loaded. See `useReportDate`. */
  reportDates: Record<string, string | undefined>;
  /** The access preview that `/me` is asked for. The server ignores one that has ended. */
  previewId: string | null;
  /** Increases whenever cached data must no longer be shown. */
  cacheVersion: number;
}

export const SIGNED_OUT_STATE: SessionState = {
  isSignedIn: false,
  hasExpired: false,
  isSignOutPending: false,
  profile: null,
  orgId: null,
  entitySelections: {},
  reportDates: {},
  previewId: null,
  cacheVersion: 0,
};

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT_STATE, {
    name: SESSION_STORAGE_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

useSessionStore.subscribe(({ profile }) => setDisplayFormats(profile));

/** The selected organization's membership, or the first one when none or a lost one is selected. */
export function selectMembership({ profile, orgId }: SessionState) {
  return profile?.memberships.find(item => item.orgId === orgId) ?? profile?.memberships[0];
}
