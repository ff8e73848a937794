import type { AreaRoutes } from '../../navigation/types';

export type PaymentListParams = { kind?: string; open?: string };

export type NewPaymentParams = {
  /** `sales` or `purchases`. */
  side: string;
  entityId?: string;
  partyId?: string;
  /** An invoice or bill to pay, or a credit to refund. */
  docId?: string;
  isRefund?: string;
};

export type PaymentParams = {
  CustomerPayments: PaymentListParams | undefined;
  VendorPayments: PaymentListParams | undefined;
  NewPayment: NewPaymentParams;
  Payment: { id: string };
  PayBills: { entityId?: string } | undefined;
};

const loadList = () => import('./PaymentsScreen');

// prettier-ignore
export const paymentRoutes: AreaRoutes<PaymentParams> = {
  CustomerPayments: { path: 'sales/payments', title: 'Payments received', permissions: ['invoices.view'], load: loadList },
  VendorPayments: { path: 'purchases/payments', title: 'Payments made', permissions: ['bills.view'], load: loadList },
  NewPayment: { path: 'payments/new', title: 'Record payment', permissions: ['invoices.pay', 'bills.pay'], hidesTabBar: true, load: () => import('./editor/NewPaymentScreen') },
  Payment: { path: 'payments/:id', title: 'Payment', permissions: ['invoices.view', 'bills.view'], hidesTabBar: true, load: () => import('./detail/PaymentScreen') },
  PayBills: { path: 'purchases/pay-bills', title: 'Pay bills', permissions: ['bills.pay'], parent: 'VendorPayments', hidesTabBar: true, load: () => import('./run/PayBillsScreen') },
};
