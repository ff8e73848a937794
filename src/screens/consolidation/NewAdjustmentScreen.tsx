import Big from 'big.js';
import { useMemo } from 'react';
import { useFormContext, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import type { Entity } from '../../api/generated/api.schemas';
import { postConsolidationAdjustment } from '../../api/generated/consolidation';
import {
  Amount,
  Banner,
  createAmountSchema,
  createDateSchema,
  createNameSchema,
  createOptionSchema,
  FormAmountField,
  FormDateField,
  FormRow,
  FormScreen,
  FormSection,
  FormSelectField,
  FormTextField,
  LineEditor,
  showSuccess,
  Text,
  TotalBar,
  useZodForm,
  type LineColumn,
} from '../../components';
import { FormRecordPicker } from '../../components/records';
import { toEntityOption } from '../../hooks/useActiveEntities';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { CONSOLIDATED } from '../../store/sessionStore';
import { formatAmount } from '../../utils/money';
import { formatTotals, sumLines } from '../journals/entryBalance';
import { hasAmount } from '../journals/journalForm';

const sideSchema = createAmountSchema({ isOptional: true, sign: 'nonNegative' });

const lineSchema = z
  .object({
    entityId: z.string(),
    account: createOptionSchema('Choose an account.'),
    debit: sideSchema,
    credit: sideSchema,
  })
  .refine(line => hasAmount(line.debit) !== hasAmount(line.credit), {
    path: ['debit'],
    message: 'Enter a debit or a credit.',
  });

const adjustmentSchema = z.object({
  date: createDateSchema(),
  memo: createNameSchema('Say what the adjustment is for.'),
  lines: z.array(lineSchema),
});

type AdjustmentValues = z.input<typeof adjustmentSchema>;
type AdjustmentOutput = z.output<typeof adjustmentSchema>;

function EntityField({ index, entities }: { index: number; entities: readonly Entity[] }) {
  const { control, setValue } = useFormContext<AdjustmentValues>();
  return (
    <FormSelectField
      control={control}
      name={`lines.${index}.entityId`}
      label="Entity"
      options={entities.map(toEntityOption)}
      onValueChange={() => setValue(`lines.${index}.account`, null)}
    />
  );
}

function AccountField({ index }: { index: number }) {
  const { control } = useFormContext<AdjustmentValues>();
  const entityId = useWatch({ control, name: `lines.${index}.entityId` });
  return <FormRecordPicker control={control} name={`lines.${index}.account`} kind="account" entityId={entityId} />;
}

function createColumns(
  control: Control<AdjustmentValues, unknown, AdjustmentOutput>,
  entities: readonly Entity[],
  currency: string,
): LineColumn[] {
  const createAmountColumn = (side: 'debit' | 'credit', title: string): LineColumn => ({
    key: side,
    title,
    width: 150,
    align: 'right',
    isHalfWidth: true,
    render: index => (
      <FormAmountField control={control} name={`lines.${index}.${side}`} label={title} currency={currency} />
    ),
  });
  return [
    { key: 'entityId', title: 'Entity', flex: 1, render: index => <EntityField index={index} entities={entities} /> },
    { key: 'account', title: 'Account', flex: 2, render: index => <AccountField index={index} /> },
    createAmountColumn('debit', 'Debit'),
    createAmountColumn('credit', 'Credit'),
  ];
}

function AdjustmentTotals({ currency }: { currency: string }) {
  const totals = sumLines(useWatch({ control: useFormContext<AdjustmentValues>().control, name: 'lines' }), currency);
  const difference = Big(totals.debit).minus(totals.credit).abs();
  return (
    <>
      {difference.gt(0) && <Banner tone="danger" message={`Out of balance by ${formatAmount(difference, currency)}`} />}
      <TotalBar label={`Total ${currency}`} value={formatTotals(totals)} />
    </>
  );
}

export default function NewAdjustmentScreen({ navigation }: RouteProps<'NewConsolidationAdjustment'>) {
  const { orgId, organizationName, entities } = useOrganization();
  const { currency, today } = useEntityScope(CONSOLIDATED);
  const createLine = () => ({ entityId: entities[0].id, account: null, debit: '', credit: '' });
  const form = useZodForm(adjustmentSchema, { date: today, memo: '', lines: [createLine(), createLine()] });
  const { control } = form;
  const columns = useMemo(() => createColumns(control, entities, currency), [control, entities, currency]);

  function describeLine(line: AdjustmentValues['lines'][number]) {
    const side = hasAmount(line.credit) ? 'credit' : 'debit';
    return {
      title: line.account?.label ?? <Text color="primary">Choose an account</Text>,
      amount: hasAmount(line[side]) && <Amount value={line[side]} currency={currency} side={side} />,
      facts: [entities.find(({ id }) => id === line.entityId)?.name],
    };
  }

  async function postAdjustment({ date, memo, lines }: AdjustmentOutput) {
    const lineInputs = lines.map(line => ({
      accountId: line.account.value,
      debit: line.debit || undefined,
      credit: line.credit || undefined,
    }));
    const { id, number } = await postConsolidationAdjustment(orgId, { date, memo, lines: lineInputs });
    showSuccess(`Adjustment ${number} posted`);
    navigation.replace('ConsolidationAdjustment', { id });
  }

  return (
    <FormScreen
      title="New adjustment"
      subtitle={organizationName}
      isFullWidth
      form={form}
      footer={<AdjustmentTotals currency={currency} />}
      submitActions={[{ label: 'Post adjustment', onSubmit: postAdjustment }]}
    >
      <FormSection description={`It changes the consolidated statements, in ${currency}, and no entity's own books.`}>
        <FormRow stacksOnPhone>
          <FormDateField control={control} name="date" label="Date" />
          <FormTextField control={control} name="memo" label="Description" />
        </FormRow>
      </FormSection>
      <LineEditor {...{ form, columns, createLine, describeLine }} name="lines" minLineCount={2} />
    </FormScreen>
  );
}
