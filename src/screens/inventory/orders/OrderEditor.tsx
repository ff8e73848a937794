import { useFormContext, useWatch } from 'react-hook-form';
import type { Entity, PurchaseOrder } from '../../../api/generated/api.schemas';
import { createPurchaseOrder, updatePurchaseOrder } from '../../../api/generated/orders';
import { getParty } from '../../../api/generated/parties';
import {
  Banner,
  FormDateField,
  FormRow,
  FormScreen,
  FormSection,
  FormSelectField,
  FormTextField,
  showErrorToast,
  showToast,
  TotalBar,
  useZodForm,
  type Option,
} from '../../../components';
import { FormRecordPicker } from '../../../components/records';
import { CURRENCY_OPTIONS } from '../../../constants/currencies';
import { useHasPermission, useOrganization } from '../../../hooks/useOrganization';
import { formatMoney, sumAmounts } from '../../../utils/money';
import { WarehouseField } from '../WarehouseControls';
import {
  calculateOrderLineAmount,
  orderSchema,
  toOrderInput,
  type OrderValues,
  type ValidOrderValues,
} from './orderForm';
import { OrderLinesEditor } from './OrderLinesEditor';

function OrderTotal() {
  const [lines, currency] = useWatch<OrderValues, ['lines', 'currency']>({ name: ['lines', 'currency'] });
  return (
    <TotalBar
      label="Total before tax"
      value={formatMoney(sumAmounts(lines.map(line => calculateOrderLineAmount(line, currency))), currency)}
    />
  );
}

function OrderBanner({ order }: { order: PurchaseOrder }) {
  if (order.status !== 'draft') {
    return <Banner message="It was sent. Changing what is ordered makes it a draft again." />;
  }
  if (order.approval?.requestId) {
    return (
      <Banner message="It was submitted for approval. After a change to what is ordered, it must be submitted again." />
    );
  }
  const request = order.purchaseRequest;
  return (
    request && (
      <Banner
        icon="cart-outline"
        message={`From the approved request ${request.code}. A higher total needs approval again.`}
      />
    )
  );
}

function HeaderFields({ entityId }: { entityId: string }) {
  const { orgId } = useOrganization();
  const canViewParties = useHasPermission('parties.view');
  const { control, getValues, setValue } = useFormContext<OrderValues>();

  async function applyVendorCurrency(option: Option | null) {
    const vendor = option && canViewParties && (await getParty(orgId, option.value).catch(showErrorToast));
    // Costs that are already entered are in the present currency, which must then stay.
    if (vendor && getValues('vendor')?.value === vendor.id && getValues('lines').every(line => !line.unitCost)) {
      setValue('currency', vendor.currency);
    }
  }

  return (
    <FormSection>
      <FormRow stacksOnPhone>
        <FormRecordPicker {...{ control, entityId }} kind="vendor" name="vendor" onValueChange={applyVendorCurrency} />
        <FormRow>
          <FormDateField control={control} name="date" label="Date" />
          <FormSelectField control={control} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
        </FormRow>
      </FormRow>
      <FormRow>
        <WarehouseField entityId={entityId} label="Deliver to" isOptional />
        <FormDateField control={control} name="expectedDate" label="Deliver by" isOptional />
      </FormRow>
    </FormSection>
  );
}

interface OrderEditorProps {
  entity: Entity;
  order?: PurchaseOrder;
  initialValues: OrderValues;
  onSaved: (order: PurchaseOrder) => void;
}

export function OrderEditor({ entity, order, initialValues, onSaved }: OrderEditorProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(orderSchema, initialValues);

  async function saveOrder(values: ValidOrderValues) {
    const input = toOrderInput(values, entity.id);
    const saved = await (order
      ? updatePurchaseOrder(orgId, order.id, {
          ...input,
          purchaseRequestId: order.purchaseRequest?.id,
          version: order.version,
        })
      : createPurchaseOrder(orgId, input));
    showToast(`${saved.number} was saved.`);
    onSaved(saved);
  }

  return (
    <FormScreen
      title={order ? `Edit ${order.number}` : 'New purchase order'}
      subtitle={entity.name}
      isFullWidth
      form={form}
      header={order && <OrderBanner order={order} />}
      footer={<OrderTotal />}
      submitActions={[{ label: 'Save order', onSubmit: saveOrder }]}
    >
      <HeaderFields entityId={entity.id} />
      <OrderLinesEditor entityId={entity.id} />
      <FormSection>
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          hint="The vendor sees these on the PDF."
          isOptional
          multiline
        />
      </FormSection>
    </FormScreen>
  );
}
