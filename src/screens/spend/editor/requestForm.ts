import Big from 'big.js';
import { z } from 'zod';
import {
  AllowanceKind,
  SpendType,
  type AllowanceRate,
  type NewSpendRequest,
  type SpendLine,
  type SpendLineInput,
  type SpendOptions,
  type SpendRequest,
} from '../../../api/generated/api.schemas';
import { createDateSchema, createOptionalOptionSchema, createTextSchema, findAmountError } from '../../../components';
import { pendingFilesSchema, toAccountOption, toOptionalRecordOption } from '../../../components/records';
import type { PickedFile } from '../../../services/types';
import { getCurrencyDecimals, isDecimal, sumAmounts } from '../../../utils/money';
import type { ReceiptFields } from '../../../utils/receipts/parseReceiptText';

export const QUANTITY_DECIMAL_COUNT = 2;
const MAX_LINE_COUNT = 200;

const lineSchema = z.object({
  /** Empty for a line with an `amount`. Any other line has a `quantity`. */
  allowanceKind: z.enum(['', ...Object.values(AllowanceKind)]),
  amount: z.string(),
  quantity: z.string(),
  description: z.string().trim(),
  account: createOptionalOptionSchema(),
  customer: createOptionalOptionSchema(),
  job: createOptionalOptionSchema(),
  class: createOptionalOptionSchema(),
});

export const requestSchema = z
  .object({
    type: z.enum(SpendType),
    date: createDateSchema(),
    description: createTextSchema(200),
    currency: z.string(),
    vendorName: createTextSchema(200),
    /** The vendor record that `vendorName` came from, until the name is edited. */
    linkedVendorId: z.string(),
    /** Empty for the member's last card. */
    paymentAccountId: z.string(),
    payee: createOptionalOptionSchema(),
    purchaseRequest: createOptionalOptionSchema(),
    lines: z.array(lineSchema).max(MAX_LINE_COUNT, `A request can have at most ${MAX_LINE_COUNT} lines.`),
    ocrData: z.custom<ReceiptFields | null>(),
    receipt: z.custom<PickedFile | null>(),
    files: pendingFilesSchema,
  })
  .superRefine(({ description, vendorName, currency, lines }, context) => {
    if (!description && !vendorName) {
      context.addIssue({ code: 'custom', path: ['description'], message: 'Say what this is for.' });
    }
    lines.forEach((line, index) => {
      const field = line.allowanceKind ? 'quantity' : 'amount';
      const maxDecimals = line.allowanceKind ? QUANTITY_DECIMAL_COUNT : getCurrencyDecimals(currency);
      const isQuantityMissing = field === 'quantity' && line.quantity === '';
      const message = isQuantityMissing ? 'Enter a number.' : findAmountError(line[field], { maxDecimals });
      if (message) {
        context.addIssue({ code: 'custom', path: ['lines', index, field], message });
      }
    });
  });

export type RequestValues = z.input<typeof requestSchema>;
export type LineValues = RequestValues['lines'][number];

export function createBlankLine(allowanceKind: LineValues['allowanceKind'] = ''): LineValues {
  const references = { account: null, customer: null, job: null, class: null };
  return { allowanceKind, amount: '', quantity: '', description: '', ...references };
}

export function createBlankValues(type: SpendType, date: string, currency: string): RequestValues {
  return {
    type,
    date,
    currency,
    description: '',
    vendorName: '',
    linkedVendorId: '',
    paymentAccountId: '',
    payee: null,
    purchaseRequest: null,
    lines: [createBlankLine()],
    ocrData: null,
    receipt: null,
    files: [],
  };
}

function getLineValues(line: SpendLine): LineValues {
  return {
    allowanceKind: line.allowance?.kind ?? '',
    amount: line.allowance ? '' : line.amount,
    quantity: line.allowance ? Big(line.allowance.quantity).toFixed() : '',
    description: line.description ?? '',
    account: toAccountOption(line.account),
    customer: toOptionalRecordOption(line.customer),
    job: toOptionalRecordOption(line.job),
    class: toOptionalRecordOption(line.class),
  };
}

