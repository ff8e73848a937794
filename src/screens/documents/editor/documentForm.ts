import Big from 'big.js';
import { addDays, differenceInCalendarDays } from 'date-fns';
import { z } from 'zod';
import { mapFieldErrors } from '../../../api/ApiError';
import type {
  Document,
  DocumentInput,
  DocumentLine,
  Party,
  SpendRequestDetail,
} from '../../../api/generated/api.schemas';
import {
  createDateSchema,
  createOptionalOptionSchema,
  createOptionSchema,
  createTextSchema,
  findAmountError,
  untrimmedNoteSchema,
} from '../../../components';
import {
  exchangeRateSchema,
  pendingFilesSchema,
  toAccountOption,
  toOptionalRecordOption,
  toRecordOption,
} from '../../../components/records';
import type { PickedFile } from '../../../services/types';
import { toDate, toIsoDate } from '../../../utils/dates';
import { countDecimals, getCurrencyDecimals, isZero } from '../../../utils/money';
import type { ReceiptFields } from '../../../utils/receipts/parseReceiptText';

export const PRICING_DECIMAL_COUNT = 6;
const DEFAULT_TERM_DAYS = 30;

const lineFieldsSchema = z.object({
  description: untrimmedNoteSchema,
  account: createOptionalOptionSchema(),
  qty: z.string(),
  unitPrice: z.string(),
  discountPercent: z.string(),
  taxCodeId: z.string(),
  customer: createOptionalOptionSchema(),
  job: createOptionalOptionSchema(),
  product: createOptionalOptionSchema(),
  class: createOptionalOptionSchema(),
  billableItemIds: z.array(z.string()),
  /** Set for a line that bills goods received on a purchase order. */
  orderLineId: z.string().optional(),
});

export type LineValues = z.infer<typeof lineFieldsSchema>;

/** A line that holds only what a new line starts with is left out, so that a spare row in the grid does no harm. */
export function isBlankLine(line: LineValues): boolean {
  const { description, unitPrice, discountPercent, customer, job, product } = line;
  return (
    line.qty === '1' && ![description, unitPrice, discountPercent, customer, job, product, line.class].some(Boolean)
  );
}

function findLineErrors({ account, qty, unitPrice, discountPercent }: LineValues) {
  const rules = { maxDecimals: PRICING_DECIMAL_COUNT };
  const discountError = findAmountError(discountPercent, { ...rules, isOptional: true, sign: 'nonNegative' });
  return {
    account: account ? undefined : 'Choose an account.',
    qty: qty ? findAmountError(qty, rules) : 'Enter a quantity.',
    unitPrice: unitPrice ? findAmountError(unitPrice, { ...rules, sign: 'nonNegative' }) : 'Enter a price.',
    discountPercent: discountError ?? (Big(discountPercent || 0).gt(100) ? 'Enter at most 100.' : undefined),
  };
}

const lineSchema = lineFieldsSchema.superRefine((line, context) => {
  Object.entries(isBlankLine(line) ? {} : findLineErrors(line))
    .filter(([, message]) => message)
    .forEach(([field, message]) => context.addIssue({ code: 'custom', path: [field], message }));
});

export const documentSchema = z.object({
  party: createOptionSchema('Choose one from the list.'),
  reference: createTextSchema(200),
  date: createDateSchema(),
  /** The days from `date` to `dueDate`. It keeps the terms while the date is retyped. */
  termDays: z.string(),
  dueDate: createDateSchema(),
  currency: z.string(),
  fxRate: exchangeRateSchema,
  warehouse: createOptionalOptionSchema(),
  notes: untrimmedNoteSchema,
  lines: z.array(lineSchema).refine(lines => !lines.every(isBlankLine), 'Fill in at least one line.'),
  files: pendingFilesSchema,
  receipt: z.custom<PickedFile | null>(),
  ocrData: z.custom<ReceiptFields | null>(),
});

export type DocumentValues = z.input<typeof documentSchema>;
export type ValidDocumentValues = z.output<typeof documentSchema>;

export function calculateDueDate(date: string, termDays: string): string {
  return toIsoDate(addDays(toDate(date), Number(termDays)));
}

export function countTermDays(date: string, dueDate: string): string {
  return String(differenceInCalendarDays(toDate(dueDate), toDate(date)));
}

export function getPartyTermDays(party: Party | undefined): string {
  return String(party?.paymentTermDays ?? DEFAULT_TERM_DAYS);
}

/** A new line takes the account and the tax code of the one before it. */
export function createLine(previous?: LineValues): LineValues {
  return {
    description: '',
    account: previous?.account ?? null,
    qty: '1',
    unitPrice: '',
    discountPercent: '',
    taxCodeId: previous?.taxCodeId ?? '',
    customer: null,
    job: null,
    product: null,
    class: null,
    billableItemIds: [],
  };
}

