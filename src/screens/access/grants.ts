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
  { isOwner, endDate }: Pick<Member, 'isOwner' | 'endDate'>,
  today: string,
): BadgeProps | undefined {
  if (isOwner) {
    return { label: 'Owner' };
  }
  if (!endDate) {
    return undefined;
  }
  return endDate < today
    ? { label: 'Access ended', tone: 'neutral' }
    : { label: `Until ${formatShortDate(endDate)}`, tone: 'warning' };
}
