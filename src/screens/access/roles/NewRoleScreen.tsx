import { createRole } from '../../../api/generated/roles';
import { showToast } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { RoleEditor, type RoleValues } from './RoleEditor';

export default function NewRoleScreen({ route, navigation }: RouteProps<'NewRole'>) {
  const { orgId, permissions: grantable } = useOrganization();

  async function saveRole(values: RoleValues) {
    await createRole(orgId, values);
    showToast(`${values.name} was created.`);
    navigation.popTo('Members', { tab: 'roles' });
  }

  return (
    <RoleEditor
      title="New role"
      sourceId={route.params.copyOf}
      describeSource={({ name }) => `Copy of ${name}`}
      getInitialValues={({ permissions }) => ({
        name: '',
        description: '',
        permissions: permissions.filter(key => grantable.includes(key)),
      })}
      onSave={saveRole}
    />
  );
}
