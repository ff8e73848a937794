import type { ComponentProps } from 'react';
import type { BillApproval, SpendStatus } from '../../../api/generated/api.schemas';
import { Banner } from '../../../components';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';

const BANNERS: Partial<Record<SpendStatus, ComponentProps<typeof Banner>>> = {
  submitted: { tone: 'info', icon: 'timer-sand', message: 'Waiting for approval.' },
  approved: { tone: 'success', message: 'Approved.' },
  changes_requested: { tone: 'warning', message: 'An approver asked for changes. Edit it and submit it again.' },
  rejected: { tone: 'danger', message: 'Rejected. Delete it, or edit it and submit it again.' },
};

interface ApprovalBannerProps {
  approval: BillApproval;
  /** What the approval allows. */
  outcome?: 'posted' | 'sent';
}

export function ApprovalBanner({ approval: { reason, requestId, status }, outcome = 'posted' }: ApprovalBannerProps) {
  const navigation = useAppNavigation();
  const canOpenRequest = useCanOpenRoute()('SpendRequest');
  const banner = (status && BANNERS[status]) ?? {
    tone: 'warning',
    message: `It needs approval before it can be ${outcome}. ${requestId ? 'Submit it again.' : reason}`,
  };
  const action =
    requestId && canOpenRequest
      ? { label: 'Details', onPress: () => navigation.push('SpendRequest', { id: requestId }) }
      : undefined;
  return <Banner isInset {...banner} action={action} />;
}
