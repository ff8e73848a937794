import type {
  Allowance,
  AllowanceKind,
  MemberReference,
  SpendFlagKind,
  SpendRequest,
  SpendStatus,
  SpendType,
} from '../../api/generated/api.schemas';
import { countDecimals, formatMoney, formatNumber, getCurrencyDecimals } from '../../utils/money';
import type { BadgeProps } from '../primitives/Badge';
import type { IconName } from '../primitives/iconNames';

/** `label` fits a badge, and `name` a title. */
export const SPEND_TYPES: Record<SpendType, { label: string; name: string; icon: IconName }> = {
  expense: { label: 'Expense', name: 'Expense', icon: 'credit-card-outline' },
  reimbursement: { label: 'Reimbursement', name: 'Reimbursement', icon: 'wallet-outline' },
  purchase: { label: 'Purchase', name: 'Purchase request', icon: 'cart-outline' },
  bill: { label: 'Bill', name: 'Bill', icon: 'file-document-outline' },
  order: { label: 'Order', name: 'Purchase order', icon: 'truck-delivery-outline' },
};

/** The types that a member enters in the request editor. A bill or an order is submitted from its own screen. */
export const REQUEST_TYPES = { expense: 'expense', reimbursement: 'reimbursement', purchase: 'purchase' } as const;

export const ALLOWANCE_KINDS: Record<AllowanceKind, { label: string; icon: IconName }> = {
  mileage: { label: 'Mileage', icon: 'car-outline' },
  per_diem: { label: 'Per diem', icon: 'calendar-range-outline' },
};

export const SPEND_STATUS_BADGES: Record<SpendStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  submitted: { label: 'Waiting', tone: 'warning' },
  changes_requested: { label: 'Sent back', tone: 'danger' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export const SPEND_FLAG_BADGES: Record<SpendFlagKind, Omit<BadgeProps, 'label'>> = {
  duplicate: { tone: 'danger', icon: 'content-duplicate' },
  split: { tone: 'danger', icon: 'call-split' },
  over_budget: { tone: 'danger', icon: 'alert-outline' },
  receipt_mismatch: { tone: 'warning', icon: 'receipt-text-outline' },
  missing_receipt: { tone: 'warning', icon: 'receipt-text-outline' },
  cap_exceeded: { tone: 'warning', icon: 'alert-outline' },
  near_budget: { tone: 'warning', icon: 'alert-outline' },
  receipt_matches: { tone: 'success', icon: 'check' },
};

const MAX_NAME_COUNT = 3;

/** "you, Ada or Ben", or "Ada, Ben or 3 others". The member with `userId` comes first. */
export function formatApprovers(members: readonly MemberReference[], userId: string): string {
  const otherNames = members.filter(member => member.userId !== userId).map(member => member.name);
  const names = otherNames.length < members.length ? ['you', ...otherNames] : otherNames;
  const listedCount = MAX_NAME_COUNT - 1;
  const parts =
    names.length > MAX_NAME_COUNT ? [...names.slice(0, listedCount), `${names.length - listedCount} others`] : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} or ${parts.at(-1)}` : parts.join('');
}

/** Whom a submitted request waits for, as the member with `userId` reads it. */
export function describeWaiting({ status, approval }: SpendRequest, userId: string): string | undefined {
  if (status !== 'submitted' || !approval) {
    return undefined;
  }
  return approval.blockedMessage
    ? 'Nobody can approve it yet'
    : `Waiting for ${formatApprovers(approval.waitingFor, userId)}`;
}

/** "$0.655 per mile". A rate can have more decimals than its currency. */
export function formatAllowanceRate({ rate, unit }: Pick<Allowance, 'rate' | 'unit'>, currency: string): string {
  const decimals = Math.max(countDecimals(rate), getCurrencyDecimals(currency));
  return `${formatMoney(rate, currency, { decimals })} per ${unit}`;
}

/** "42 miles at $0.70 per mile" */
export function describeAllowance(allowance: Omit<Allowance, 'kind'>, currency: string): string {
  const { quantity, unit } = allowance;
  const unitName = unit === 'km' || Number(quantity) === 1 ? unit : `${unit}s`;
  return `${formatNumber(quantity)} ${unitName} at ${formatAllowanceRate(allowance, currency)}`;
}
