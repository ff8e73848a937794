import { z } from 'zod';
import { createEntity, createOrganization } from '../../api/generated/organizations';
import { updateProfile } from '../../api/generated/profile';
import { Button, FormTextField, useZodForm } from '../../components';
import { useOrganization, useProfile } from '../../hooks/useOrganization';
import { useProfileQuery } from '../../hooks/useProfileQuery';
import { StartLayout } from '../auth/StartLayout';
import { EntityFields } from '../workspace/EntityFields';
import { entitySchema, getNewEntityValues, toNewEntity, type EntityValues } from '../workspace/entityForm';
import { InvitationCard } from '../workspace/InvitationCard';
import { organizationNameSchema, personNameSchema } from '../workspace/nameSchema';
import { openOrganization } from '../workspace/openOrganization';
import { AccountFooter } from './AccountFooter';
import { OnboardingForm } from './OnboardingForm';

const NAME_HINT = 'Shown to your team on approvals and in the audit trail.';

const nameSchema = z.object({ name: personNameSchema });
const organizationSchema = z.object({ personName: personNameSchema, name: organizationNameSchema });

export function InvitationsStep({ onCreateOrganization }: { onCreateOrganization: () => void }) {
  const { invitations } = useProfile();
  return (
    <StartLayout
      title="You're invited"
      description="Accept an invitation to join your team's books."
      footer={<AccountFooter />}
    >
      {invitations.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <Button label="Create my own organization" variant="secondary" onPress={onCreateOrganization} />
    </StartLayout>
  );
}

export function NameStep() {
  const { orgId, organizationName } = useOrganization();
  const form = useZodForm(nameSchema, { name: '' });
  async function saveName(values: z.output<typeof nameSchema>) {
    await updateProfile(values);
    await openOrganization(orgId);
  }
  return (
    <StartLayout title="What's your name?" description={`Welcome to ${organizationName}.`} footer={<AccountFooter />}>
      <OnboardingForm form={form} submitActions={[{ label: 'Continue', onSubmit: saveName }]}>
        <FormTextField control={form.control} name="name" label="Your name" hint={NAME_HINT} autoComplete="name" />
      </OnboardingForm>
    </StartLayout>
  );
}

export function OrganizationStep({ onShowInvitations }: { onShowInvitations: () => void }) {
  const profile = useProfile();
  const form = useZodForm(organizationSchema, { personName: profile.name ?? '', name: '' });
  const { control } = form;
  async function saveOrganization({ personName, name }: z.output<typeof organizationSchema>) {
    if (personName !== profile.name) {
      await updateProfile({ name: personName });
    }
    await openOrganization((await createOrganization({ name })).id);
  }
  return (
    <StartLayout
      overline="Step 1 of 2"
      title="Create your organization"
      description="An organization holds your team and all of your legal entities."
      footer={<AccountFooter />}
    >
      <OnboardingForm form={form} submitActions={[{ label: 'Create organization', onSubmit: saveOrganization }]}>
        <FormTextField control={control} name="personName" label="Your name" hint={NAME_HINT} autoComplete="name" />
        <FormTextField control={control} name="name" label="Organization name" autoComplete="organization" />
      </OnboardingForm>
      {profile.invitations.length > 0 && (
        <Button label="See my invitations" variant="secondary" onPress={onShowInvitations} />
      )}
    </StartLayout>
  );
}

export function EntityStep() {
  const { orgId, organizationName } = useOrganization();
  const form = useZodForm(entitySchema, getNewEntityValues(organizationName));
  async function saveEntity(values: EntityValues) {
    await createEntity(orgId, toNewEntity(values));
    await openOrganization(orgId);
  }
  return (
    <StartLayout
      overline="Step 2 of 2"
      title="Create your first entity"
      description="It starts with a standard chart of accounts. Its currency and fiscal year also become the group's."
      footer={<AccountFooter />}
    >
      <OnboardingForm form={form} submitActions={[{ label: 'Create entity', onSubmit: saveEntity }]}>
        <EntityFields form={form} />
      </OnboardingForm>
    </StartLayout>
  );
}

export function NoEntitiesStep() {
  const { organizationName } = useOrganization();
  const query = useProfileQuery();
  return (
    <StartLayout
      title="Nothing to open yet"
      description={`You're a member of ${organizationName}, but have no entity in it yet. Ask an Admin for access.`}
      footer={<AccountFooter />}
    >
      <Button label="Check again" onPress={() => query.refetch()} isBusy={query.isFetching} needsConnection />
    </StartLayout>
  );
}
