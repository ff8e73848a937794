import type { Role } from '../../../api/generated/api.schemas';
import { updateRole } from '../../../api/generated/roles';
import { EmptyState, Screen, showToast } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { formatCount } from '../../../utils/text';
import { RoleEditor, type RoleValues } from './RoleEditor';
import { useRole } from './useRole';

export default function EditRoleScreen({ route, navigation }: RouteProps<'EditRole'>) {
  const { orgId } = useOrganization();
  const { data: role } = useRole(route.params.id);

  async function saveRole(values: RoleValues, { id, version }: Role) {
    await updateRole(orgId, id, { ...values, version });
    showToast(`${values.name} was saved.`);
    navigation.goBack();
  }

  if (role && !role.allowedActions.includes('edit')) {
    return (
      <Screen title="Edit role">
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={`You can't edit ${role.name}`}
          message="To start from its permissions, open the role and copy it."
        />
      </Screen>
    );
  }
  return (
    <RoleEditor
      title="Edit role"
      sourceId={route.params.id}
      describeSource={({ name, memberCount }) =>
        memberCount ? `Applies at once to ${formatCount(memberCount, 'member')}` : name
      }
      getInitialValues={({ name, description, permissions }) => ({ name, description, permissions })}
      onSave={saveRole}
    />
  );
}
