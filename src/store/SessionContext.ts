import { createContext } from 'react';
import type { Membership, Profile } from '../api/generated/api.schemas';

// Screens read these from context, not from the store, so that they never see a signed-out value before they unmount.
export const ProfileContext = createContext<Profile | null>(null);
export const MembershipContext = createContext<Membership | null>(null);
