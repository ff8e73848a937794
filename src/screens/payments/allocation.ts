import Big from 'big.js';
import type { AllocationInput, DocumentSummary } from '../../api/generated/api.schemas';
import { findAmountError } from '../../components';
import { formatMoney, getCurrencyDecimals, isDecimal, sumAmounts } from '../../utils/money';

/** Entered amounts by document ID. */
export type AllocationAmounts = Record<string, string>;

export interface AllocationRow {
  document: DocumentSummary;
  /** Empty when nothing is allocated to the document. */
  amount: string;
  error: string | undefined;
}

/** Spreads `total` over `documents` in their order, each up to its balance. */
export function allocateInOrder(documents: readonly DocumentSummary[], total: string): AllocationAmounts {
  const amounts: AllocationAmounts = {};
  let remainder = Big(isDecimal(total) ? total : 0);
  for (const { id, balance, currency } of documents) {
    if (remainder.gt(0)) {
      const amount = remainder.lt(balance) ? remainder : Big(balance);
      amounts[id] = amount.toFixed(getCurrencyDecimals(currency));
      remainder = remainder.minus(amount);
    }
  }
  return amounts;
}

function findAllocationError({ balance, currency }: DocumentSummary, amount: string): string | undefined {
  const rules = { isOptional: true, sign: 'nonNegative', maxDecimals: getCurrencyDecimals(currency) } as const;
  const exceedsBalance = isDecimal(amount) && Big(amount).gt(balance);
  return exceedsBalance ? `Only ${formatMoney(balance, currency)} is open.` : findAmountError(amount, rules);
}

export function listAllocationRows(documents: readonly DocumentSummary[], amounts: AllocationAmounts): AllocationRow[] {
  return documents.map(document => {
    const amount = amounts[document.id] ?? '';
    return { document, amount, error: findAllocationError(document, amount) };
  });
}

export function isAllocated({ amount }: AllocationRow): boolean {
  return isDecimal(amount) && Big(amount).gt(0);
}

export function sumAllocations(rows: readonly AllocationRow[]): string {
  return sumAmounts(rows.filter(isAllocated).map(row => row.amount));
}

export function toAllocationInputs(rows: readonly AllocationRow[]): AllocationInput[] {
  return rows.filter(isAllocated).map(({ document, amount }) => ({ docId: document.id, amount }));
}
