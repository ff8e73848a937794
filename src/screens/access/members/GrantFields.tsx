import { useFormContext, useWatch } from 'react-hook-form';
import type { Role } from '../../../api/generated/api.schemas';
import {
  Banner,
  FormAmountField,
  FormDateField,
  FormMultiSelectField,
  FormSection,
  FormSelectField,
  FormSwitch,
} from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { needsApprovalLimit, type GrantValues } from './grantForm';

function EntityFields() {
  const { control } = useFormContext<GrantValues>();
  const membership = useOrganization();
  const hasAllEntities = useWatch({ control, name: 'hasAllEntities' });
  const options = membership.entities.map(({ id, name, baseCurrency }) => ({
    value: id,
    label: name,
    description: baseCurrency,
  }));
  return (
    <>
      {membership.hasAllEntities && (
        <FormSwitch
          control={control}
          name="hasAllEntities"
          label="All entities"
          description="Includes entities that are added later"
        />
      )}
      {!hasAllEntities && (
        <FormMultiSelectField
          control={control}
          name="entityIds"
          label="Entities"
          placeholder="Choose entities"
          options={options}
        />
      )}
    </>
  );
}

/** The role, entities, limit and end date of the surrounding form. */
export function GrantFields({ roles }: { roles: Role[] }) {
  const { control } = useFormContext<GrantValues>();
  const { groupCurrency } = useOrganization();
  const roleId = useWatch({ control, name: 'role' });
  const role = roles.find(({ id }) => id === roleId);
  const roleOptions = roles.map(({ id, name, description, allowedActions }) => ({
    value: id,
    label: name,
    description,
    disabledReason: allowedActions.includes('assign') ? undefined : "Includes access that you don't have",
  }));
  return (
    <FormSection title="Access" icon="shield-key-outline">
      <FormSelectField
        control={control}
        name="role"
        label="Role"
        placeholder="Choose a role"
        options={roleOptions}
        hint={role?.description}
      />
      {roleId === 'admin' ? (
        <Banner
          isInset
          tone="warning"
          message="An Admin has every permission in every entity, and approves any amount."
        />
      ) : (
        <EntityFields />
      )}
      {needsApprovalLimit(role) && (
        <FormAmountField
          control={control}
          name="approvalLimit"
          label="Approval limit"
          currency={groupCurrency ?? undefined}
          hint="Larger requests go to an Admin. Without a limit, they can't approve anything."
        />
      )}
      <FormDateField
        control={control}
        name="endDate"
        label="Last day of access"
        isOptional
        hint="For an outside accountant or temporary help."
      />
    </FormSection>
  );
}
