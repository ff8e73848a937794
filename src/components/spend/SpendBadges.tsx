import type { SpendFlag, SpendRequest, SpendType } from '../../api/generated/api.schemas';
import { useProfile } from '../../hooks/useOrganization';
import { localizeText } from '../../utils/localizeText';
import { Badge } from '../primitives/Badge';
import { SPEND_FLAG_BADGES, SPEND_STATUS_BADGES, SPEND_TYPES } from './spendLabels';

export function SpendTypeBadge({ type }: { type: SpendType }) {
  return <Badge label={SPEND_TYPES[type].label} />;
}

export function SpendStatusBadge({ request }: { request: Pick<SpendRequest, 'status' | 'approval'> }) {
  const { id } = useProfile();
  const isWaitingForMember = request.approval?.waitingFor.some(member => member.userId === id);
  const badge = SPEND_STATUS_BADGES[request.status];
  return <Badge {...badge} label={isWaitingForMember ? 'Waiting for you' : badge.label} />;
}

/** Render inside a BadgeRow. */
export function SpendFlagBadges({ flags }: { flags: readonly SpendFlag[] }) {
  return flags.map(({ kind, message }) => (
    <Badge key={message} {...SPEND_FLAG_BADGES[kind]} label={localizeText(message)} />
  ));
}
