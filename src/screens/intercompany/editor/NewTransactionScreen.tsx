import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import type { Entity } from '../../../api/generated/api.schemas';
import { postIntercompanyTransaction, previewIntercompanyTransaction } from '../../../api/generated/intercompany';
import {
  Banner,
  Button,
  CardSkeleton,
  EmptyState,
  FormAmountField,
  FormDateField,
  FormRow,
  FormScreen,
  FormSection,
  FormSelectField,
  FormTextField,
  Screen,
  showSuccess,
  Text,
  useZodForm,
} from '../../../components';
import { CURRENCY_OPTIONS } from '../../../constants/currencies';
import { useActiveEntities } from '../../../hooks/useActiveEntities';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { useWritePreview } from '../../../hooks/useWritePreview';
import type { RouteProps } from '../../../navigation/types';
import { EntityEntries } from '../EntityEntries';
import { INTERCOMPANY_KINDS, NEW_KIND_OPTIONS } from '../kinds';
import { useCreateAction } from '../useCreateAction';
import { SideSection } from './SideSection';
import {
  createSide,
  createValues,
  toNewTransaction,
  transactionSchema,
  type TransactionValues,
} from './transactionForm';

const TITLE = 'New transaction';

function TermsSection({ onKindChange }: { onKindChange: () => void }) {
  const { control, getValues, setValue } = useFormContext<TransactionValues>();
  const [kind, currency] = useWatch({ control, name: ['kind', 'currency'] });

  function clearRates() {
    setValue('from.fxRate', '');
    getValues('to').forEach((_, index) => setValue(`to.${index}.fxRate`, ''));
  }

  return (
    <FormSection>
      <FormRow>
        <FormSelectField
          control={control}
          name="kind"
          label="Type"
          options={NEW_KIND_OPTIONS}
          onValueChange={onKindChange}
        />
        <FormDateField control={control} name="date" label="Date" />
      </FormRow>
      <FormRow>
        <FormAmountField
          control={control}
          name="amount"
          label={kind === 'shared_cost' ? 'Whole cost' : 'Amount'}
          currency={currency}
        />
        <FormSelectField
          control={control}
          name="currency"
          label="Currency"
          options={CURRENCY_OPTIONS}
          onValueChange={clearRates}
        />
      </FormRow>
      <FormTextField isOptional control={control} name="memo" label="Description" />
    </FormSection>
  );
}

function TransactionFields({ entities }: { entities: readonly Entity[] }) {
  const { control, getValues, setValue } = useFormContext<TransactionValues>();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'to' });
  const [kind, fromId, sides] = useWatch({ control, name: ['kind', 'from.entityId', 'to'] });
  const nextEntity = entities.find(({ id }) => id !== fromId && sides.every(side => side.entityId !== id));

  function restartSides() {
    setValue('from.account', null);
    replace([{ ...getValues('to.0'), account: null }]);
  }

  return (
    <>
      <TermsSection onKindChange={restartSides} />
      <SideSection name="from" />
      {fields.map((field, index) => (
        <SideSection
          key={field.id}
          name={`to.${index}`}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {kind === 'shared_cost' && nextEntity && (
        <FormSection>
          <Button
            label="Add entity"
            icon="plus"
            variant="secondary"
            onPress={() => append(createSide(nextEntity.id))}
          />
        </FormSection>
      )}
    </>
  );
}

function PreviewSection() {
  const values = useWatch({ control: useFormContext<TransactionValues>().control });
  const validValues = transactionSchema.safeParse({ ...values, memo: '' }).data;
  const input = validValues && toNewTransaction(validValues);
  const { preview, refusal } = useWritePreview('intercompanyPreview', input, previewIntercompanyTransaction);
  return (
    <FormSection title="What will be posted" icon="book-open-outline">
      {!input && <Text variant="secondary">Enter the amount and the accounts to see each entity's entry.</Text>}
      {input && !preview && !refusal && <CardSkeleton />}
      {refusal ? <Banner isInset tone="warning" message={refusal} /> : null}
      {preview && <EntityEntries entries={preview.entries} />}
    </FormSection>
  );
}

function TransactionEditor({ route, navigation }: RouteProps<'NewIntercompanyTransaction'>) {
  const { orgId, organizationName } = useOrganization();
  const { entity, today } = useEntityScope();
  const entities = useActiveEntities();
  const form = useZodForm(transactionSchema, createValues({ fromId: entity?.id, ...route.params }, entities, today));

  async function postTransaction(values: TransactionValues) {
    const { id, kind, number } = await postIntercompanyTransaction(orgId, toNewTransaction(values));
    showSuccess(`${INTERCOMPANY_KINDS[kind].label} ${number} posted`);
    navigation.replace('IntercompanyTransaction', { id });
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={organizationName}
      form={form}
      submitActions={[{ label: 'Post in all entities', onSubmit: postTransaction }]}
    >
      <TransactionFields entities={entities} />
      <PreviewSection />
    </FormScreen>
  );
}

export default function NewTransactionScreen(props: RouteProps<'NewIntercompanyTransaction'>) {
  const { singleEntityState } = useCreateAction();
  return singleEntityState ? (
    <Screen title={TITLE}>
      <EmptyState {...singleEntityState} />
    </Screen>
  ) : (
    <TransactionEditor {...props} />
  );
}
