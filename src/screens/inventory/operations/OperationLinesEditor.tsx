import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { Entity } from '../../../api/generated/api.schemas';
import { FormAmountField, LineEditor, Text, tw, type LineColumn } from '../../../components';
import { FormRecordPicker } from '../../../components/records';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatNumber, isDecimal } from '../../../utils/money';
import { DECIMAL_COUNT } from '../fieldSchemas';
import { formatUnitPrice } from '../inventoryDisplay';
import type { OperationValues } from './operationForm';
import { useBookQuantities } from './useBookQuantities';

function AvailableQuantity({ index, entityId }: { index: number; entityId: string }) {
  const product = useWatch<OperationValues, `lines.${number}.product`>({ name: `lines.${index}.product` });
  const quantity = useBookQuantities(entityId)(product?.value);
  const isWide = useIsWide();
  return (
    <Text color="textSecondary" align="right" style={isWide && tw`py-2 pr-2`}>
      {quantity && (isWide ? formatNumber(quantity) : `${formatNumber(quantity)} on hand`)}
    </Text>
  );
}

export function OperationLinesEditor({ entity, hasCosts }: { entity: Entity; hasCosts: boolean }) {
  const form = useFormContext<OperationValues>();
  const { control } = form;
  const { id: entityId, baseCurrency: currency } = entity;
  const getBookQuantity = useBookQuantities(entityId);
  const columns = useMemo((): LineColumn[] => {
    const numberLayout = { align: 'right', width: 132, isHalfWidth: hasCosts } as const;
    const numberProps = { control, maxDecimals: DECIMAL_COUNT };
    return [
      {
        key: 'product',
        title: 'Product',
        render: index => (
          <FormRecordPicker {...{ control, entityId }} kind="stockedProduct" name={`lines.${index}.product`} />
        ),
      },
      {
        ...numberLayout,
        key: 'qty',
        title: 'Quantity',
        render: index => <FormAmountField {...numberProps} name={`lines.${index}.qty`} label="Quantity" />,
      },
      hasCosts
        ? {
            ...numberLayout,
            key: 'unitCost',
            title: 'Unit cost',
            render: index => (
              <FormAmountField
                {...numberProps}
                currency={currency}
                name={`lines.${index}.unitCost`}
                label="Unit cost"
              />
            ),
          }
        : {
            ...numberLayout,
            key: 'onHand',
            title: 'On hand',
            render: index => <AvailableQuantity {...{ index, entityId }} />,
          },
    ];
  }, [control, entityId, currency, hasCosts]);
  return (
    <LineEditor
      form={form}
      name="lines"
      title="Products"
      addLabel="Add product"
      columns={columns}
      createLine={() => ({ product: null, qty: '', unitCost: '' })}
      describeLine={({ product, qty, unitCost }) => {
        const onHand = getBookQuantity(product?.value);
        return {
          title: product?.label ?? <Text color="primary">Choose a product</Text>,
          amount: isDecimal(qty) ? formatNumber(qty) : product && <Text color="primary">Enter quantity</Text>,
          facts: [
            product?.description,
            hasCosts
              ? isDecimal(unitCost) && `${formatUnitPrice(unitCost, currency)} a unit`
              : onHand && `${formatNumber(onHand)} on hand`,
          ],
        };
      }}
    />
  );
}
