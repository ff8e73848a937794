import Big from 'big.js';
import type { DocumentSide, Payment, PaymentKind, PaymentMethod } from '../../api/generated/api.schemas';
import type { FactRowProps } from '../../components';
import { formatMoney, isNegative, isZero } from '../../utils/money';

export const PAYMENT_SIDES = {
  sales: {
    title: 'Payments received',
    payPermission: 'invoices.pay',
    recordType: 'customer_payment',
    emptyMessage: "Record a customer's payment against their invoices.",
  },
  purchases: {
    title: 'Payments made',
    payPermission: 'bills.pay',
    recordType: 'vendor_payment',
    emptyMessage: "Record what you've paid against a vendor's bills.",
  },
} as const satisfies Record<DocumentSide, unknown>;

export const PAYMENT_KIND_LABELS: Record<PaymentKind, string> = {
  payment: 'Payment',
  refund: 'Refund',
  credit: 'Credit applied',
  write_off: 'Write-off',
};

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  bank_transfer: 'Bank transfer',
  check: 'Check',
  cash: 'Cash',
  card: 'Card',
  payment_network: 'Payment network',
};

export function parseSide(text: string | undefined): DocumentSide {
  return text === 'purchases' ? 'purchases' : 'sales';
}

export function isMoneyIn(side: DocumentSide, isRefund: boolean): boolean {
  return (side === 'sales') !== isRefund;
}

/** The realized exchange difference, or undefined when there is none. */
export function describeRealizedGain({ realizedGain }: Payment, baseCurrency: string) {
  if (isZero(realizedGain)) {
    return undefined;
  }
  return {
    label: isNegative(realizedGain) ? 'Realized exchange loss' : 'Realized exchange gain',
    value: formatMoney(Big(realizedGain).abs(), baseCurrency),
  } satisfies FactRowProps;
}

export function getBankAmountLabel(side: DocumentSide, isRefund: boolean): string {
  return isMoneyIn(side, isRefund) ? 'Reached the bank' : 'Left the bank';
}
