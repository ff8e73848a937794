import type { OrderStatus, SpendStatus, StockOperationKind } from '../../api/generated/api.schemas';
import type { BadgeProps, IconName } from '../../components';
import { countDecimals, formatMoney, formatNumber, getCurrencyDecimals, type Decimal } from '../../utils/money';

export const OPERATION_KINDS: Record<StockOperationKind, { name: string; icon: IconName }> = {
  opening: { name: 'Opening stock', icon: 'package-variant' },
  receipt: { name: 'Receipt', icon: 'truck-delivery-outline' },
  vendor_return: { name: 'Return to vendor', icon: 'arrow-u-left-top' },
  job_issue: { name: 'Issue to job', icon: 'wrench-outline' },
  transfer: { name: 'Transfer', icon: 'swap-horizontal' },
  count: { name: 'Stock count', icon: 'clipboard-check-outline' },
};

const ORDER_BADGES: Record<OrderStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'warning' },
  sent: { label: 'Sent', tone: 'info' },
  partial: { label: 'Part received', tone: 'warning' },
  received: { label: 'Received', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

const DRAFT_BADGES: Partial<Record<SpendStatus, BadgeProps>> = {
  submitted: { label: 'Waiting', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  changes_requested: { label: 'Sent back', tone: 'danger' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

/** A draft shows how far its approval has come. */
export function getOrderBadge(status: OrderStatus, approvalStatus: SpendStatus | null | undefined): BadgeProps {
  return (status === 'draft' && approvalStatus && DRAFT_BADGES[approvalStatus]) || ORDER_BADGES[status];
}

/** "1,250 m", or "1,250" for a product that is counted by the piece. */
export function formatQuantity(quantity: Decimal, unit?: string | null): string {
  return unit && unit !== 'each' ? `${formatNumber(quantity)}\u00a0${unit}` : formatNumber(quantity);
}

/** "$0.655". A unit price can have more decimals than its currency. */
export function formatUnitPrice(price: string, currency: string): string {
  return formatMoney(price, currency, { decimals: Math.max(countDecimals(price), getCurrencyDecimals(currency)) });
}
