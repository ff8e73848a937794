import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  Amount,
  FormAmountField,
  FormPickerField,
  FormTextField,
  LineEditor,
  Text,
  tw,
  type LineColumn,
  type Option,
} from '../../../components';
import { FormRecordPicker, useRecordSource } from '../../../components/records';
import { useIsWide } from '../../../hooks/useIsWide';
import { describePricing } from '../../documents/linePricing';
import { DECIMAL_COUNT } from '../fieldSchemas';
import { useProductLookup } from '../products/useProductLookup';
import { calculateOrderLineAmount, createOrderLine, type OrderLineValues, type OrderValues } from './orderForm';

function LineProductField({ index, entityId }: { index: number; entityId: string }) {
  const { control, getValues, setValue } = useFormContext<OrderValues>();
  const findProduct = useProductLookup();
  const products = useRecordSource({ kind: 'product', entityId });
  // A line for a service needs no product, so one that is created here is stocked.
  const { createOption } = useRecordSource({ kind: 'stockedProduct', entityId });
  const name = `lines.${index}` as const;

  async function applyDefaults(option: Option | null) {
    if (option) {
      setValue(`${name}.description`, option.label, { shouldValidate: true });
    }
    const product = await findProduct(option);
    const line = getValues(name);
    // The user may have changed the line during the request.
    if (
      product?.purchaseCost &&
      line?.product?.value === product.id &&
      !line.unitCost &&
      getValues('currency') === product.currency
    ) {
      setValue(`${name}.unitCost`, product.purchaseCost, { shouldValidate: true });
    }
  }

  return (
    <FormPickerField
      control={control}
      source={{ ...products, createOption }}
      name={`${name}.product`}
      label="Product"
      clearLabel="No product"
      onValueChange={applyDefaults}
    />
  );
}

function LineAmount({ index, currency }: { index: number; currency: string }) {
  const line = useWatch<OrderValues, `lines.${number}`>({ name: `lines.${index}` });
  const amount = line && calculateOrderLineAmount(line, currency);
  return (
    <Text weight="medium" align="right" style={tw`py-2 pr-2`}>
      {amount && <Amount value={amount} currency={currency} />}
    </Text>
  );
}

function describeLine(line: OrderLineValues, currency: string) {
  const amount = calculateOrderLineAmount(line, currency);
  const pricing = describePricing({ qty: line.qty, unitPrice: line.unitCost, discountPercent: '' }, currency);
  return {
    title: line.description || <Text color="primary">Fill in this line</Text>,
    amount: amount && <Amount value={amount} currency={currency} />,
    facts: [
      pricing ?? 'Product, quantity and cost',
      line.product ? line.product.description : line.account?.label,
      line.job?.label,
      line.class?.label,
    ],
  };
}

export function OrderLinesEditor({ entityId }: { entityId: string }) {
  const form = useFormContext<OrderValues>();
  const { control } = form;
  const isWide = useIsWide();
  const currency = useWatch({ control, name: 'currency' });
  const columns = useMemo((): (LineColumn | false)[] => {
    const numberLayout = { align: 'right', isHalfWidth: true } as const;
    const numberProps = { control, maxDecimals: DECIMAL_COUNT };
    const pickerProps = { control, entityId, clearLabel: 'None' };
    const accountProps = { ...pickerProps, clearLabel: "The product's cost account", filter: { excludeControl: true } };
    return [
      { key: 'product', title: 'Product', flex: 1.5, render: index => <LineProductField {...{ index, entityId }} /> },
      {
        key: 'description',
        title: 'Description',
        flex: 1.5,
        render: index => <FormTextField control={control} name={`lines.${index}.description`} label="Description" />,
      },
      {
        ...numberLayout,
        key: 'qty',
        title: 'Quantity',
        width: 84,
        render: index => <FormAmountField {...numberProps} name={`lines.${index}.qty`} label="Quantity" />,
      },
      {
        ...numberLayout,
        key: 'unitCost',
        title: 'Unit cost',
        width: 104,
        render: index => (
          <FormAmountField {...numberProps} currency={currency} name={`lines.${index}.unitCost`} label="Unit cost" />
        ),
      },
      {
        key: 'account',
        title: 'Budget account',
        flex: 1.3,
        render: index => (
          <FormRecordPicker {...accountProps} kind="account" name={`lines.${index}.account`} label="Budget account" />
        ),
      },
      {
        key: 'job',
        title: 'Job',
        isHalfWidth: true,
        render: index => <FormRecordPicker {...pickerProps} kind="job" name={`lines.${index}.job`} />,
      },
      {
        key: 'class',
        title: 'Class',
        isHalfWidth: true,
        render: index => <FormRecordPicker {...pickerProps} kind="class" name={`lines.${index}.class`} />,
      },
      isWide && {
        key: 'amount',
        title: 'Amount',
        width: 108,
        align: 'right',
        render: index => <LineAmount {...{ index, currency }} />,
      },
    ];
  }, [control, entityId, currency, isWide]);
  return (
    <LineEditor
      form={form}
      name="lines"
      columns={columns}
      createLine={() => createOrderLine()}
      describeLine={line => describeLine(line, currency)}
    />
  );
}