export function createBlankValues(date: string, baseCurrency: string, party?: Party): DocumentValues {
  const termDays = getPartyTermDays(party);
  return {
    party: toOptionalRecordOption(party),
    reference: '',
    date,
    termDays,
    dueDate: calculateDueDate(date, termDays),
    currency: party?.currency ?? baseCurrency,
    fxRate: '',
    warehouse: null,
    notes: '',
    lines: [createLine()],
    files: [],
    receipt: null,
    ocrData: null,
  };
}

/** A price as its field shows it: with the currency's decimals, or with more if it has them. */
export function toPriceText(price: string, currency: string): string {
  return Big(price).toFixed(Math.max(getCurrencyDecimals(currency), countDecimals(price)));
}

function getLineValues(line: DocumentLine, currency: string): LineValues {
  return {
    description: line.description,
    account: toAccountOption(line.account),
    qty: Big(line.qty).toFixed(),
    unitPrice: toPriceText(line.unitPrice, currency),
    discountPercent: isZero(line.discountPercent) ? '' : Big(line.discountPercent).toFixed(),
    taxCodeId: line.taxCode?.id ?? '',
    customer: toOptionalRecordOption(line.customer),
    job: toOptionalRecordOption(line.job),
    product: toOptionalRecordOption(line.product),
    class: toOptionalRecordOption(line.class),
    billableItemIds: line.billableItemIds,
    orderLineId: line.orderLineId ?? undefined,
  };
}

export function getDocumentValues(document: Document, baseCurrency: string): DocumentValues {
  const { date, dueDate, currency } = document;
  // A posted document keeps the rate that it was booked at, even if the table has changed since.
  const followsTable = currency === baseCurrency || (document.status === 'draft' && Boolean(document.fxRateDate));
  return {
    ...createBlankValues(date, currency),
    party: toRecordOption(document.party),
    reference: document.reference ?? '',
    termDays: countTermDays(date, dueDate),
    dueDate,
    fxRate: followsTable ? '' : Big(document.fxRate).toFixed(),
    warehouse: toOptionalRecordOption(document.warehouse),
    notes: document.notes ?? '',
    lines: document.lines.map(line => getLineValues(line, currency)),
  };
}

/** A credit for the whole of `original`, with its lines and their dimensions. */
export function getCreditValues(original: Document, today: string): DocumentValues {
  return {
    ...createBlankValues(today > original.date ? today : original.date, original.currency),
    party: toRecordOption(original.party),
    warehouse: toOptionalRecordOption(original.warehouse),
    lines: original.lines.map(line => ({
      ...getLineValues(line, original.currency),
      billableItemIds: [],
      orderLineId: undefined,
    })),
  };
}

/** A bill for the whole of an approved purchase request. */
export function getPurchaseValues(request: SpendRequestDetail, today: string, vendor?: Party): DocumentValues {
  const lines = request.lines.map(line => ({
    ...createLine(),
    description: line.description ?? request.description,
    account: toAccountOption(line.account),
    unitPrice: line.amount,
    customer: toOptionalRecordOption(line.customer),
    job: toOptionalRecordOption(line.job),
    class: toOptionalRecordOption(line.class),
  }));
  return { ...createBlankValues(today, request.currency, vendor), currency: request.currency, lines };
}

/** What the editor fixes when it opens. */
export type DocumentIdentity = Pick<DocumentInput, 'entityId' | 'isCredit' | 'originalId' | 'purchaseRequestId'>;

export function toDocumentInput(values: ValidDocumentValues, identity: DocumentIdentity): DocumentInput {
  return {
    ...identity,
    partyId: values.party.value,
    reference: values.reference || undefined,
    date: values.date,
    dueDate: identity.isCredit ? undefined : values.dueDate,
    currency: values.currency,
    fxRate: values.fxRate || undefined,
    warehouseId: values.warehouse?.value,
    notes: values.notes.trim() || undefined,
    lines: values.lines.flatMap(line =>
      line.account && !isBlankLine(line)
        ? {
            description: line.description.trim(),
            accountId: line.account.value,
            qty: line.qty,
            unitPrice: line.unitPrice,
            discountPercent: line.discountPercent || undefined,
            taxCodeId: line.taxCodeId || undefined,
            customerId: line.customer?.value,
            jobId: line.job?.value,
            productId: line.product?.value,
            classId: line.class?.value,
            billableItemIds: line.billableItemIds,
            orderLineId: line.orderLineId,
          }
        : [],
    ),
  };
}

/** Maps the line indexes in a refusal, which do not count blank lines, to the form's. */
export function mapLineErrors(error: unknown, lines: readonly LineValues[]): unknown {
  const formIndexes = lines.flatMap((line, index) => (isBlankLine(line) ? [] : index));
  return mapFieldErrors(error, path =>
    path.replace(/^lines\.(\d+)/, (_, requestIndex: string) => `lines.${formIndexes[Number(requestIndex)]}`),
  );
}
