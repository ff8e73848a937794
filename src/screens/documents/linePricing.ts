import Big from 'big.js';
import { countDecimals, formatNumber, getCurrencyDecimals, isDecimal, isZero } from '../../utils/money';

/** The fields may be half typed. */
interface LinePricing {
  qty: string;
  unitPrice: string;
  discountPercent: string;
}

/** Quantity times price, less the discount, rounded as the server does. Undefined while a figure is missing. */
export function calculateLineAmount(line: LinePricing, currency: string): string | undefined {
  const discountPercent = line.discountPercent || '0';
  if (![line.qty, line.unitPrice, discountPercent].every(isDecimal)) {
    return undefined;
  }
  const share = Big(100).minus(discountPercent).times('0.01');
  return Big(line.qty).times(line.unitPrice).times(share).toFixed(getCurrencyDecimals(currency), Big.roundHalfUp);
}

/** "8 × 125.00, less 10%" */
export function describePricing({ qty, unitPrice, discountPercent }: LinePricing, currency: string) {
  if (!isDecimal(qty) || !isDecimal(unitPrice)) {
    return undefined;
  }
  const decimals = Math.max(getCurrencyDecimals(currency), countDecimals(unitPrice));
  const pricing = `${formatNumber(qty)} × ${formatNumber(unitPrice, { decimals })}`;
  const hasDiscount = isDecimal(discountPercent) && !isZero(discountPercent);
  return hasDiscount ? `${pricing}, less ${formatNumber(discountPercent)}%` : pricing;
}
