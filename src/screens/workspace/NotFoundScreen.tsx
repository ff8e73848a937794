import { EmptyState, Screen } from '../../components';
import type { RouteProps } from '../../navigation/types';

export default function NotFoundScreen({ navigation }: RouteProps<'NotFound'>) {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="link-variant-off"
        tone="neutral"
        title="This page doesn't exist"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to the start page', variant: 'primary', onPress: navigation.popToTop }}
      />
    </Screen>
  );
}
