import Big from 'big.js';
import { getSeparators } from './displayFormats';

/** A decimal string from the API, or a Big. Amounts are never JavaScript numbers. */
export type Decimal = string | Big;

export const MINUS_SIGN = '−';
/** Stands for a figure that does not exist, such as the margin of a job without revenue. */
export const NO_VALUE = '—';

// ISO 4217 minor units other than 2. Intl is not used: its data differs from ISO 4217 and between Hermes and browsers.
const CURRENCIES_BY_DECIMALS: [number, string][] = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
  [4, 'CLF UYW'],
];
const CURRENCY_DECIMALS = new Map(
  CURRENCIES_BY_DECIMALS.flatMap(([decimals, codes]) => codes.split(' ').map(code => [code, decimals] as const)),
);

const CURRENCY_SYMBOLS: Record<string, string | undefined> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  JPY: '¥',
  MXN: 'MX$',
  NZD: 'NZ$',
  SGD: 'S$',
  USD: '$',
};

const COMPACT_UNITS = [
  { suffix: 'B', size: '1e9' },
  { suffix: 'M', size: '1e6' },
  { suffix: 'K', size: '1e3' },
];

export interface NumberFormat {
  /** Overrides the default number of decimals, for example 0 on a KPI tile. */
  decimals?: number;
  /** Puts "+" before a positive value. */
  showsPlus?: boolean;
}

export function getCurrencyDecimals(currency: string | undefined): number {
  return CURRENCY_DECIMALS.get(currency ?? '') ?? 2;
}

function getCurrencyPrefix(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`;
}

function formatFixed(value: Decimal, decimals: number, showsPlus = false, prefix = ''): string {
  const rounded = Big(value).round(decimals, Big.roundHalfUp);
  const [integerPart = '', fractionPart] = rounded.abs().toFixed(decimals).split('.');
  const sign = rounded.lt(0) ? MINUS_SIGN : showsPlus && rounded.gt(0) ? '+' : '';
  const { group, decimal } = getSeparators();
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, group);
  return `${sign}${prefix}${groupedPart}${fractionPart ? `${decimal}${fractionPart}` : ''}`;
}

export function countDecimals(value: Decimal): number {
  return Big(value).toFixed().split('.')[1]?.length ?? 0;
}

/** "−1,234.50": in the currency's decimals, without a symbol. */
export function formatAmount(value: Decimal, currency?: string, options: NumberFormat = {}): string {
  return formatFixed(value, options.decimals ?? getCurrencyDecimals(currency), options.showsPlus);
}

/** "−$1,234.50", or "CHF 1,234.50" for a currency without a distinctive symbol. */
export function formatMoney(value: Decimal, currency: string, options: NumberFormat = {}): string {
  const decimals = options.decimals ?? getCurrencyDecimals(currency);
  return formatFixed(value, decimals, options.showsPlus, getCurrencyPrefix(currency));
}

/** "1,250.5": a count, quantity or number of hours, without trailing zeros. */
export function formatNumber(value: Decimal | number, options: NumberFormat = {}): string {
  const number = Big(value);
  return formatFixed(number, options.decimals ?? countDecimals(number), options.showsPlus);
}

/** "1.1000": every significant decimal of an exchange rate, and at least four. */
export function formatRate(value: Decimal): string {
  return formatFixed(value, Math.max(4, countDecimals(value)));
}

/** "48.0%" for the percentage "48", or a dash for a missing value. */
export function formatPercent(value: Decimal | null | undefined, options: NumberFormat = {}): string {
  return value == null ? NO_VALUE : `${formatFixed(value, options.decimals ?? 1, options.showsPlus)}%`;
}

/** "268.4K", for chart labels. */
export function formatCompact(value: Decimal | number, options: Pick<NumberFormat, 'showsPlus'> = {}): string {
  const number = Big(value);
  const unit = COMPACT_UNITS.find(({ size }) => number.abs().prec(4).gte(size));
  return unit
    ? `${formatNumber(number.div(unit.size).round(1), options)}${unit.suffix}`
    : formatNumber(number.round(2), options);
}

/** Adds decimal strings exactly. Blank and unparsable entries, as in a half-typed form, count as zero. */
export function sumAmounts(values: readonly (string | null | undefined)[]): string {
  return values.reduce((sum, value) => (value && isDecimal(value) ? sum.plus(value) : sum), Big(0)).toFixed();
}

/** `part` as a percentage of `whole`, or null when `whole` is zero. */
export function calculatePercent(part: Decimal, whole: Decimal): string | null {
  return Big(whole).eq(0) ? null : Big(part).times(100).div(whole).toFixed();
}

export function isNegative(value: Decimal): boolean {
  return Big(value).lt(0);
}

export function isZero(value: Decimal): boolean {
  return Big(value).eq(0);
}

/** Whether `text` is a plain decimal string such as "-12.50". */
export function isDecimal(text: string): boolean {
  return /^-?\d+(\.\d+)?$/.test(text);
}
