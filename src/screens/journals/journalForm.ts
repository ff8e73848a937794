import Big from 'big.js';
import { z } from 'zod';
import { mapFieldErrors } from '../../api/ApiError';
import type { JournalEntry, JournalLine, JournalLineInput, LineSide } from '../../api/generated/api.schemas';
import {
  createAmountSchema,
  createDateSchema,
  createOptionalOptionSchema,
  findAmountError,
  untrimmedNoteSchema,
} from '../../components';
import {
  exchangeRateSchema,
  pendingFilesSchema,
  toAccountOption,
  toOptionalRecordOption,
} from '../../components/records';
import { getCurrencyDecimals, isDecimal, isZero } from '../../utils/money';
import { sumLines } from './entryBalance';

export const QUANTITY_DECIMAL_COUNT = 6;

const lineFieldsSchema = z.object({
  account: createOptionalOptionSchema(),
  debit: z.string(),
  credit: z.string(),
  memo: untrimmedNoteSchema,
  customer: createOptionalOptionSchema(),
  job: createOptionalOptionSchema(),
  product: createOptionalOptionSchema(),
  class: createOptionalOptionSchema(),
  quantity: createAmountSchema({ isOptional: true, sign: 'nonNegative', maxDecimals: QUANTITY_DECIMAL_COUNT }),
  /** Empty for a line in the entry's currency. */
  currency: z.string(),
  fxRate: exchangeRateSchema,
  /** The other entity of an intercompany line, or empty. */
  counterpartyEntityId: z.string(),
});

export type LineValues = z.infer<typeof lineFieldsSchema>;

/** A blank line is left out of the entry, so that a spare row in the grid does no harm. */
export function isBlankLine(line: LineValues): boolean {
  return !Object.values(line).some(Boolean);
}

export function hasAmount(text: string): boolean {
  return isDecimal(text) && !isZero(text);
}

/** The amount that balances the entry on the line at `index`, if it has none and all lines are in one currency. */
export function findBalancingAmount({ currency, lines }: JournalValues, index: number) {
  const { debit, credit } = sumLines(lines, currency);
  const difference = Big(debit).minus(credit);
  if (lines[index].debit || lines[index].credit || difference.eq(0) || lines.some(line => line.currency)) {
    return undefined;
  }
  const side: LineSide = difference.gt(0) ? 'credit' : 'debit';
  return { side, amount: difference.abs().toFixed(getCurrencyDecimals(currency)) };
}

function findLineErrors(line: LineValues): Record<string, string | undefined> {
  const rules = { isOptional: true, sign: 'nonNegative' } as const;
  const [debit, credit] = [findAmountError(line.debit, rules), findAmountError(line.credit, rules)];
  const hasOneSide = hasAmount(line.debit) !== hasAmount(line.credit);
  return {
    account: line.account ? undefined : 'Choose an account.',
    debit: debit ?? (hasOneSide || credit ? undefined : 'Enter a debit or a credit.'),
    credit,
  };
}

const lineSchema = lineFieldsSchema.superRefine((line, context) => {
  for (const [field, message] of Object.entries(isBlankLine(line) ? {} : findLineErrors(line))) {
    if (message) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  }
});

export const journalSchema = z.object({
  date: createDateSchema(),
  currency: z.string(),
  fxRate: exchangeRateSchema,
  memo: untrimmedNoteSchema,
  autoReverse: z.boolean(),
  lines: z.array(lineSchema).refine(lines => !lines.every(isBlankLine), 'Fill in at least one line.'),
  files: pendingFilesSchema,
});

export type JournalValues = z.infer<typeof journalSchema>;

export function createBlankLine(): LineValues {
  return {
    account: null,
    debit: '',
    credit: '',
    memo: '',
    customer: null,
    job: null,
    product: null,
    class: null,
    quantity: '',
    currency: '',
    fxRate: '',
    counterpartyEntityId: '',
  };
}

export function createBlankValues(date: string, currency: string): JournalValues {
  return {
    date,
    currency,
    fxRate: '',
    memo: '',
    autoReverse: false,
    lines: [createBlankLine(), createBlankLine()],
    files: [],
  };
}

/** The rate that the user typed, or an empty string for a table rate. */
function getEnteredRate(line: JournalLine, baseCurrency: string): string {
  return line.currency === baseCurrency || line.fxRateDate ? '' : Big(line.fxRate).toFixed();
}

/** The form's values for a draft. Lines that share a currency and a rate give them to the entry. */
export function getDraftValues({
  date,
  memo,
  autoReverse,
  lines,
  currency: baseCurrency,
}: JournalEntry): JournalValues {
  const rates = lines.map(line => getEnteredRate(line, baseCurrency));
  const isUniform = lines.every((line, index) => line.currency === lines[0].currency && rates[index] === rates[0]);
  const currency = isUniform ? lines[0].currency : baseCurrency;
  const toLineValues = (line: JournalLine, index: number): LineValues => ({
    account: toAccountOption(line.account),
    debit: line.side === 'debit' ? line.debit : '',
    credit: line.side === 'credit' ? line.credit : '',
    memo: line.memo ?? '',
    customer: toOptionalRecordOption(line.customer),
    job: toOptionalRecordOption(line.job),
    product: toOptionalRecordOption(line.product),
    class: toOptionalRecordOption(line.class),
    quantity: line.quantity ?? '',
    currency: line.currency === currency ? '' : line.currency,
    fxRate: isUniform ? '' : rates[index],
    counterpartyEntityId: line.counterpartyEntityId ?? '',
  });
  const fxRate = isUniform ? rates[0] : '';
  return { date, currency, fxRate, memo: memo ?? '', autoReverse, lines: lines.map(toLineValues), files: [] };
}

export function toLineInputs(values: JournalValues): JournalLineInput[] {
  return values.lines.flatMap(line => {
    if (!line.account) {
      return [];
    }
    const { currency, fxRate } = line.currency && line.currency !== values.currency ? line : values;
    return {
      accountId: line.account.value,
      debit: line.debit || undefined,
      credit: line.credit || undefined,
      currency,
      fxRate: fxRate || undefined,
      memo: line.memo.trim() || undefined,
      customerId: line.customer?.value,
      jobId: line.job?.value,
      productId: line.product?.value,
      classId: line.class?.value,
      quantity: line.quantity || undefined,
      counterpartyEntityId: line.counterpartyEntityId || undefined,
    };
  });
}

/** Maps the field errors of a request, which has no blank lines and a rate on each line, to the form's fields. */
export function mapErrorToForm(error: unknown, values: JournalValues): unknown {
  const formIndexes = values.lines.flatMap((line, index) => (line.account ? [index] : []));
  const mapPath = (path: string) =>
    path.replace(/^lines\.(\d+)\.(\w+)$/, (_, requestIndex: string, field: string) => {
      const index = formIndexes[Number(requestIndex)];
      const isEntryRate = field === 'fxRate' && [values.currency, ''].includes(values.lines[index].currency);
      return isEntryRate ? 'fxRate' : `lines.${index}.${field}`;
    });
  return mapFieldErrors(error, mapPath);
}
