import { data as ISO_CURRENCIES } from 'currency-codes';
import { compareText } from '../utils/text';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY'];
/** ISO 4217 also lists metals, fund units and test codes, in which no books are kept. */
const NON_CURRENCY_PATTERN = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|COU|MXV|USN|UYI)$/;

function getSortIndex(code: string): number {
  return COMMON_CODES.includes(code) ? COMMON_CODES.indexOf(code) : COMMON_CODES.length;
}

/** Every currency for a select field: the common ones first, then by code. */
export const CURRENCY_OPTIONS = ISO_CURRENCIES.filter(({ code }) => !NON_CURRENCY_PATTERN.test(code))
  .sort((first, second) => getSortIndex(first.code) - getSortIndex(second.code) || compareText(first.code, second.code))
  .map(({ code, currency }) => ({ value: code, label: code, description: currency }));
