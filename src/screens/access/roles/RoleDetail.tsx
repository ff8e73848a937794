import type { Role, RoleAction } from '../../../api/generated/api.schemas';
import { useListMembers } from '../../../api/generated/members';
import { deleteRole } from '../../../api/generated/roles';
import { Badge, ConfirmDialog, DetailScreen, RecordSummary, showToast, Text } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatCount } from '../../../utils/text';
import { getMemberName } from '../grants';
import { useCanViewMembers } from '../useCanViewMembers';
import { usePreviewAction } from '../usePreviewAction';
import { PermissionSummary } from './PermissionSummary';
import { useRole } from './useRole';

function RoleFacts({ role }: { role: Role }) {
  const members = useListMembers(useOrganization().orgId, { query: { enabled: useCanViewMembers() } });
  const holderNames = members.data?.items.filter(member => member.role === role.id).map(getMemberName);
  return (
    <RecordSummary
      title={role.name}
      badge={<Badge label={role.isBuiltIn ? 'Built in' : 'Custom'} tone={role.isBuiltIn ? 'neutral' : 'info'} />}
    >
      {role.description ? <Text>{role.description}</Text> : null}
      <Text variant="secondary">
        {role.memberCount === 0
          ? 'Nobody has this role.'
          : `Held by ${holderNames?.join(', ') || formatCount(role.memberCount, 'member')}.`}
      </Text>
    </RecordSummary>
  );
}

export function RoleDetail({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const navigation = useAppNavigation();
  const { orgId, organizationName } = useOrganization();
  const query = useRole(id);
  const previewAction = usePreviewAction({ role: id });
  const deleteDialog = useDisclosure();
  const allows = (action: RoleAction) => query.data?.allowedActions.includes(action) ?? false;
  const copyAction = allows('copy') && {
    label: 'Copy role',
    icon: 'content-copy' as const,
    needsConnection: true,
    onPress: () => navigation.navigate('NewRole', { copyOf: id }),
  };

  async function removeRole({ name }: Role) {
    await deleteRole(orgId, id);
    showToast(`${name} was deleted.`);
    onDeleted();
  }

  return (
    <DetailScreen
      title="Role"
      subtitle={organizationName}
      query={query}
      history={query.data?.isBuiltIn === false && { type: 'role', id }}
      menuActions={[
        allows('edit') && copyAction,
        allows('delete') && {
          label: 'Delete role',
          icon: 'trash-can-outline',
          variant: 'danger',
          needsConnection: true,
          disabledReason: query.data?.memberCount ? 'Give its members another role first' : undefined,
          onPress: deleteDialog.open,
        },
      ]}
      getPinnedActions={() => [
        allows('preview') && previewAction,
        allows('edit')
          ? { label: 'Edit role', needsConnection: true, onPress: () => navigation.navigate('EditRole', { id }) }
          : copyAction,
      ]}
    >
      {role => (
        <>
          <RoleFacts role={role} />
          <PermissionSummary permissions={role.permissions} />
          <ConfirmDialog
            {...deleteDialog.props}
            title={`Delete ${role.name}?`}
            message="This can't be undone. Past access reviews still show the role."
            confirmLabel="Delete"
            variant="danger"
            onConfirm={() => removeRole(role)}
          />
        </>
      )}
    </DetailScreen>
  );
}
