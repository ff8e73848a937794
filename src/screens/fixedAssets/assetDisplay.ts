import Big from 'big.js';
import type { DepreciationMethod, FixedAsset } from '../../api/generated/api.schemas';
import type { BadgeProps } from '../../components';
import { calculatePercent, formatMoney, isNegative, isZero } from '../../utils/money';
import { formatCount } from '../../utils/text';

export const METHOD_LABELS: Record<DepreciationMethod, string> = {
  straight: 'Straight-line',
  declining: 'Declining balance',
};

export function getAssetBadge({ status, nextChargeMonth }: FixedAsset): BadgeProps {
  if (status === 'active') {
    return nextChargeMonth ? { label: 'In use', tone: 'success' } : { label: 'Depreciated', tone: 'info' };
  }
  return status === 'disposed' ? { label: 'Disposed', tone: 'neutral' } : { label: 'Void', tone: 'danger' };
}

/** "5 years", or "18 months" for a life that is not whole years. */
export function formatLife(lifeMonths: number): string {
  return lifeMonths % 12 === 0 ? formatCount(lifeMonths / 12, 'year') : formatCount(lifeMonths, 'month');
}

/** The share of cost less salvage that has been charged, from 0 to 100. */
export function getDepreciatedPercent({ accumulated, cost, salvage }: FixedAsset): number {
  return Number(calculatePercent(accumulated, Big(cost).minus(salvage)) ?? 100);
}

export function describeGain(gain: string, currency: string) {
  const label = isZero(gain) ? 'Gain or loss' : isNegative(gain) ? 'Loss on disposal' : 'Gain on disposal';
  return { label, value: formatMoney(Big(gain).abs(), currency) };
}
