import type { Control } from 'react-hook-form';
import { z } from 'zod';
import {
  CustomReportColumnPeriod,
  type CustomReportColumn,
  type CustomReportDefinition,
} from '../../../api/generated/api.schemas';
import { FormSelectField, FormSheet, FormTextField, useZodForm } from '../../../components';
import {
  COLUMN_KINDS,
  COLUMN_PERIODS,
  FILTER_DIMENSIONS,
  getColumnName,
  isSourceColumn,
  listOptions,
  listSplitOptions,
  NO_SPLIT,
} from '../vocabulary';
import { putColumn } from './definitionEdits';
import type { ItemSheetProps } from './itemSheetProps';
import { useItemCheck } from './preview';
import { RemoveButton } from './RemoveButton';
import { splitSchema } from './rowForm';

const BUDGET_SPLITS = ['month', 'quarter', 'entity'] as const;

const columnSchema = z.object({
  label: z.string().trim(),
  period: z.enum(CustomReportColumnPeriod),
  splitBy: splitSchema,
  columnKey: z.string(),
  againstKey: z.string(),
  rowKey: z.string(),
});

type ColumnValues = z.infer<typeof columnSchema>;

/** A new calculated column starts on the first two columns and the first row. */
function toColumnValues(column: CustomReportColumn, { columns, rows }: CustomReportDefinition): ColumnValues {
  const [first, second] = columns.filter(isSourceColumn);
  return {
    label: column.label ?? '',
    period: column.period ?? 'current',
    splitBy: column.splitBy ?? NO_SPLIT,
    columnKey: column.columnKey ?? first?.key ?? '',
    againstKey: column.againstKey ?? second?.key ?? '',
    rowKey: column.rowKey ?? rows.find(row => row.kind !== 'heading')?.key ?? '',
  };
}

function toColumn({ key, kind }: CustomReportColumn, values: ColumnValues): CustomReportColumn {
  const column = { key, kind, label: values.label || undefined };
  if (isSourceColumn(column)) {
    return { ...column, period: values.period, splitBy: values.splitBy === NO_SPLIT ? undefined : values.splitBy };
  }
  const otherKey = kind === 'percent_of_row' ? 'rowKey' : 'againstKey';
  return { ...column, columnKey: values.columnKey || undefined, [otherKey]: values[otherKey] || undefined };
}

interface FieldsProps extends Pick<ItemSheetProps<CustomReportColumn>, 'item' | 'definition'> {
  control: Control<ColumnValues>;
}

function SourceFields({ control, item }: FieldsProps) {
  const splits = item.kind === 'budget' ? BUDGET_SPLITS : [...BUDGET_SPLITS, ...FILTER_DIMENSIONS];
  return (
    <>
      <FormSelectField control={control} name="period" label="Period" options={listOptions(COLUMN_PERIODS)} />
      <FormSelectField control={control} name="splitBy" label="Show as" options={listSplitOptions(splits)} />
    </>
  );
}

function CalculationFields({ control, item, definition: { columns, rows } }: FieldsProps) {
  const columnOptions = columns
    .map((column, index) => ({
      column,
      value: column.key,
      label: getColumnName(column),
      description: `Column ${index + 1}`,
    }))
    .filter(({ column }) => isSourceColumn(column));
  const rowOptions = rows.filter(row => row.kind !== 'heading').map(row => ({ value: row.key, label: row.label }));
  return (
    <>
      <FormSelectField control={control} name="columnKey" label="Of the column" options={columnOptions} />
      {item.kind === 'percent_of_row' ? (
        <FormSelectField control={control} name="rowKey" label="As a percentage of" options={rowOptions} />
      ) : (
        <FormSelectField
          control={control}
          name="againstKey"
          label="Against"
          options={columnOptions}
          hint={columnOptions.length < 2 ? 'Add a budget or an earlier period to compare with first.' : undefined}
        />
      )}
    </>
  );
}

export function ColumnSheet(props: ItemSheetProps<CustomReportColumn>) {
  const { item: column, definition, onChange, onClose } = props;
  const form = useZodForm(columnSchema, toColumnValues(column, definition));
  const checkColumn = useItemCheck('columns', column.key);
  const Fields = isSourceColumn(column) ? SourceFields : CalculationFields;

  async function applyColumn(values: ColumnValues) {
    const changed = putColumn(definition, toColumn(column, values));
    await checkColumn(changed);
    onChange(changed);
  }

  return (
    <FormSheet
      title={COLUMN_KINDS[column.kind].label}
      subtitle="Column"
      {...{ form, onClose }}
      headerControl={<RemoveButton part="columns" {...props} />}
      submitActions={[{ label: 'Apply', needsConnection: false, onSubmit: applyColumn }]}
    >
      <Fields control={form.control} item={column} definition={definition} />
      <FormTextField control={form.control} name="label" label="Heading" placeholder="Automatic" isOptional />
    </FormSheet>
  );
}
