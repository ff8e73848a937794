import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import type { Permission, PermissionCatalogue, Role } from '../../../api/generated/api.schemas';
import { useGetPermissionCatalogue } from '../../../api/generated/roles';
import {
  createTextSchema,
  FormRow,
  FormScreen,
  FormSection,
  FormTextField,
  omitCachedData,
  PendingForm,
  Text,
  useZodForm,
} from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatCount } from '../../../utils/text';
import { ConflictBanner } from './ConflictBanner';
import { PermissionMatrix } from './PermissionMatrix';
import { useRole } from './useRole';

const schema = z.object({
  name: createTextSchema(40).min(1, 'Enter a name.'),
  description: z.string().trim(),
  // The catalogue comes from the server, which may know permissions that this build does not.
  permissions: z.array(z.custom<Permission>()).min(1, 'Choose at least one permission.'),
});

export type RoleValues = z.output<typeof schema>;

interface EditorOptions {
  title: string;
  describeSource: (role: Role) => string;
  getInitialValues: (role: Role) => RoleValues;
  /** `role` is the copy that the form opened with. */
  onSave: (values: RoleValues, role: Role) => Promise<void>;
}

interface CatalogueProps {
  control: Control<RoleValues>;
  catalogue: PermissionCatalogue;
}

function ConflictWarning({ control, catalogue }: CatalogueProps) {
  const permissions = useWatch({ control, name: 'permissions' });
  return <ConflictBanner conflicts={catalogue.conflicts} permissions={permissions} />;
}

function PermissionsSection({ control, catalogue }: CatalogueProps) {
  const { field, fieldState } = useController({ control, name: 'permissions' });
  const { permissions: grantable } = useOrganization();
  const lacksSome = catalogue.areas.some(area => area.permissions.some(({ key }) => !grantable.includes(key)));
  const count = `${formatCount(field.value.length, 'permission')} chosen.`;
  return (
    <FormSection
      title="Permissions"
      icon="key-outline"
      description={lacksSome ? `${count} You can only give those that you have.` : count}
    >
      {fieldState.error && (
        <Text role="alert" variant="secondary" color="danger">
          {fieldState.error.message}
        </Text>
      )}
      <PermissionMatrix areas={catalogue.areas} value={field.value} grantable={grantable} onChange={field.onChange} />
    </FormSection>
  );
}

function RoleForm(props: EditorOptions & { role: Role; catalogue: PermissionCatalogue }) {
  const { title, describeSource, getInitialValues, onSave, catalogue } = props;
  const [role] = useState(props.role);
  const form = useZodForm(schema, getInitialValues(role));
  const { control } = form;
  return (
    <FormScreen
      title={title}
      subtitle={describeSource(role)}
      isFullWidth
      form={form}
      footer={<ConflictWarning control={control} catalogue={catalogue} />}
      submitActions={[{ label: 'Save role', onSubmit: values => onSave(values, role) }]}
    >
      <FormSection>
        <FormRow stacksOnPhone>
          <FormTextField control={control} name="name" label="Name" placeholder="Billing clerk" />
          <FormTextField control={control} name="description" label="Description" isOptional maxLength={2000} />
        </FormRow>
      </FormSection>
      <PermissionsSection control={control} catalogue={catalogue} />
    </FormScreen>
  );
}

/** A role's form, filled from the role `sourceId`. */
export function RoleEditor({ sourceId, ...options }: EditorOptions & { sourceId: string }) {
  const role = omitCachedData(useRole(sourceId));
  const catalogue = useGetPermissionCatalogue(useOrganization().orgId);
  return role.data && catalogue.data ? (
    <RoleForm {...options} role={role.data} catalogue={catalogue.data} />
  ) : (
    <PendingForm title={options.title} queries={[role, catalogue]} />
  );
}
