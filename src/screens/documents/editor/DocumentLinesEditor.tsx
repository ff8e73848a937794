import { useMemo, useState } from 'react';
import { useFormContext, useFormState, useWatch, type Control } from 'react-hook-form';
import type { Dimension, TaxCode } from '../../../api/generated/api.schemas';
import {
  Amount,
  BadgeRow,
  Chip,
  FormAmountField,
  FormTextField,
  LineEditor,
  Text,
  type LineColumn,
} from '../../../components';
import { RECORD_KINDS } from '../../../components/records';
import { useIsWide } from '../../../hooks/useIsWide';
import { ORDER_LINE_CODING } from '../documentDisplay';
import { calculateLineAmount, describePricing } from '../linePricing';
import { createLine, PRICING_DECIMAL_COUNT, type DocumentValues, type LineValues } from './documentForm';
import type { EditorSubject } from './editorSubject';
import {
  LineAccountField,
  LineAmount,
  LineDimensionField,
  LinePriceField,
  LineTaxField,
  useTaxCodes,
} from './LineFields';

/** An invoice's lines take the invoice's customer. */
const DIMENSIONS = { sales: ['job', 'product', 'class'], purchases: ['job', 'product', 'class', 'customer'] } as const;

const NUMBER_LAYOUT = { align: 'right', isHalfWidth: true } as const;

function createColumns(
  control: Control<DocumentValues>,
  subject: EditorSubject,
  dimensions: readonly Dimension[],
  isWide: boolean,
): (LineColumn | false)[] {
  const fieldProps = { control, isDisabled: Boolean(subject.lockedReason) };
  const createNumberColumn = (layout: {
    key: 'qty' | 'discountPercent';
    title: string;
    width: number;
  }): LineColumn => ({
    ...layout,
    ...NUMBER_LAYOUT,
    render: index => (
      <FormAmountField
        {...fieldProps}
        name={`lines.${index}.${layout.key}`}
        label={layout.title}
        maxDecimals={PRICING_DECIMAL_COUNT}
      />
    ),
  });
  const createDimensionColumn = (kind: Dimension): LineColumn => ({
    key: kind,
    title: RECORD_KINDS[kind].label,
    isHalfWidth: true,
    render: index => <LineDimensionField {...{ index, subject, kind }} />,
  });
  // A product fills in an invoice line, so a phone's sheet asks for it first.
  const startsWithProduct = !isWide && subject.side === 'sales';
  return [
    startsWithProduct && { ...createDimensionColumn('product'), isHalfWidth: false },
    {
      key: 'description',
      title: 'Description',
      flex: 1.8,
      render: index => <FormTextField control={control} name={`lines.${index}.description`} label="Description" />,
    },
    { key: 'account', title: 'Account', flex: 1.5, render: index => <LineAccountField {...{ index, subject }} /> },
    createNumberColumn({ key: 'qty', title: 'Quantity', width: 76 }),
    {
      ...NUMBER_LAYOUT,
      key: 'unitPrice',
      title: 'Price',
      width: 104,
      render: index => <LinePriceField {...{ index, subject }} />,
    },
    createNumberColumn({ key: 'discountPercent', title: 'Discount %', width: 88 }),
    { key: 'tax', title: 'Tax', isHalfWidth: true, render: index => <LineTaxField {...{ index, subject }} /> },
    ...dimensions.filter(kind => !(startsWithProduct && kind === 'product')).map(createDimensionColumn),
    isWide && {
      key: 'amount',
      title: 'Amount',
      width: 108,
      align: 'right',
      render: index => <LineAmount index={index} />,
    },
  ];
}

function describeLine(line: LineValues, currency: string, taxCodes: readonly TaxCode[]) {
  const amount = calculateLineAmount(line, currency);
  const title = line.description || line.account?.label;
  return {
    title: title ?? <Text color="primary">Fill in this line</Text>,
    amount: amount && <Amount value={amount} currency={currency} />,
    facts: [
      describePricing(line, currency) ?? 'Description, account and price',
      line.orderLineId ? ORDER_LINE_CODING : line.description && line.account?.label,
      taxCodes.find(code => code.id === line.taxCodeId)?.name,
      ...DIMENSIONS.purchases.map(kind => line[kind]?.label).filter(label => label !== title),
    ],
  };
}

/** The grid shows a dimension on request, or once a line has a value or an error in it. A phone shows them all. */
function useShownDimensions(dimensions: readonly Dimension[]) {
  const { control, getValues } = useFormContext<DocumentValues>();
  const { errors } = useFormState({ control, name: 'lines' });
  const [shown, setShown] = useState<readonly Dimension[]>([]);
  const showDimension = (added: Dimension) =>
    setShown(dimensions.filter(kind => kind === added || shown.includes(kind)));
  const hidden = dimensions.filter(kind => !shown.includes(kind));
  const hiddenInUse = hidden.find(kind =>
    getValues('lines').some((line, index) => line[kind] || errors.lines?.[index]?.[kind]),
  );
  if (hiddenInUse) {
    showDimension(hiddenInUse);
  }
  return { shown: useIsWide() ? shown : dimensions, hidden, showDimension };
}

export function DocumentLinesEditor({ subject }: { subject: EditorSubject }) {
  const form = useFormContext<DocumentValues>();
  const { control } = form;
  const isWide = useIsWide();
  const currency = useWatch({ control, name: 'currency' });
  const taxCodes = useTaxCodes(subject.entity.id);
  const { shown, hidden, showDimension } = useShownDimensions(DIMENSIONS[subject.side]);
  const columns = useMemo(() => createColumns(control, subject, shown, isWide), [control, subject, shown, isWide]);
  const isLocked = Boolean(subject.lockedReason);
  return (
    <LineEditor
      form={form}
      name="lines"
      columns={columns}
      isCountFixed={isLocked}
      createLine={() => createLine(form.getValues('lines').at(-1))}
      describeLine={line => describeLine(line, currency, taxCodes)}
      gridControls={
        !isLocked && (
          <BadgeRow>
            {hidden.map(kind => (
              <Chip key={kind} icon="plus" label={RECORD_KINDS[kind].label} onPress={() => showDimension(kind)} />
            ))}
          </BadgeRow>
        )
      }
    />
  );
}
