import { useState, type ReactNode } from 'react';
import { useProfileQuery } from '../hooks/useProfileQuery';
import { ProfileLoadingScreen } from '../screens/auth/ProfileLoadingScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AppLockGate } from '../screens/lock/AppLockGate';
import { QueryProvider } from '../store/QueryProvider';
import { MembershipContext, ProfileContext } from '../store/SessionContext';
import { selectMembership, useSessionStore } from '../store/sessionStore';
import { LoadFailure } from './LoadFailure';
import { useLoadedScreen } from './screenLoader';
import { StartNavigator } from './StartNavigator';
import { WorkspaceNavigator } from './WorkspaceNavigator';

const loadOnboarding = () => import('../screens/onboarding/OnboardingScreen');

function Onboarding() {
  const { Component, hasFailed, retry } = useLoadedScreen(loadOnboarding);
  return (
    <StartNavigator title="Get started">
      {Component && <Component />}
      {hasFailed && <LoadFailure onRetry={retry} />}
    </StartNavigator>
  );
}

function SignedInRoot({ opensUrl }: { opensUrl: boolean }) {
  const profileQuery = useProfileQuery();
  const profile = useSessionStore(state => state.profile);
  const membership = useSessionStore(selectMembership) ?? null;
  if (!profile) {
    return <ProfileLoadingScreen query={profileQuery} />;
  }
  const isSetUp = Boolean(profile.name && membership?.entities.length);
  return (
    <ProfileContext.Provider value={profile}>
      <MembershipContext.Provider value={membership}>
        <AppLockGate>{isSetUp ? <WorkspaceNavigator opensUrl={opensUrl} /> : <Onboarding />}</AppLockGate>
      </MembershipContext.Provider>
    </ProfileContext.Provider>
  );
}

/** The URL belongs to the first organization that opens, until the user leaves it, signs out or changes preview. */
function useOpensUrl(): boolean {
  const membership = useSessionStore(selectMembership);
  const accessKey = membership && [membership.orgId, membership.preview?.id].join();
  const hasExpired = useSessionStore(state => state.hasExpired);
  const isSignedIn = useSessionStore(state => state.isSignedIn);
  const [urlOwner, setUrlOwner] = useState<string | null>();
  if (urlOwner === undefined && accessKey) {
    setUrlOwner(accessKey);
  } else if (urlOwner && (accessKey ? accessKey !== urlOwner : !isSignedIn && !hasExpired)) {
    setUrlOwner(null);
  }
  return urlOwner !== null;
}

export function RootNavigator({ signInFooter }: { signInFooter: ReactNode }) {
  const isSignedIn = useSessionStore(state => state.isSignedIn);
  const opensUrl = useOpensUrl();
  return (
    <QueryProvider>
      {isSignedIn ? (
        <SignedInRoot opensUrl={opensUrl} />
      ) : (
        <StartNavigator title="Sign in">
          <SignInScreen footer={signInFooter} />
        </StartNavigator>
      )}
    </QueryProvider>
  );
}
