import { useState } from 'react';
import { z } from 'zod';
import type { Member, MemberReference, Role } from '../../../api/generated/api.schemas';
import { updateMember, useGetMember, useListMemberOptions } from '../../../api/generated/members';
import { useListRoles } from '../../../api/generated/roles';
import {
  Banner,
  FormScreen,
  FormSection,
  FormSelectField,
  FormTextField,
  omitCachedData,
  PendingForm,
  showToast,
  useZodForm,
} from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { getMemberName } from '../grants';
import { GrantFields } from './GrantFields';
import { buildGrant, getGrantValues, grantSchema } from './grantForm';

const TITLE = 'Change access';
const NO_MANAGER = 'none';

const schema = grantSchema.safeExtend({ managerId: z.string(), reason: z.string().trim() });

interface MemberFormProps {
  member: Member;
  roles: Role[];
  colleagues: MemberReference[];
  onSaved: () => void;
}

function listManagerOptions({ userId, manager }: Member, colleagues: MemberReference[]) {
  // The present manager stays a choice even if their own access has ended.
  const others = colleagues.filter(colleague => colleague.userId !== userId && colleague.userId !== manager?.userId);
  const people = manager ? [manager, ...others] : others;
  return [
    { value: NO_MANAGER, label: 'No manager' },
    ...people.map(person => ({ value: person.userId, label: person.name })),
  ];
}

function MemberForm({ roles, colleagues, onSaved, ...props }: MemberFormProps) {
  const { orgId } = useOrganization();
  // The copy that the form's values came from, so that another Admin's later change is not overwritten.
  const [member] = useState(props.member);
  const form = useZodForm(schema, { ...getGrantValues(member), managerId: member.managerId ?? NO_MANAGER, reason: '' });

  async function saveMember({ managerId, reason, ...values }: z.output<typeof schema>) {
    await updateMember(orgId, member.userId, {
      ...buildGrant(values, roles),
      managerId: managerId === NO_MANAGER ? null : managerId,
      reason,
      version: member.version,
    });
    showToast(`Access for ${getMemberName(member)} was changed.`);
    onSaved();
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={getMemberName(member)}
      header={member.isOwner && <Banner message="The owner is always an Admin with no end date." />}
      form={form}
      submitActions={[{ label: 'Save', onSubmit: saveMember }]}
    >
      {!member.isOwner && <GrantFields roles={roles} />}
      <FormSection title="Reporting line" icon="sitemap-outline">
        <FormSelectField
          control={form.control}
          name="managerId"
          label="Manager"
          options={listManagerOptions(member, colleagues)}
          hint="Approval policies can send this member's requests to their manager."
        />
      </FormSection>
      <FormSection title="For the audit trail" icon="history">
        <FormTextField control={form.control} name="reason" label="Reason" isOptional maxLength={2000} />
      </FormSection>
    </FormScreen>
  );
}

export default function EditMemberScreen({ route, navigation }: RouteProps<'EditMember'>) {
  const { orgId } = useOrganization();
  const member = omitCachedData(useGetMember(orgId, route.params.userId));
  const roles = useListRoles(orgId);
  const colleagues = useListMemberOptions(orgId);
  return member.data && roles.data && colleagues.data ? (
    <MemberForm
      member={member.data}
      roles={roles.data.items}
      colleagues={colleagues.data.items}
      onSaved={navigation.goBack}
    />
  ) : (
    <PendingForm title={TITLE} queries={[member, roles, colleagues]} />
  );
}
