import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { formatRecentTime } from '../../utils/dates';
import { Banner } from './Banner';

/** Renders nothing while online. `dataUpdatedAt` is the fetch time of the cached data on screen, in epoch ms. */
export function OfflineBanner({ dataUpdatedAt }: { dataUpdatedAt?: number }) {
  const { status } = useConnectionStatus();
  if (status === 'online') {
    return null;
  }
  const cause = status === 'offline' ? "You're offline." : "You're connected, but the server can't be reached.";
  const detail = dataUpdatedAt ? ` Showing data from ${formatRecentTime(dataUpdatedAt)}.` : '';
  const icon = status === 'offline' ? 'cloud-off-outline' : 'alert-outline';
  return <Banner tone="warning" icon={icon} message={`${cause}${detail}`} />;
}
