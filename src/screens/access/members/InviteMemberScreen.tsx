import { z } from 'zod';
import type { Role } from '../../../api/generated/api.schemas';
import { createInvitation } from '../../../api/generated/members';
import { useListRoles } from '../../../api/generated/roles';
import { FormScreen, FormSection, FormTextField, PendingForm, showToast, useZodForm } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { GrantFields } from './GrantFields';
import { buildGrant, getGrantValues, grantSchema } from './grantForm';

const TITLE = 'Invite member';

const emailSchema = z.string().trim().pipe(z.email('Enter an e-mail address such as name@example.com.'));
const schema = grantSchema.safeExtend({ email: emailSchema });

function InvitationForm({ roles, onSent }: { roles: Role[]; onSent: () => void }) {
  const { orgId, organizationName, entities, endDate } = useOrganization();
  const entityIds = entities.length === 1 ? [entities[0].id] : [];
  const form = useZodForm(schema, {
    email: '',
    ...getGrantValues({ role: '', hasAllEntities: false, entityIds, endDate }),
  });

  async function sendInvitation(values: z.output<typeof schema>) {
    const { email } = await createInvitation(orgId, { email: values.email, ...buildGrant(values, roles) });
    showToast(`Invitation sent to ${email}.`);
    onSent();
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={organizationName}
      form={form}
      submitActions={[{ label: 'Send invitation', onSubmit: sendInvitation }]}
    >
      <FormSection title="Person" icon="account-plus-outline">
        <FormTextField
          control={form.control}
          name="email"
          label="E-mail"
          placeholder="name@example.com"
          hint="They have 14 days to sign in with this address and accept."
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormSection>
      <GrantFields roles={roles} />
    </FormScreen>
  );
}

export default function InviteMemberScreen({ navigation }: RouteProps<'InviteMember'>) {
  const roles = useListRoles(useOrganization().orgId);
  return roles.data ? (
    <InvitationForm roles={roles.data.items} onSent={() => navigation.popTo('Members', { tab: 'invitations' })} />
  ) : (
    <PendingForm title={TITLE} queries={[roles]} />
  );
}
