import type { Member, MemberAction } from '../../../api/generated/api.schemas';
import { removeMember, transferOwnership, useGetMember } from '../../../api/generated/members';
import { useListRoles } from '../../../api/generated/roles';
import { Badge, Banner, ConfirmDialog, DetailScreen, RecordSummary, showToast } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { describeEntities, describeLimit, getMemberBadge, getMemberName } from '../grants';
import { PermissionSummary } from '../roles/PermissionSummary';
import { usePreviewAction } from '../usePreviewAction';

function MemberFacts({ member }: { member: Member }) {
  const navigation = useAppNavigation();
  const { orgId, groupCurrency } = useOrganization();
  const { today } = useEntityScope();
  const role = useListRoles(orgId).data?.items.find(({ id }) => id === member.role);
  const badge = getMemberBadge(member, today);
  const { endDate } = member;
  return (
    <>
      <RecordSummary
        title={getMemberName(member)}
        badge={badge && <Badge {...badge} />}
        facts={[
          { label: 'E-mail', value: member.email },
          { label: 'Role', value: member.roleName, onPress: () => navigation.navigate('Role', { id: member.role }) },
          { label: 'Entities', value: describeEntities(member) },
          { label: 'Approval limit', value: describeLimit(member, groupCurrency) },
          { label: 'Manager', value: member.manager?.name ?? 'None' },
          { label: 'Last day of access', value: endDate ? formatDate(endDate) : 'No end date' },
        ]}
      />
      {endDate && endDate < today ? (
        <Banner
          isInset
          tone="neutral"
          message="This member can no longer open the books. A later end date restores their access."
        />
      ) : (
        role && <PermissionSummary permissions={role.permissions} />
      )}
    </>
  );
}

export function MemberDetail({ userId, onRevoked }: { userId: string; onRevoked: () => void }) {
  const navigation = useAppNavigation();
  const { orgId, organizationName } = useOrganization();
  const query = useGetMember(orgId, userId);
  const previewAction = usePreviewAction({ userId });
  const revokeDialog = useDisclosure();
  const transferDialog = useDisclosure();
  const allows = (action: MemberAction) => query.data?.allowedActions.includes(action) ?? false;

  async function revokeAccess(member: Member) {
    await removeMember(orgId, userId);
    showToast(`${getMemberName(member)} no longer has access.`);
    onRevoked();
  }

  async function makeOwner(member: Member) {
    await transferOwnership(orgId, userId, { version: member.version });
    showToast(`${getMemberName(member)} is now the owner.`);
  }

  return (
    <DetailScreen
      title="Member"
      subtitle={organizationName}
      query={query}
      history={{ type: 'member', id: userId }}
      menuActions={[
        allows('transferOwnership') && {
          label: 'Transfer ownership',
          icon: 'account-switch-outline',
          needsConnection: true,
          onPress: transferDialog.open,
        },
        allows('revoke') && {
          label: 'Revoke access',
          icon: 'account-remove-outline',
          variant: 'danger',
          needsConnection: true,
          onPress: revokeDialog.open,
        },
      ]}
      getPinnedActions={() => [
        allows('preview') && previewAction,
        allows('edit') && {
          label: 'Change access',
          needsConnection: true,
          onPress: () => navigation.navigate('EditMember', { userId }),
        },
      ]}
    >
      {member => (
        <>
          <MemberFacts member={member} />
          <ConfirmDialog
            {...revokeDialog.props}
            title={`Revoke access for ${getMemberName(member)}?`}
            message="They lose access at once, and anyone who reports to them is left without a manager. What they recorded stays in the books and the audit trail."
            confirmLabel="Revoke"
            variant="danger"
            onConfirm={() => revokeAccess(member)}
          />
          <ConfirmDialog
            {...transferDialog.props}
            title={`Make ${getMemberName(member)} the owner?`}
            message={`They become an Admin of all of ${organizationName} with no end date. You stay an Admin, and only they can transfer it back.`}
            confirmLabel="Transfer"
            variant="danger"
            onConfirm={() => makeOwner(member)}
          />
        </>
      )}
    </DetailScreen>
  );
}
