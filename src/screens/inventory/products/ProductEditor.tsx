import { useFormContext, useWatch } from 'react-hook-form';
import type { Entity, Product } from '../../../api/generated/api.schemas';
import { createProduct, updateProduct } from '../../../api/generated/inventory';
import {
  FormAmountField,
  FormRow,
  FormScreen,
  FormSection,
  FormSelectField,
  FormSwitch,
  FormTextField,
  showToast,
  useZodForm,
} from '../../../components';
import { FormRecordPicker } from '../../../components/records';
import { useOrganization } from '../../../hooks/useOrganization';
import { DECIMAL_COUNT } from '../fieldSchemas';
import { getProductValues, productSchema, toProductInput, type ProductValues } from './productForm';

const KIND_OPTIONS = [
  { value: 'stocked', label: 'Stocked product', description: 'Held in warehouses, and costed first in, first out' },
  { value: 'service', label: 'Service', description: 'Or anything else whose quantity you do not track' },
];

function PricingSection({ currency, isStocked }: { currency: string; isStocked: boolean }) {
  const { control } = useFormContext<ProductValues>();
  const numberProps = { control, isOptional: true, maxDecimals: DECIMAL_COUNT };
  return (
    <FormSection
      title="Prices"
      icon="tag-outline"
      description="Per unit, before tax. They fill in invoices and orders."
    >
      <FormRow>
        <FormAmountField {...numberProps} currency={currency} name="price" label="Sales price" />
        <FormAmountField {...numberProps} currency={currency} name="purchaseCost" label="Purchase cost" />
      </FormRow>
      {isStocked && (
        <FormAmountField
          {...numberProps}
          name="reorderPoint"
          label="Reorder point"
          hint="It is listed for reordering when stock on hand and on order falls to this quantity."
        />
      )}
    </FormSection>
  );
}

function AccountsSection({ entityId, isStocked }: { entityId: string; isStocked: boolean }) {
  const { control } = useFormContext<ProductValues>();
  const pickerProps = { control, entityId, kind: 'account', isOptional: true } as const;
  return (
    <FormSection
      title="Accounts"
      icon="file-tree-outline"
      description={isStocked ? "Leave one empty to use the entity's standard account." : undefined}
    >
      <FormRow stacksOnPhone>
        <FormRecordPicker
          {...pickerProps}
          name="incomeAccount"
          label="Income account"
          filter={{ accountType: 'income' }}
        />
        <FormRecordPicker
          {...pickerProps}
          name="cogsAccount"
          label="Cost account"
          filter={{ accountType: 'expense' }}
        />
      </FormRow>
      {isStocked && (
        <FormRecordPicker
          {...pickerProps}
          name="inventoryAccount"
          label="Inventory account"
          filter={{ accountSubtype: 'inventory' }}
          allowsCreate={false}
        />
      )}
    </FormSection>
  );
}

interface ProductEditorProps {
  entity: Entity;
  product?: Product;
  onSaved: (product: Product) => void;
}

export function ProductEditor({ entity, product, onSaved }: ProductEditorProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(productSchema, getProductValues(product));
  const { control } = form;
  const isStocked = useWatch({ control, name: 'kind' }) === 'stocked';

  async function saveProduct(values: ProductValues) {
    const input = toProductInput(values, entity.id);
    const saved = await (product
      ? updateProduct(orgId, product.id, { ...input, version: product.version })
      : createProduct(orgId, input));
    showToast(`${saved.name} was saved.`);
    onSaved(saved);
  }

  return (
    <FormScreen
      title={product ? 'Edit product' : 'New product'}
      subtitle={entity.name}
      form={form}
      submitActions={[{ label: 'Save product', onSubmit: saveProduct }]}
    >
      <FormSection>
        <FormRow stacksOnPhone>
          <FormTextField control={control} name="name" label="Name" />
          <FormSelectField control={control} name="kind" label="Type" options={KIND_OPTIONS} />
        </FormRow>
        <FormRow>
          <FormTextField
            control={control}
            name="code"
            label="SKU"
            isOptional
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="unit"
            label="Unit"
            isOptional
            placeholder="each, kg, hour"
            autoCapitalize="none"
          />
        </FormRow>
        {product && (
          <FormSwitch
            control={control}
            name="active"
            label="Active"
            description="An archived product stays in reports, and can no longer be chosen."
          />
        )}
      </FormSection>
      <PricingSection currency={entity.baseCurrency} isStocked={isStocked} />
      <AccountsSection entityId={entity.id} isStocked={isStocked} />
    </FormScreen>
  );
}
