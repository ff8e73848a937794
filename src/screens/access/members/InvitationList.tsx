import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Invitation, InvitationStatus } from '../../../api/generated/api.schemas';
import { cancelInvitation, resendInvitation } from '../../../api/generated/members';
import {
  ActionRow,
  Avatar,
  Badge,
  Banner,
  FactList,
  getListItems,
  HistoryButton,
  ListScreen,
  Sheet,
  showErrorToast,
  showToast,
  type BadgeProps,
  type Column,
} from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import { formatDate } from '../../../utils/dates';
import { matchesSearch } from '../../../utils/text';
import { describeEntities, describeLimit } from '../grants';
import type { TabProps } from '../tabProps';
import { useInviteAction } from './useInviteAction';

const STATUS_BADGES: Record<InvitationStatus, BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  suspended: { label: 'Needs resending', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
  declined: { label: 'Declined', tone: 'neutral' },
  accepted: { label: 'Accepted', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

function describeDeadline({ status, expiresAt }: Invitation): string | undefined {
  return status === 'pending' ? formatDate(expiresAt) : undefined;
}

const COLUMNS: Column<Invitation>[] = [
  { key: 'avatar', title: '', slot: 'leading', render: () => <Avatar icon="email-outline" /> },
  { key: 'email', title: 'E-mail', slot: 'title', render: ({ email }) => email },
  { key: 'role', title: 'Role', render: ({ roleName }) => roleName },
  { key: 'entities', title: 'Entities', flex: 1.5, render: describeEntities },
  { key: 'sender', title: 'Sent by', slot: 'hidden', render: ({ invitedBy }) => invitedBy.name },
  { key: 'deadline', title: 'Open until', slot: 'hidden', width: 110, render: describeDeadline },
  {
    key: 'status',
    title: 'Status',
    slot: 'badge',
    width: 130,
    render: ({ status }) => <Badge {...STATUS_BADGES[status]} />,
  },
];

function InvitationSheet({ invitation, onClose }: { invitation: Invitation; onClose: () => void }) {
  const { orgId, groupCurrency } = useOrganization();
  const { id, email, status, invitedBy, endDate, allowedActions } = invitation;
  const isOpen = status === 'pending' || status === 'suspended';
  const reportAndClose = (message: string) => ({
    onError: showErrorToast,
    onSuccess: () => {
      showToast(message);
      onClose();
    },
  });
  const resend = useMutation({
    mutationFn: () => resendInvitation(orgId, id),
    ...reportAndClose(`Sent again to ${email}.`),
  });
  const cancel = useMutation({
    mutationFn: () => cancelInvitation(orgId, id),
    ...reportAndClose('The invitation was removed.'),
  });
  const actions = [
    allowedActions.includes('cancel') && {
      label: isOpen ? 'Cancel invitation' : 'Remove',
      variant: 'secondary' as const,
      needsConnection: true,
      isBusy: cancel.isPending,
      onPress: () => cancel.mutate(),
    },
    allowedActions.includes('resend') && {
      label: 'Resend',
      needsConnection: true,
      isBusy: resend.isPending,
      onPress: () => resend.mutate(),
    },
  ];
  return (
    <Sheet
      isOpen
      title="Invitation"
      subtitle={email}
      headerControl={<HistoryButton record={{ type: 'invitation', id }} subtitle={email} />}
      onClose={onClose}
      footer={allowedActions.length > 0 && <ActionRow actions={actions} />}
    >
      {status === 'suspended' && (
        <Banner
          isInset
          tone="warning"
          message={`${invitedBy.name} can no longer give this access. It can be accepted once someone who can resends it.`}
        />
      )}
      <FactList
        facts={[
          { label: 'Status', value: <Badge {...STATUS_BADGES[status]} /> },
          { label: 'Role', value: invitation.roleName },
          { label: 'Entities', value: describeEntities(invitation) },
          { label: 'Approval limit', value: describeLimit(invitation, groupCurrency) },
          { label: 'Access ends', value: endDate && formatDate(endDate) },
          { label: 'Sent by', value: invitedBy.name },
          { label: 'Open until', value: describeDeadline(invitation) },
        ]}
      />
    </Sheet>
  );
}

export function InvitationList({ frame, query }: TabProps<Invitation>) {
  const inviteAction = useInviteAction();
  const search = useSearch();
  const [openId, setOpenId] = useState<string>();
  const invitations = getListItems(query.data);
  const openInvitation = invitations.find(({ id }) => id === openId);
  return (
    <ListScreen
      {...frame}
      actions={[inviteAction]}
      query={query}
      items={invitations.filter(({ email, roleName }) => matchesSearch(`${email} ${roleName}`, search.text))}
      columns={COLUMNS}
      getKey={invitation => invitation.id}
      search={search}
      searchPlaceholder="Search by e-mail or role"
      onPressItem={({ id }) => setOpenId(id)}
      empty={{
        icon: 'email-outline',
        title: 'No open invitations',
        message: 'Invite a colleague or an outside accountant, with just the access that they need.',
        action: inviteAction && { ...inviteAction, label: 'Create first invitation', icon: undefined },
      }}
    >
      {openInvitation && <InvitationSheet invitation={openInvitation} onClose={() => setOpenId(undefined)} />}
    </ListScreen>
  );
}
