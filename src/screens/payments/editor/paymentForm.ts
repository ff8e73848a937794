import Big from 'big.js';
import { z } from 'zod';
import type { DocumentSide, DocumentSummary, Entity, NewPayment } from '../../../api/generated/api.schemas';
import { createAmountSchema, createOptionSchema } from '../../../components';
import { exchangeRateSchema, type RecordOption } from '../../../components/records';
import { formatMoney, isDecimal } from '../../../utils/money';
import { allocateInOrder, listAllocationRows, sumAllocations, toAllocationInputs } from '../allocation';
import { bankFieldsSchema, toBankInput } from '../BankFields';

export const paymentSchema = bankFieldsSchema.extend({
  party: createOptionSchema<RecordOption>('Choose who the payment is with.'),
  amount: createAmountSchema(),
  /** False while `amount` follows the allocations. */
  isAmountEntered: z.boolean(),
  /** Null follows the party's oldest open document. */
  currency: z.string().nullable(),
  /** Null allocates `amount` to the oldest documents first. */
  enteredAllocations: z.record(z.string(), z.string()).nullable(),
  fxRate: exchangeRateSchema,
  bankAmount: createAmountSchema({ isOptional: true }),
  fee: createAmountSchema({ isOptional: true, sign: 'nonNegative' }),
});

export type PaymentValues = z.input<typeof paymentSchema>;

export interface PaymentSubject {
  side: DocumentSide;
  entity: Entity;
  isRefund: boolean;
  /** The document that the form was opened from. It is settled before older ones. */
  document?: DocumentSummary;
}

export type PaymentPlan = ReturnType<typeof planPayment>;

function orderDocuments({ document: first }: PaymentSubject, values: PaymentValues, documents: DocumentSummary[]) {
  if (!first || first.partyId !== values.party?.value) {
    return documents;
  }
  const isFirst = ({ id }: DocumentSummary) => id === first.id;
  return [documents.find(isFirst) ?? first, ...documents.filter(document => !isFirst(document))];
}

/** Everything that follows from the form's values and the party's open documents. */
export function planPayment(subject: PaymentSubject, values: PaymentValues, openDocuments: DocumentSummary[]) {
  const { baseCurrency } = subject.entity;
  const ordered = orderDocuments(subject, values, openDocuments);
  const currency = values.currency ?? ordered.at(0)?.currency ?? baseCurrency;
  const documents = ordered.filter(document => document.currency === currency);
  const amounts = values.enteredAllocations ?? allocateInOrder(documents, values.amount);
  const rows = listAllocationRows(documents, amounts);
  const allocated = sumAllocations(rows);
  const bankCurrency = values.bankAccount?.code ?? currency;
  const hasBankAmount = bankCurrency !== currency;
  const isValuedByBank = hasBankAmount && bankCurrency === baseCurrency && values.bankAmount !== '';
  return {
    currency,
    bankCurrency,
    amounts,
    rows,
    allocated,
    unallocated: Big(isDecimal(values.amount) ? values.amount : allocated).minus(allocated),
    otherCurrencies: [...new Set(ordered.map(document => document.currency))].filter(code => code !== currency),
    hasBankAmount,
    hasRate: currency !== baseCurrency && !isValuedByBank,
  };
}

/** Why the allocations cannot be saved, or undefined. */
export function findPlanError({ isRefund }: PaymentSubject, plan: PaymentPlan): string | undefined {
  const difference = formatMoney(plan.unallocated.abs(), plan.currency);
  if (plan.rows.some(row => row.error)) {
    return 'Check the highlighted amounts.';
  }
  if (plan.unallocated.lt(0)) {
    return `${difference} more is allocated than the amount.`;
  }
  // The server would record an unallocated refund as a payment in the other direction.
  return isRefund && plan.unallocated.gt(0) ? `${difference} of the refund has no credit to come from.` : undefined;
}

export function toNewPayment(
  subject: PaymentSubject,
  values: z.output<typeof paymentSchema>,
  plan: PaymentPlan,
): NewPayment {
  return {
    ...toBankInput(values),
    entityId: subject.entity.id,
    partyId: values.party.value,
    amount: values.amount,
    currency: plan.currency,
    allocations: toAllocationInputs(plan.rows),
    fxRate: (plan.hasRate && values.fxRate) || undefined,
    bankAmount: (plan.hasBankAmount && values.bankAmount) || undefined,
    fee: values.fee || undefined,
  };
}
