import { useMemo, useState } from 'react';
import { useFormContext, useFormState, useWatch, type Control } from 'react-hook-form';
import type { Dimension, Entity } from '../../api/generated/api.schemas';
import {
  Amount,
  BadgeRow,
  Chip,
  FormAmountField,
  FormSelectField,
  FormTextField,
  LineEditor,
  Text,
  type LineColumn,
} from '../../components';
import { FormRecordPicker, RECORD_KINDS } from '../../components/records';
import { toEntityOption } from '../../hooks/useActiveEntities';
import { useIsWide } from '../../hooks/useIsWide';
import { useOrganization } from '../../hooks/useOrganization';
import { formatNumber, isDecimal } from '../../utils/money';
import { createBlankLine, hasAmount, QUANTITY_DECIMAL_COUNT, type JournalValues, type LineValues } from './journalForm';
import { LineAccountField, LineAmountField, LineCurrencyField, LineRateField } from './JournalLineFields';

function createColumns(control: Control<JournalValues>, entity: Entity, showsProduct: boolean, showsCurrency: boolean) {
  const pickerProps = { control, entityId: entity.id };
  const createAmountColumn = (side: 'debit' | 'credit', title: string): LineColumn => ({
    key: side,
    title,
    width: 116,
    align: 'right',
    isHalfWidth: true,
    render: index => <LineAmountField index={index} side={side} />,
  });
  const createDimensionColumn = (kind: Dimension): LineColumn => ({
    key: kind,
    title: RECORD_KINDS[kind].label,
    flex: 1,
    isHalfWidth: true,
    render: index => (
      <FormRecordPicker {...pickerProps} kind={kind} name={`lines.${index}.${kind}`} clearLabel="None" />
    ),
  });
  const accountColumn: LineColumn = {
    key: 'account',
    title: 'Account',
    flex: 2,
    render: index => <LineAccountField index={index} entityId={entity.id} />,
  };
  const memoColumn: LineColumn = {
    key: 'memo',
    title: 'Line memo',
    flex: 1.1,
    render: index => <FormTextField control={control} name={`lines.${index}.memo`} label="Line memo" />,
  };
  const quantityColumn: LineColumn = {
    key: 'quantity',
    title: 'Quantity',
    width: 72,
    align: 'right',
    render: index => (
      <FormAmountField
        control={control}
        name={`lines.${index}.quantity`}
        label="Quantity"
        maxDecimals={QUANTITY_DECIMAL_COUNT}
      />
    ),
  };
  return [
    accountColumn,
    createAmountColumn('debit', 'Debit'),
    createAmountColumn('credit', 'Credit'),
    ...(showsCurrency ? createCurrencyColumns(entity.baseCurrency) : []),
    memoColumn,
    ...(['customer', 'job', 'class'] as const).map(createDimensionColumn),
    ...(showsProduct ? [createDimensionColumn('product'), quantityColumn] : []),
  ];
}

function createCurrencyColumns(baseCurrency: string): LineColumn[] {
  return [
    {
      key: 'currency',
      title: 'Currency',
      width: 84,
      render: index => <LineCurrencyField index={index} />,
    },
    {
      key: 'fxRate',
      title: 'Rate',
      width: 132,
      align: 'right',
      render: index => <LineRateField index={index} baseCurrency={baseCurrency} />,
    },
  ];
}

function createCounterpartyColumn(control: Control<JournalValues>, counterparties: readonly Entity[]): LineColumn {
  const options = [{ value: '', label: 'None' }, ...counterparties.map(toEntityOption)];
  return {
    key: 'counterpartyEntityId',
    title: 'Other entity',
    flex: 1,
    render: index => (
      <FormSelectField
        control={control}
        name={`lines.${index}.counterpartyEntityId`}
        label="Other entity"
        options={options}
      />
    ),
  };
}

function describeLine(line: LineValues, entryCurrency: string, baseCurrency: string) {
  const side = hasAmount(line.credit) ? 'credit' : 'debit';
  const currency = line.currency || entryCurrency;
  const facts = [
    line.memo,
    ...[line.customer, line.job, line.product, line.class].map(option => option?.label),
    isDecimal(line.quantity) && `Quantity ${formatNumber(line.quantity)}`,
  ].filter(Boolean);
  return {
    title: line.account?.label ?? <Text color="primary">Choose an account</Text>,
    amount: hasAmount(line[side]) && (
      <Amount value={line[side]} currency={currency} side={side} showsSymbol={currency !== baseCurrency} />
    ),
    facts: facts.length > 0 ? facts : [line.account ? 'No job or class' : 'Then enter a debit or a credit'],
  };
}

/** Whether the grid shows the columns of `fields`: on request, or once a line has a value or an error in them. */
function useOptionalColumns(fields: readonly (keyof LineValues)[]) {
  const { control, getValues } = useFormContext<JournalValues>();
  const { errors } = useFormState({ control, name: 'lines' });
  const [isRequested, setIsRequested] = useState(false);
  const isInUse = getValues('lines').some((line, index) =>
    fields.some(field => line[field] || errors.lines?.[index]?.[field]),
  );
  if (isInUse && !isRequested) {
    setIsRequested(true);
  }
  return { isShown: !useIsWide() || isRequested, show: () => setIsRequested(true) };
}

export function JournalLinesEditor({ entity }: { entity: Entity }) {
  const form = useFormContext<JournalValues>();
  const { control } = form;
  const entryCurrency = useWatch({ control, name: 'currency' });
  const product = useOptionalColumns(['product', 'quantity']);
  const currency = useOptionalColumns(['currency', 'fxRate']);
  const counterparty = useOptionalColumns(['counterpartyEntityId']);
  const { entities } = useOrganization();
  const counterparties = useMemo(() => entities.filter(({ id }) => id !== entity.id), [entities, entity.id]);
  const columns = useMemo(
    () => [
      ...createColumns(control, entity, product.isShown, currency.isShown),
      counterparty.isShown && counterparties.length > 0 && createCounterpartyColumn(control, counterparties),
    ],
    [control, entity, product.isShown, currency.isShown, counterparty.isShown, counterparties],
  );
  return (
    <LineEditor
      form={form}
      name="lines"
      columns={columns}
      createLine={createBlankLine}
      describeLine={line => describeLine(line, entryCurrency, entity.baseCurrency)}
      gridControls={
        <BadgeRow>
          {!product.isShown && <Chip icon="plus" label="Product and quantity" onPress={product.show} />}
          {!currency.isShown && <Chip icon="plus" label="Currency per line" onPress={currency.show} />}
          {!counterparty.isShown && counterparties.length > 0 && (
            <Chip icon="plus" label="Other entity" onPress={counterparty.show} />
          )}
        </BadgeRow>
      }
    />
  );
}
