import type { Role } from '../../../api/generated/api.schemas';
import { updateRole } from '../../../api/generated/roles';
import { showToast } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { formatCount } from '../../../utils/text';
import { RoleEditor, type RoleValues } from './RoleEditor';

export default function EditRoleScreen({ route, navigation }: RouteProps<'EditRole'>) {
  const { orgId } = useOrganization();

  async function saveRole(values: RoleValues, { id, version }: Role) {
    await updateRole(orgId, id, { ...values, version });
    showToast(`${values.name} was saved.`);
    navigation.goBack();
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
