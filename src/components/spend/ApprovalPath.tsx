import type { ApprovalSignOff, ApprovalStep, SpendRequest } from '../../api/generated/api.schemas';
import { useProfile } from '../../hooks/useOrganization';
import { formatDateTime } from '../../utils/dates';
import { localizeText } from '../../utils/localizeText';
import { formatActorAndTime } from '../../utils/text';
import { Text } from '../primitives/Text';
import { Timeline, type TimelineStep } from '../primitives/Timeline';
import { formatApprovers } from './spendLabels';

function describeSignOff({ member, onBehalfOf, hasAuthority, at }: ApprovalSignOff): string {
  const actor = onBehalfOf ? `${member.name} for ${onBehalfOf.name}` : member.name;
  return `${hasAuthority ? 'Approved' : 'Signed off'} by ${actor}, ${formatDateTime(at)}`;
}

function toTimelineStep(step: ApprovalStep, userId: string): TimelineStep {
  const names = formatApprovers(step.approvers, userId);
  const isBlocked = step.status === 'current' && step.approvers.length === 0;
  const openStatus = step.status === 'current' ? 'current' : 'upcoming';
  return {
    title: names ? names.replace(/^you\b/, 'You') : step.title,
    status: step.status === 'approved' ? 'done' : isBlocked ? 'warning' : openStatus,
    description: step.reason && localizeText(step.reason),
    content: step.signOffs.map(signOff => (
      <Text key={signOff.member.userId} variant="secondary" color="success">
        {describeSignOff(signOff)}
      </Text>
    )),
  };
}

/** The decision that ended the route before its last step. */
function findStop({ status, approver, decidedAt, comment }: SpendRequest): TimelineStep | undefined {
  const details = {
    description: formatActorAndTime(approver, decidedAt),
    content: comment ? <Text>“{comment}”</Text> : undefined,
  };
  if (status === 'rejected') {
    return { ...details, title: 'Rejected', status: 'failed' };
  }
  return status === 'changes_requested' ? { ...details, title: 'Sent back for changes', status: 'warning' } : undefined;
}

interface ApprovalPathProps {
  request: SpendRequest;
  /** For the result of the preview route, which has not been submitted. */
  isPreview?: boolean;
}

/** Who has signed, who is next, and why each step is on the route. The caller shows `approval.blockedMessage`. */
export function ApprovalPath({ request, isPreview }: ApprovalPathProps) {
  const userId = useProfile().id;
  const steps = (request.approval?.steps ?? [])
    .filter(step => step.status !== 'stopped' || step.signOffs.length > 0)
    .map(step => toTimelineStep(step, userId));
  const submission: TimelineStep = {
    title: 'Submitted',
    status: 'done',
    description: formatActorAndTime(request.requester, request.submittedAt),
  };
  const stop = findStop(request);
  return <Timeline steps={isPreview ? steps : [submission, ...steps, ...(stop ? [stop] : [])]} />;
}
