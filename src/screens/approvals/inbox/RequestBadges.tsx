import type { SpendRequest } from '../../../api/generated/api.schemas';
import { Badge, BadgeRow, type BadgeProps } from '../../../components';
import { describeWaiting, SPEND_STATUS_BADGES, SpendFlagBadges } from '../../../components/spend';
import { useProfile } from '../../../hooks/useOrganization';

function listProgressBadges(request: SpendRequest, userId: string): BadgeProps[] {
  const { status, approval, approver, allowedActions } = request;
  if (status !== 'submitted') {
    const badge = SPEND_STATUS_BADGES[status];
    const isDecision = status === 'approved' || status === 'rejected';
    return [isDecision && approver ? { ...badge, label: `${badge.label} by ${approver.name}` } : badge];
  }
  const steps = approval?.steps ?? [];
  const stepIndex = steps.findIndex(step => step.status === 'current');
  const waitingLabel = allowedActions.includes('approve') ? undefined : describeWaiting(request, userId);
  const badges: (BadgeProps | false)[] = [
    steps[stepIndex]?.isEscalated === true && { label: 'Overdue', tone: 'danger', icon: 'clock-alert-outline' },
    waitingLabel !== undefined && { label: waitingLabel, tone: approval?.blockedMessage ? 'danger' : 'warning' },
    steps.length > 1 && { label: `Step ${stepIndex + 1} of ${steps.length}` },
    request.isAboveOwnLimit && { label: 'Above your limit', tone: 'neutral' },
  ];
  return badges.filter(badge => badge !== false);
}

/** A request's flags and its progress. */
export function RequestBadges({ request, entityName }: { request: SpendRequest; entityName?: string }) {
  const progressBadges = listProgressBadges(request, useProfile().id);
  if (request.flags.length + progressBadges.length === 0 && !entityName) {
    return null;
  }
  return (
    <BadgeRow>
      <SpendFlagBadges flags={request.flags} />
      {progressBadges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
      {entityName ? <Badge label={entityName} tone="neutral" icon="domain" /> : null}
    </BadgeRow>
  );
}