export function getRequestValues(request: SpendRequest): RequestValues {
  const { payee, ocrData } = request;
  return {
    ...createBlankValues(request.type, request.date, request.currency),
    description: request.description,
    vendorName: request.vendorName ?? '',
    linkedVendorId: request.vendorId ?? '',
    paymentAccountId: request.paymentAccount?.id ?? '',
    payee: payee && payee.userId !== request.requesterId ? { value: payee.userId, label: payee.name } : null,
    purchaseRequest: toOptionalRecordOption(request.purchaseRequest),
    lines: request.lines.map(getLineValues),
    ocrData: ocrData
      ? { vendor: ocrData.vendor ?? null, date: ocrData.date ?? null, total: ocrData.total ?? null }
      : null,
  };
}

/** An expense or reimbursement that starts from what the purchase request asked for. */
export function getPurchaseValues(purchase: SpendRequest, type: SpendType, date: string): RequestValues {
  const purchaseRequest = toOptionalRecordOption({
    id: purchase.id,
    code: purchase.number,
    name: purchase.description,
  });
  return { ...getRequestValues(purchase), type, date, purchaseRequest, ocrData: null };
}

export function separateReceipt(files: PickedFile[], receiptName: string | undefined) {
  const receipt = files.find(file => file.name === receiptName) ?? null;
  return { receipt, files: files.filter(file => file !== receipt) };
}

/** The rate in force on `date`. The server lists rates latest first. */
export function findAllowanceRate(options: SpendOptions | undefined, kind: string, date: string) {
  return options?.allowanceRates.find((rate: AllowanceRate) => rate.kind === kind && rate.effectiveDate <= date);
}

export function listPaymentAccounts(options: SpendOptions | undefined, currency: string) {
  return options?.paymentAccounts.filter(account => (account.foreignCurrency ?? currency) === currency) ?? [];
}

type PricingValues = Pick<RequestValues, 'date' | 'currency' | 'lines'>;

/** Undefined while the line is incomplete or has no rate. */
export function calculateLineAmount(
  line: LineValues,
  { date, currency }: Omit<PricingValues, 'lines'>,
  options: SpendOptions | undefined,
): string | undefined {
  if (!line.allowanceKind) {
    return isDecimal(line.amount) ? line.amount : undefined;
  }
  const rate = findAllowanceRate(options, line.allowanceKind, date);
  return rate && isDecimal(line.quantity)
    ? Big(line.quantity).times(rate.rate).toFixed(getCurrencyDecimals(currency), Big.roundHalfUp)
    : undefined;
}

export function calculateTotal(values: PricingValues, options: SpendOptions | undefined): string {
  return sumAmounts(values.lines.map(line => calculateLineAmount(line, values, options)));
}

function toLineInput(line: LineValues): SpendLineInput {
  return {
    ...(line.allowanceKind ? { allowanceKind: line.allowanceKind, quantity: line.quantity } : { amount: line.amount }),
    description: line.description || undefined,
    accountId: line.account?.value,
    customerId: line.customer?.value,
    jobId: line.job?.value,
    classId: line.class?.value,
  };
}

export function toRequestBody(values: RequestValues, entityId: string, options?: SpendOptions): NewSpendRequest {
  const { type, date, currency } = values;
  const paymentAccountId = values.paymentAccountId || listPaymentAccounts(options, currency).at(0)?.id;
  return {
    entityId,
    type,
    date,
    currency,
    description: values.description || values.vendorName,
    vendorId: values.linkedVendorId || undefined,
    vendorName: values.vendorName || undefined,
    paymentAccountId: type === 'expense' ? paymentAccountId : undefined,
    payeeId: type === 'reimbursement' ? values.payee?.value : undefined,
    purchaseRequestId: type === 'purchase' ? undefined : values.purchaseRequest?.value,
    ocrData: values.ocrData ?? undefined,
    lines: values.lines.map(toLineInput),
  };
}
