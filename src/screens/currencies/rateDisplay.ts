import type { RateSource } from '../../api/generated/api.schemas';
import { CURRENCY_OPTIONS } from '../../constants/currencies';

export const RATE_SOURCE_LABELS: Record<RateSource, string> = { fetched: 'Imported', manual: 'Manual' };

interface Pair {
  base: string;
  quote: string;
}

export function formatPair({ base, quote }: Pair): string {
  return `${base} to ${quote}`;
}

/** "Euro to US Dollar" */
export function formatPairNames({ base, quote }: Pair): string {
  const getName = (code: string) => CURRENCY_OPTIONS.find(option => option.value === code)?.description ?? code;
  return formatPair({ base: getName(base), quote: getName(quote) });
}
