import Big from 'big.js';
import { getSeparators } from './displayFormats';
import { isDecimal } from './money';

const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DOT_GROUPED = /^[1-9]\d{0,2}((\.\d{3})+,\d*|(\.\d{3}){2,})$/;
const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_COMMA_GROUP = /^[1-9]\d{0,2},\d{3}$/;

/** Exchanges commas and points for a user with a decimal comma, so that one set of rules serves both. */
export function convertToDecimalPoint(text: string): string {
  return getSeparators().decimal === ',' ? text.replace(/[,.]/g, separator => (separator === ',' ? '.' : ',')) : text;
}

function normalizeSeparators(digits: string, maxDecimals: number): string | null {
  // "1,234" is a thousand with grouping, or 1.234 from a keypad whose decimal key is a comma.
  if (maxDecimals >= 3 && SINGLE_COMMA_GROUP.test(digits)) {
    return null;
  }
  if (COMMA_GROUPED.test(digits)) {
    return digits.replace(/,/g, '');
  }
  // An edited group, such as "1,0000", must not be read as a decimal comma with trailing zeros.
  const [, digitsAfterComma = ''] = digits.split(',');
  if (digitsAfterComma.length > maxDecimals) {
    return null;
  }
  if (DOT_GROUPED.test(digits)) {
    return digits.replace(/\./g, '').replace(',', '.');
  }
  return UNGROUPED.test(digits) ? digits.replace(',', '.') : null;
}

/**
 * Converts a typed or pasted number ("1,234.50", "1.234,50", "$12", "(40)") to a plain decimal string, without
 * rounding. Returns null for text that is not a number, or that has two readings within `maxDecimals`.
 */
export function parseAmount(text: string, maxDecimals = 2): string | null {
  const compactText = convertToDecimalPoint(text)
    .replace(/[\s'’$€£¥]/g, '')
    .replace(/^\((.*)\)$/, '-$1');
  const isNegative = /^[-−]/.test(compactText);
  const digits = normalizeSeparators(compactText.replace(/^[-−+]/, ''), maxDecimals);
  return digits === null ? null : Big(`${isNegative ? '-' : ''}${digits}`).toFixed();
}

/** A number field's value: a plain decimal string, or else the typed text in a form that validation rejects. */
export function parseAmountInput(text: string, maxDecimals: number): string {
  const typedText = text.trim();
  // With a decimal comma, the ambiguous "1.234" would pass for a decimal string. The space prevents that.
  return parseAmount(text, maxDecimals) ?? (isDecimal(typedText) ? `${typedText} ` : typedText);
}
