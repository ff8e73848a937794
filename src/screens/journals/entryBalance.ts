import Big from 'big.js';
import { formatAmount, sumAmounts } from '../../utils/money';

/** The server posts an entry that is out by at most this much in the base currency, with a Rounding line. */
const ROUNDING_TOLERANCE = '0.01';

export interface EntryTotals {
  debit: string;
  credit: string;
  currency: string;
}

export interface EntryBalance {
  isPostable: boolean;
  /** Absent when debits equal credits. */
  message?: string;
}

export function sumLines(lines: readonly { debit: string; credit: string }[], currency: string): EntryTotals {
  return {
    debit: sumAmounts(lines.map(line => line.debit)),
    credit: sumAmounts(lines.map(line => line.credit)),
    currency,
  };
}

export function assessBalance({ debit, credit, currency }: EntryTotals, baseCurrency: string): EntryBalance {
  const difference = Big(debit).minus(credit).abs();
  const isBase = currency === baseCurrency;
  const amount = `${isBase ? '' : `${currency} `}${formatAmount(difference, currency)}`;
  if (difference.eq(0)) {
    return { isPostable: Big(debit).gt(0) };
  }
  if (isBase && difference.lte(ROUNDING_TOLERANCE) && Big(debit).gt(0) && Big(credit).gt(0)) {
    return { isPostable: true, message: `Posting adds a Rounding line of ${amount}.` };
  }
  return { isPostable: false, message: `Out of balance by ${amount}` };
}

/** "100.00 Dr | 90.00 Cr" */
export function formatTotals({ debit, credit, currency }: EntryTotals): string {
  return `${formatAmount(debit, currency)} Dr  |  ${formatAmount(credit, currency)} Cr`;
}
