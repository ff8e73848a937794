import Big from 'big.js';
import { z } from 'zod';
import { isIsoDate } from '../../utils/dates';
import { localizeSeparators } from '../../utils/displayFormats';
import { countDecimals, isDecimal } from '../../utils/money';
import { getInvalidDateMessage } from '../fields/DateField';
import type { Option } from '../sheets/OptionRow';

interface AmountRules {
  /** Accepts an empty string. */
  isOptional?: boolean;
  /** Defaults to `positive`. */
  sign?: 'positive' | 'nonNegative' | 'any';
  /** Usually `getCurrencyDecimals(currency)`. Without it, the server checks the decimals. */
  maxDecimals?: number;
}

/** The message for an invalid AmountField value, or undefined. For rules that depend on another field. */
export function findAmountError(value: string, rules: AmountRules = {}): string | undefined {
  const { isOptional, sign = 'positive', maxDecimals } = rules;
  if (value === '') {
    return isOptional ? undefined : 'Enter an amount.';
  }
  if (!isDecimal(value)) {
    return `Enter a number like ${localizeSeparators('1234.50')}.`;
  }
  if (sign === 'positive' && Big(value).lte(0)) {
    return 'Enter more than zero.';
  }
  if (sign === 'nonNegative' && Big(value).lt(0)) {
    return 'Enter zero or more.';
  }
  if (maxDecimals !== undefined && countDecimals(value) > maxDecimals) {
    return maxDecimals === 0 ? 'Enter a whole number.' : `Use at most ${maxDecimals} decimals.`;
  }
  return undefined;
}

export function createAmountSchema(rules?: AmountRules) {
  return z.string().superRefine((value, context) => {
    const message = findAmountError(value, rules);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
  });
}

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createNameSchema(requiredMessage: string) {
  return createTextSchema(200).min(1, requiredMessage);
}

export const nameSchema = createNameSchema('Enter a name.');
export const codeSchema = createTextSchema(40);
export const untrimmedNoteSchema = z.string().max(2000, 'Use at most 2,000 characters.');
export const noteSchema = z.string().trim().max(2000, 'Use at most 2,000 characters.');

export function createDateSchema({ isOptional = false } = {}) {
  return z.string().refine(value => isIsoDate(value) || (isOptional && value === ''), { error: getInvalidDateMessage });
}

/** A picker that may stay empty. Its value is the chosen option, or null. */
export function createOptionalOptionSchema<TOption extends Option = Option>() {
  return z.custom<TOption | null>();
}

/** A required picker. The form holds null until a choice is made; the submitted value is never null. */
export function createOptionSchema<TOption extends Option = Option>(message: string) {
  return createOptionalOptionSchema<TOption>().transform((option, context) => {
    if (!option) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return option;
  });
}
