import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';
import { getErrorMessage } from '../../api/ApiError';
import { Button, Logo, tw } from '../../components';
import { colors } from '../../constants/theme';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { signOut } from '../../store/sessionActions';
import { StartLayout } from './StartLayout';

/** Between a successful sign-in and the first `/me` response. */
export function ProfileLoadingScreen({ query }: { query: UseQueryResult<unknown> }) {
  const showsSpinner = useDelayedFlag(query.isFetching);
  if (query.error && !query.isFetching) {
    return (
      <StartLayout title="Your account didn't load" description={getErrorMessage(query.error)}>
        <Button label="Retry" onPress={() => query.refetch()} />
        <Button label="Sign out" variant="text" onPress={signOut} />
      </StartLayout>
    );
  }
  return (
    <View style={tw`flex-1 items-center justify-center gap-6 bg-surface`}>
      <Logo size={64} />
      <ActivityIndicator color={colors.primary} animating={showsSpinner} aria-label="Loading" />
    </View>
  );
}
