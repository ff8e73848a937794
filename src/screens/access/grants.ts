import type { Grant, GrantDetails, Member } from '../../api/generated/api.schemas';
import type { BadgeProps } from '../../components';
import { formatShortDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

export function getMemberName({ name, email }: Pick<Member, 'name' | 'email'>): string {
  return name ?? email;
}

export function describeEntities({ hasAllEntities, entityNames }: GrantDetails): string {
  return hasAllEntities ? 'All entities' : entityNames.join(', ');
}

export function describeLimit({ role, approvalLimit }: Grant, currency: string | null | undefined): string | undefined {
  if (role === 'admin') {
    return 'Unlimited';
  }
  return approvalLimit && currency ? formatMoney(approvalLimit, currency) : undefined;
}

/** What sets a member apart from the others, if anything. */
export function getMemberBadge(
  { isOwner, endDate, role, approvalLimit }: Pick<Member, 'isOwner' | 'endDate' | 'role' | 'approvalLimit'>,
  today: string,
): BadgeProps | undefined {
  if (isOwner) {
    return { label: 'Owner' };
  }
  if (endDate && endDate < today) {
    return { label: 'Access ended', tone: 'neutral' };
  }
  if (role === 'approver' && !approvalLimit) {
    return { label: 'Needs a limit', tone: 'warning' };
  }
  return endDate ? { label: `Until ${formatShortDate(endDate)}`, tone: 'warning' } : undefined;
}
