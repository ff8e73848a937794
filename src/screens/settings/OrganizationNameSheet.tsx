import { z } from 'zod';
import type { Organization } from '../../api/generated/api.schemas';
import { renameOrganization, useGetOrganization } from '../../api/generated/organizations';
import { NOT_PERSISTED } from '../../api/queryClient';
import { FormSheet, FormTextField, QueryBoundary, Sheet, showToast, useZodForm } from '../../components';
import { useFreshRecord } from '../../hooks/useFreshRecord';
import { useOrganization } from '../../hooks/useOrganization';
import { organizationNameSchema } from '../workspace/nameSchema';

const TITLE = 'Rename the organization';

const schema = z.object({ name: organizationNameSchema });

function NameForm({ organization, onClose }: { organization: Organization; onClose: () => void }) {
  const form = useZodForm(schema, { name: organization.name });

  async function saveName({ name }: z.output<typeof schema>) {
    await renameOrganization(organization.id, { name, version: organization.version });
    showToast('The organization was renamed.');
  }

  return (
    <FormSheet title={TITLE} form={form} onClose={onClose} submitActions={[{ label: 'Save', onSubmit: saveName }]}>
      <FormTextField
        control={form.control}
        name="name"
        label="Organization name"
        hint="Members see it in the app and in e-mails. Each entity keeps its own name."
        autoFocus
      />
    </FormSheet>
  );
}

/** It is open while mounted. */
export function OrganizationNameSheet({ onClose }: { onClose: () => void }) {
  const query = useGetOrganization(useOrganization().orgId, { query: NOT_PERSISTED });
  const organization = useFreshRecord(query);
  if (organization) {
    return <NameForm organization={organization} onClose={onClose} />;
  }
  return (
    <Sheet title={TITLE} isOpen={query.isError} onClose={onClose}>
      <QueryBoundary query={{ ...query, data: organization }} isCompact>
        {() => null}
      </QueryBoundary>
    </Sheet>
  );
}
