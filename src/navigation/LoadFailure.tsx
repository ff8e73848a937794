import { EmptyState } from '../components';

/** Shown when the browser cannot fetch a screen's code: without a connection, or after a new release replaced it. */
export function LoadFailure({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title="This screen didn't load"
      message="Check your connection. If it still doesn't load, reload the page."
      action={{ label: 'Retry', variant: 'secondary', icon: 'refresh', onPress: onRetry }}
    />
  );
}
