import { z } from 'zod';
import { createOrganization } from '../../api/generated/organizations';
import { FormScreen, FormSection, FormTextField, useZodForm } from '../../components';
import { useProfile } from '../../hooks/useOrganization';
import { organizationNameSchema } from './nameSchema';
import { openOrganization } from './openOrganization';

const schema = z.object({ name: organizationNameSchema });

async function addOrganization(values: z.output<typeof schema>) {
  await openOrganization((await createOrganization(values)).id);
}

export default function NewOrganizationScreen() {
  const { email } = useProfile();
  const form = useZodForm(schema, { name: '' });
  return (
    <FormScreen
      title="New organization"
      subtitle={email}
      form={form}
      submitActions={[{ label: 'Create organization', onSubmit: addOrganization }]}
    >
      <FormSection
        title="Organization"
        icon="domain"
        description="It has its own members and books, and is never consolidated with your other organizations. For another company of the same group, add an entity instead."
      >
        <FormTextField control={form.control} name="name" label="Organization name" autoCapitalize="words" />
      </FormSection>
    </FormScreen>
  );
}
