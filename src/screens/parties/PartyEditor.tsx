import { useFormContext, useWatch } from 'react-hook-form';
import type { Entity, Party, PartyKind } from '../../api/generated/api.schemas';
import { createParty, updateParty } from '../../api/generated/parties';
import {
  FormRow,
  FormScreen,
  FormSection,
  FormSelectField,
  FormSwitch,
  FormTextField,
  showToast,
  useZodForm,
} from '../../components';
import { CURRENCY_OPTIONS } from '../../constants/currencies';
import { useOrganization } from '../../hooks/useOrganization';
import { getPartyValues, partySchema, toPartyRequest, type PartyValues } from './partyForm';

interface PartyEditorProps {
  entity: Entity;
  kind: PartyKind;
  /** The party to edit. Without it, the form makes a new one. */
  party?: Party;
  onSaved: (party: Party) => void;
}

function ContactFields() {
  const { control } = useFormContext<PartyValues>();
  return (
    <FormSection title="Contact" icon="card-account-details-outline">
      <FormRow stacksOnPhone>
        <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
        <FormTextField control={control} name="code" label="Code" autoCorrect={false} isOptional />
      </FormRow>
      <FormRow stacksOnPhone>
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          isOptional
        />
        <FormTextField control={control} name="phone" label="Phone" inputMode="tel" isOptional />
      </FormRow>
      <FormTextField control={control} name="address" label="Address" multiline isOptional />
    </FormSection>
  );
}

function DefaultFields() {
  const { control } = useFormContext<PartyValues>();
  return (
    <FormSection title="Defaults for new documents" icon="tune-variant">
      <FormRow stacksOnPhone>
        <FormSelectField control={control} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
        <FormTextField
          control={control}
          name="paymentTermDays"
          label="Days to pay"
          inputMode="numeric"
          placeholder="30"
          isOptional
        />
      </FormRow>
    </FormSection>
  );
}

function TaxFields({ kind, taxIdMask }: Pick<Party, 'kind' | 'taxIdMask'>) {
  const { control } = useFormContext<PartyValues>();
  const removesTaxId = useWatch({ control, name: 'removesTaxId' });
  return (
    <FormSection title="Tax" icon="shield-lock-outline">
      <FormTextField
        control={control}
        name="taxId"
        label={taxIdMask ? 'New tax ID' : 'Tax ID'}
        hint={taxIdMask ? `Leave it empty to keep ${taxIdMask}.` : 'It is stored encrypted and shown masked.'}
        autoComplete="off"
        autoCorrect={false}
        isDisabled={removesTaxId}
        isOptional
      />
      {taxIdMask ? <FormSwitch control={control} name="removesTaxId" label="Remove the stored tax ID" /> : null}
      {kind !== 'customer' && (
        <FormSwitch
          control={control}
          name="is1099"
          label="Track for 1099-NEC"
          description="Totals their payments by calendar year. Filing needs a tax ID and an address."
        />
      )}
    </FormSection>
  );
}

export function PartyEditor({ entity, kind, party, onSaved }: PartyEditorProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(partySchema, getPartyValues(party ?? { kind, currency: entity.baseCurrency }));

  async function saveParty(values: PartyValues) {
    const request = toPartyRequest(values);
    const saved = await (party
      ? updateParty(orgId, party.id, { ...request, version: party.version })
      : createParty(orgId, { ...request, kind, entityId: entity.id }));
    showToast(`${saved.name} was saved.`);
    onSaved(saved);
  }

  return (
    <FormScreen
      title={`${party ? 'Edit' : 'New'} ${kind}`}
      subtitle={entity.name}
      form={form}
      submitActions={[{ label: 'Save', onSubmit: saveParty }]}
    >
      <ContactFields />
      <DefaultFields />
      <TaxFields kind={kind} taxIdMask={party?.taxIdMask} />
    </FormScreen>
  );
}
