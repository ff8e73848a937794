import { z } from 'zod';
import type { Entity, InvoiceDetails } from '../../../api/generated/api.schemas';
import { updateInvoiceDetails, useGetInvoiceDetails } from '../../../api/generated/invoice-delivery';
import {
  createTextSchema,
  FormRow,
  FormScreen,
  FormSection,
  FormTextField,
  noteSchema,
  showToast,
  useZodForm,
} from '../../../components';
import { EntityGate, FreshRecordGate } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { LogoSection } from './LogoSection';

const TITLE = 'Invoice details';

const detailsSchema = z.object({
  address: createTextSchema(300),
  taxNumber: createTextSchema(40),
  email: z
    .string()
    .trim()
    .refine(text => text === '' || z.email().safeParse(text).success, 'Enter an e-mail address.'),
  paymentInstructions: noteSchema,
});

interface DetailsFormProps {
  entity: Entity;
  details: InvoiceDetails;
  hasLogo: boolean;
}

function DetailsForm({ entity, details, hasLogo }: DetailsFormProps) {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const form = useZodForm(detailsSchema, {
    address: details.address ?? '',
    taxNumber: details.taxNumber ?? '',
    email: details.email ?? '',
    paymentInstructions: details.paymentInstructions ?? '',
  });
  const { control } = form;

  async function saveDetails({ taxNumber, email, ...texts }: z.output<typeof detailsSchema>) {
    const input = { ...texts, taxNumber: taxNumber || undefined, email: email || undefined, version: details.version };
    await updateInvoiceDetails(orgId, entity.id, input);
    showToast('The invoice details were saved.');
    navigation.goBack();
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={entity.name}
      history={{ type: 'invoice_details', id: entity.id }}
      form={form}
      submitActions={[{ label: 'Save', onSubmit: saveDetails }]}
    >
      <LogoSection entityId={entity.id} hasLogo={hasLogo} />
      <FormSection title="Sender" icon="office-building-outline" description="Printed under the legal name.">
        <FormTextField control={control} name="address" label="Address" multiline />
        <FormRow stacksOnPhone>
          <FormTextField control={control} name="taxNumber" label="Tax number" autoCapitalize="characters" />
          <FormTextField
            control={control}
            name="email"
            label="Billing e-mail"
            hint="Replies go here, or else to whoever sent the invoice."
            keyboardType="email-address"
            autoCapitalize="none"
          />
        </FormRow>
      </FormSection>
      <FormSection title="How to pay" icon="bank-outline" description="On every unpaid invoice, and in its e-mail.">
        <FormTextField control={control} name="paymentInstructions" label="Payment instructions" multiline />
      </FormSection>
    </FormScreen>
  );
}

function EntityDetails({ entity }: { entity: Entity }) {
  const query = useGetInvoiceDetails(useOrganization().orgId, entity.id);
  return (
    <FreshRecordGate title={TITLE} query={query}>
      {details => <DetailsForm entity={entity} details={details} hasLogo={Boolean(query.data?.logoFileName)} />}
    </FreshRecordGate>
  );
}

export default function InvoiceDetailsScreen({ route }: RouteProps<'InvoiceDetails'>) {
  return (
    <EntityGate title={TITLE} entityId={route.params?.entityId}>
      {entity => <EntityDetails entity={entity} />}
    </EntityGate>
  );
}
