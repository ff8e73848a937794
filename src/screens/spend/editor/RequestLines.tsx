import { useMemo } from 'react';
import { useFormContext, useWatch, type Control } from 'react-hook-form';
import type { Entity, SpendOptions } from '../../../api/generated/api.schemas';
import {
  Amount,
  FormRow,
  FormSection,
  FormSelectField,
  FormTextField,
  LineEditor,
  type LineColumn,
} from '../../../components';
import { FormRecordPicker, RECORD_KINDS } from '../../../components/records';
import { ALLOWANCE_KINDS, describeAllowance } from '../../../components/spend';
import { useIsWide } from '../../../hooks/useIsWide';
import { isDecimal } from '../../../utils/money';
import { useSpendOptions } from '../spendOptions';
import { CategoryField, DEFAULT_CATEGORY_NAME } from './CategoryField';
import { LineValueField } from './LineValueField';
import {
  calculateLineAmount,
  createBlankLine,
  findAllowanceRate,
  type LineValues,
  type RequestValues,
} from './requestForm';

const DIMENSIONS = ['job', 'customer', 'class'] as const;

const LINE_KIND_OPTIONS = [
  { value: '', label: 'Receipt' },
  ...Object.entries(ALLOWANCE_KINDS).map(([value, { label }]) => ({ value, label })),
];

interface DimensionFieldProps {
  entityId: string;
  kind: (typeof DIMENSIONS)[number];
  index: number;
}

function DimensionField({ entityId, kind, index }: DimensionFieldProps) {
  const { control } = useFormContext<RequestValues>();
  return (
    <FormRecordPicker
      {...{ control, entityId, kind }}
      name={`lines.${index}.${kind}`}
      placeholder="None"
      clearLabel="None"
    />
  );
}

/** The job, customer and class of a one-line request. */
export function AllocationSection({ entityId, onSplit }: { entityId: string; onSplit: () => void }) {
  const isWide = useIsWide();
  const jobField = <DimensionField entityId={entityId} kind="job" index={0} />;
  return (
    <FormSection
      title="Charge to"
      icon="briefcase-outline"
      action={{ label: 'Split', icon: 'call-split', onPress: onSplit }}
    >
      {!isWide && jobField}
      <FormRow>
        {isWide && jobField}
        <DimensionField entityId={entityId} kind="customer" index={0} />
        <DimensionField entityId={entityId} kind="class" index={0} />
      </FormRow>
    </FormSection>
  );
}

function createColumns(control: Control<RequestValues>, entityId: string, offersAllowances: boolean) {
  const kindColumn: LineColumn = {
    key: 'allowanceKind',
    title: 'Claim',
    width: 116,
    isHalfWidth: true,
    render: index => (
      <FormSelectField
        control={control}
        name={`lines.${index}.allowanceKind`}
        label="Claim"
        options={LINE_KIND_OPTIONS}
      />
    ),
  };
  const valueColumn: LineColumn = {
    key: 'value',
    title: offersAllowances ? 'Amount or quantity' : 'Amount',
    width: 148,
    align: 'right',
    isHalfWidth: offersAllowances,
    render: index => <LineValueField entityId={entityId} index={index} amountLabel="Amount" />,
  };
  const categoryColumn: LineColumn = {
    key: 'account',
    title: 'Category',
    flex: 1.8,
    render: index => <CategoryField entityId={entityId} index={index} />,
  };
  const noteColumn: LineColumn = {
    key: 'description',
    title: 'Note',
    flex: 1.2,
    render: index => <FormTextField control={control} name={`lines.${index}.description`} label="Note" />,
  };
  const dimensionColumns = DIMENSIONS.map<LineColumn>(kind => ({
    key: kind,
    title: RECORD_KINDS[kind].label,
    flex: 1.2,
    isHalfWidth: kind !== 'job',
    render: index => <DimensionField entityId={entityId} kind={kind} index={index} />,
  }));
  return [offersAllowances && kindColumn, valueColumn, categoryColumn, ...dimensionColumns, noteColumn];
}

function describeLine(line: LineValues, date: string, currency: string, options: SpendOptions | undefined) {
  const rate = findAllowanceRate(options, line.allowanceKind, date);
  const facts = [
    rate && isDecimal(line.quantity) && describeAllowance({ ...rate, quantity: line.quantity }, currency),
    line.description,
    ...DIMENSIONS.map(kind => line[kind]?.label),
  ].filter(Boolean);
  return {
    title: line.account?.label ?? DEFAULT_CATEGORY_NAME,
    amount: <Amount value={calculateLineAmount(line, { date, currency }, options)} currency={currency} />,
    facts: facts.length > 0 ? facts : ['No job or class'],
  };
}

export function RequestLinesEditor({ entity }: { entity: Entity }) {
  const form = useFormContext<RequestValues>();
  const { control, getValues } = form;
  const [type, date, currency] = useWatch({ control, name: ['type', 'date', 'currency'] });
  const options = useSpendOptions(entity.id);
  const hasRates = Boolean(options?.allowanceRates.length);
  const offersAllowances =
    (type === 'reimbursement' && currency === entity.baseCurrency && hasRates) ||
    getValues('lines').some(line => line.allowanceKind);
  const columns = useMemo(
    () => createColumns(control, entity.id, offersAllowances),
    [control, entity.id, offersAllowances],
  );
  return (
    <LineEditor
      form={form}
      name="lines"
      columns={columns}
      createLine={() => createBlankLine(getValues('lines').at(-1)?.allowanceKind)}
      describeLine={line => describeLine(line, date, currency, options)}
    />
  );
}
