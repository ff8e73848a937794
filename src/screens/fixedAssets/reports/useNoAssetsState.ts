import type { EmptyStateProps } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { useNewAssetAction } from '../useNewAssetAction';

export function useNoAssetsState(date: string): EmptyStateProps {
  const message = `The register had no assets on ${formatDate(date)}.`;
  return { icon: 'truck-outline', title: 'No fixed assets', message, action: useNewAssetAction() };
}
