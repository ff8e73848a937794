import type { OverheadPool } from '../../../api/generated/api.schemas';
import type { EmptyStateProps } from '../../../components';
import { formatNumber } from '../../../utils/money';
import { DRIVERS } from '../vocabulary';

export const NO_POOLS: EmptyStateProps = {
  icon: 'call-split',
  title: 'No overhead pools yet',
  message: 'A pool spreads accounts such as rent over customers, jobs or products, to show what each really earns.',
};

/** "Revenue", or "Installation 60%, Maintenance 40%". */
export function describeDriver({ driver, shares }: OverheadPool): string {
  const shareTexts = shares.map(share => `${share.value.name} ${formatNumber(share.percent)}%`);
  return driver === 'fixed' ? shareTexts.join(', ') : DRIVERS[driver].label;
}
