import Big from 'big.js';
import type { Document, DocumentSummary, SpendStatus } from '../../api/generated/api.schemas';
import type { BadgeProps, FactRowProps } from '../../components';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { DOCUMENT_SIDES } from './documentSides';

export function getKindName({ side, kind }: Pick<DocumentSummary, 'side' | 'kind'>): string {
  const { documentName, creditName } = DOCUMENT_SIDES[side];
  return { standard: documentName, credit: creditName, overpayment: 'Overpayment' }[kind];
}

const APPROVAL_BADGES: Partial<Record<SpendStatus, BadgeProps>> = {
  submitted: { label: 'In approval', tone: 'info' },
  approved: { label: 'Ready to post', tone: 'success' },
  changes_requested: { label: 'Needs changes', tone: 'warning' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

export function getStatusBadge({ status, kind, daysOverdue, approvalStatus }: DocumentSummary): BadgeProps {
  if (daysOverdue) {
    return { label: `${formatCount(daysOverdue, 'day')} overdue`, tone: 'danger' };
  }
  const isCredit = kind !== 'standard';
  const badges: Record<typeof status, BadgeProps> = {
    draft: (approvalStatus && APPROVAL_BADGES[approvalStatus]) ?? { label: 'Draft', tone: 'warning' },
    open: { label: isCredit ? 'Unused' : 'Open', tone: 'info' },
    partial: { label: isCredit ? 'Partly used' : 'Partly paid', tone: 'info' },
    paid: { label: isCredit ? 'Used' : 'Paid', tone: 'success' },
    void: { label: 'Void', tone: 'neutral' },
  };
  return badges[status];
}

/** `amount` as it counts in a list that mixes documents and credits. */
export function getSignedAmount({ kind }: DocumentSummary, amount: string): string {
  return kind === 'standard' ? amount : Big(amount).neg().toFixed();
}

export function isPosted({ status }: DocumentSummary): boolean {
  return status !== 'draft' && status !== 'void';
}

/** The subtotal and each tax. Empty when the document has no tax. */
export function listTaxFacts({ subtotal, taxes, currency }: Document): FactRowProps[] {
  const rows = taxes.length > 0 ? [{ name: 'Subtotal', amount: subtotal }, ...taxes] : [];
  return rows.map(({ name, amount }) => ({ label: name, value: formatMoney(amount, currency) }));
}

/** Shown in place of the account on a line of an order, which clears its receipts and does not post to that account. */
export const ORDER_LINE_CODING = 'Goods received';
