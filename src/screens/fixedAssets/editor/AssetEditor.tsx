import { useWatch, type Control } from 'react-hook-form';
import type { AssetBillLine, Entity, FixedAsset } from '../../../api/generated/api.schemas';
import { createFixedAsset, updateFixedAsset } from '../../../api/generated/fixed-assets';
import {
  FormAmountField,
  FormDateField,
  FormRow,
  FormScreen,
  FormSection,
  FormSelectField,
  FormTextField,
  showToast,
  useZodForm,
} from '../../../components';
import { FormRecordPicker } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { isZero } from '../../../utils/money';
import { formatLife, METHOD_LABELS } from '../assetDisplay';
import {
  assetSchema,
  getAssetValues,
  getNewAssetValues,
  isValidLife,
  toEditableFields,
  toNewAsset,
  type AssetValues,
} from './assetForm';
import { BillLineSection, SourceSection } from './SourceSection';

const METHOD_OPTIONS = [
  { value: 'straight', label: METHOD_LABELS.straight, description: 'The same charge every month' },
  {
    value: 'declining',
    label: METHOD_LABELS.declining,
    description: 'Twice the rate on the book value, so more early on',
  },
] as const;

interface SectionProps {
  control: Control<AssetValues>;
  entity: Entity;
  asset: FixedAsset | undefined;
}

function LifeField({ control }: Pick<SectionProps, 'control'>) {
  const life = useWatch({ control, name: 'lifeMonths' });
  const isWholeYears = isValidLife(life) && Number(life) % 12 === 0;
  return (
    <FormTextField
      control={control}
      name="lifeMonths"
      label="Life in months"
      inputMode="numeric"
      hint={isWholeYears ? formatLife(Number(life)) : undefined}
    />
  );
}

function DepreciationSection({ control, entity, asset }: SectionProps) {
  const hasDepreciation = asset !== undefined && !isZero(asset.accumulated);
  return (
    <FormSection
      title="Depreciation"
      icon="trending-down"
      description={
        hasDepreciation
          ? 'Posted months stay as they are. A change spreads the book value over the months that are left.'
          : 'It starts in the month in which the asset goes into service.'
      }
    >
      <FormRow>
        <FormDateField control={control} name="inServiceDate" label="In service" isDisabled={hasDepreciation} />
        <LifeField control={control} />
      </FormRow>
      <FormRow stacksOnPhone>
        <FormSelectField control={control} name="method" label="Method" options={METHOD_OPTIONS} />
        <FormAmountField
          control={control}
          name="salvage"
          label="Salvage value"
          currency={entity.baseCurrency}
          isOptional
        />
      </FormRow>
    </FormSection>
  );
}

function AccountsSection({ control, entity, asset }: SectionProps) {
  const accountProps = { control, kind: 'account', entityId: entity.id, placeholder: 'Standard account' } as const;
  return (
    <FormSection title="Accounts" icon="file-tree-outline">
      <FormRow stacksOnPhone>
        <FormRecordPicker
          {...accountProps}
          name="assetAccount"
          label="Asset account"
          filter={{ accountSubtype: 'fixed_asset' }}
          isDisabled={asset !== undefined}
        />
        <FormRecordPicker
          {...accountProps}
          name="accumulatedAccount"
          label="Accumulated depreciation account"
          filter={{ accountSubtype: 'accumulated_depreciation' }}
          isDisabled={asset !== undefined}
        />
      </FormRow>
      <FormRow stacksOnPhone>
        <FormRecordPicker
          {...accountProps}
          name="expenseAccount"
          label="Expense account"
          filter={{ accountType: 'expense' }}
        />
        <FormRecordPicker control={control} name="class" kind="class" entityId={entity.id} isOptional />
      </FormRow>
    </FormSection>
  );
}

interface AssetEditorProps {
  entity: Entity;
  asset?: FixedAsset;
  /** The bill line of a new asset. */
  line?: AssetBillLine;
  onSaved: (asset: FixedAsset) => void;
}

export function AssetEditor({ entity, asset, line, onSaved }: AssetEditorProps) {
  const { orgId, today } = useEntityScope(entity.id);
  const form = useZodForm(assetSchema, asset ? getAssetValues(asset) : getNewAssetValues(today, line));
  const { control } = form;

  async function saveAsset(values: AssetValues) {
    const saved = await (asset
      ? updateFixedAsset(orgId, asset.id, { ...toEditableFields(values), version: asset.version })
      : createFixedAsset(orgId, toNewAsset(values, entity.id, line)));
    showToast(`${saved.number} was saved.`);
    onSaved(saved);
  }

  return (
    <FormScreen
      title={asset ? `Edit ${asset.number}` : 'New asset'}
      subtitle={entity.name}
      form={form}
      submitActions={[{ label: 'Save', onSubmit: saveAsset }]}
    >
      <FormSection>
        <FormTextField control={control} name="name" label="Name" />
        <FormRow>
          <FormAmountField
            control={control}
            name="cost"
            label="Cost"
            currency={entity.baseCurrency}
            isDisabled={asset !== undefined}
          />
          <FormTextField control={control} name="code" label="Tag" isOptional autoCapitalize="characters" />
        </FormRow>
      </FormSection>
      <DepreciationSection {...{ control, entity, asset }} />
      {line ? <BillLineSection line={line} /> : !asset && <SourceSection control={control} entity={entity} />}
      <AccountsSection {...{ control, entity, asset }} />
    </FormScreen>
  );
}
