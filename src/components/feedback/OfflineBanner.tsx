import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { formatRecentTime } from '../../utils/dates';
import { Banner } from './Banner';

/** Renders nothing while online. `dataUpdatedAt` is the fetch time of the cached data on screen, in epoch ms. */
export function OfflineBanner({ dataUpdatedAt }: { dataUpdatedAt?: number }) {
  if (useConnectionStatus().isOnline) {
    return null;
  }
  const detail = dataUpdatedAt ? ` Showing data from ${formatRecentTime(dataUpdatedAt)}.` : '';
  return <Banner tone="warning" icon="cloud-off-outline" message={`You're offline.${detail}`} />;
}
