import { z } from 'zod';
import type { Entity, TaxCode } from '../../api/generated/api.schemas';
import { createTaxCode, updateTaxCode } from '../../api/generated/tax';
import {
  createAmountSchema,
  FormAmountField,
  FormSheet,
  FormSwitch,
  FormTextField,
  HistoryButton,
  showToast,
  Text,
  useZodForm,
} from '../../components';
import { useOrganization } from '../../hooks/useOrganization';

const PERCENT_DECIMAL_COUNT = 4;

const nameSchema = z.string().trim().min(1, 'Enter a name.');
const newCodeSchema = z.object({
  name: nameSchema,
  percent: createAmountSchema({ sign: 'nonNegative', maxDecimals: PERCENT_DECIMAL_COUNT }),
  isInclusive: z.boolean(),
  isRecoverable: z.boolean(),
});
const changesSchema = z.object({ name: nameSchema, isArchived: z.boolean() });

export function NewTaxCodeSheet({ entity, onClose }: { entity: Entity; onClose: () => void }) {
  const { orgId } = useOrganization();
  const form = useZodForm(newCodeSchema, { name: '', percent: '', isInclusive: false, isRecoverable: true });
  const { control } = form;

  async function saveCode(values: z.output<typeof newCodeSchema>) {
    await createTaxCode(orgId, { ...values, entityId: entity.id });
    showToast(`${values.name} was added.`);
  }

  return (
    <FormSheet
      title="New tax code"
      subtitle={entity.name}
      {...{ form, onClose }}
      submitActions={[{ label: 'Add tax code', onSubmit: saveCode }]}
    >
      <FormTextField control={control} name="name" label="Name" placeholder="Standard VAT" />
      <FormAmountField control={control} name="percent" label="Rate" trailing="%" maxDecimals={PERCENT_DECIMAL_COUNT} />
      <FormSwitch
        control={control}
        name="isInclusive"
        label="Prices include the tax"
        description="Otherwise it is added on top."
      />
      <FormSwitch
        control={control}
        name="isRecoverable"
        label="Claimed back on bills"
        description="Otherwise it is part of the cost."
      />
    </FormSheet>
  );
}

export function EditTaxCodeSheet({ code, onClose }: { code: TaxCode; onClose: () => void }) {
  const { orgId } = useOrganization();
  const form = useZodForm(changesSchema, { name: code.name, isArchived: !code.active });

  async function saveChanges({ name, isArchived }: z.output<typeof changesSchema>) {
    await updateTaxCode(orgId, code.id, { version: code.version, name, active: !isArchived });
    showToast(`${name} was saved.`);
  }

  return (
    <FormSheet
      headerControl={<HistoryButton record={{ type: 'tax_code', id: code.id }} subtitle={code.name} />}
      title="Edit tax code"
      {...{ form, onClose }}
      submitActions={[{ label: 'Save', onSubmit: saveChanges }]}
    >
      <FormTextField control={form.control} name="name" label="Name" />
      <FormSwitch
        control={form.control}
        name="isArchived"
        label="Archived"
        description="Not offered on new lines. Posted documents keep it."
      />
      <Text variant="secondary">A code's rate never changes. For a new rate, add a code and archive this one.</Text>
    </FormSheet>
  );
}
