import Big from 'big.js';
import { useMemo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import type { BankLine } from '../../../api/generated/api.schemas';
import { categorizeBankLine, useGetBankLine } from '../../../api/generated/bank-lines';
import {
  Amount,
  Banner,
  createAmountSchema,
  createOptionSchema,
  DetailScreen,
  FormAmountField,
  FormRow,
  FormScreen,
  FormSection,
  FormTextField,
  Button,
  LineEditor,
  showToast,
  TotalBar,
  useZodForm,
  type LineColumn,
} from '../../../components';
import { FormRecordPicker, RECORD_KINDS, type RecordOption } from '../../../components/records';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatDate } from '../../../utils/dates';
import { formatMoney, getCurrencyDecimals, isDecimal, isNegative, sumAmounts } from '../../../utils/money';
import { getLineTitle } from '../bankDisplay';
import { DIMENSIONS, dimensionSchemas, NO_DIMENSIONS, toDimensionIds } from '../dimensionFields';
import { PostingDateNotice } from './PostingDateNotice';

const schema = z.object({
  lines: z.array(
    z.object({
      account: createOptionSchema<RecordOption>('Choose an account.'),
      amount: createAmountSchema({ sign: 'any' }),
      memo: z.string(),
      ...dimensionSchemas,
    }),
  ),
});
type FormControl = Control<z.input<typeof schema>, unknown, z.output<typeof schema>>;

const createLine = (amount = '') => ({ account: null, amount, memo: '', ...NO_DIMENSIONS });

function buildColumns(control: FormControl, { entityId, currency }: BankLine): LineColumn[] {
  const dimensionColumns = DIMENSIONS.map(kind => ({
    key: kind,
    title: RECORD_KINDS[kind].label,
    render: (index: number) => (
      <FormRecordPicker {...{ control, kind, entityId }} name={`lines.${index}.${kind}`} isOptional />
    ),
  }));
  return [
    {
      key: 'account',
      title: 'Account',
      flex: 2,
      render: index => (
        <FormRecordPicker
          {...{ control, entityId }}
          name={`lines.${index}.account`}
          kind="account"
          filter={{ excludeControl: true }}
        />
      ),
    },
    {
      key: 'amount',
      title: 'Amount',
      align: 'right',
      render: index => (
        <FormAmountField {...{ control, currency }} name={`lines.${index}.amount`} label="Amount" allowsNegative />
      ),
    },
    ...dimensionColumns,
    {
      key: 'memo',
      title: 'Memo',
      render: index => <FormTextField control={control} name={`lines.${index}.memo`} label="Memo" />,
    },
  ];
}

function Totals({ control, total, currency }: { control: FormControl; total: string; currency: string }) {
  const amounts = useWatch({ control, name: 'lines' }).map(({ amount }) => amount);
  const remainder = Big(total).minus(sumAmounts(amounts.filter(isDecimal)));
  const message = `${formatMoney(remainder.abs(), currency)} ${
    remainder.gt(0) ? 'is left to assign' : 'too much is assigned'
  }.`;
  return (
    <>
      {!remainder.eq(0) && <Banner tone="danger" message={message} />}
      <TotalBar label="To categorize" value={formatMoney(total, currency)} />
    </>
  );
}

interface EditorProps {
  line: BankLine;
  journalLineIds: string[];
  /** Signed like the line's amount. */
  amount: string;
}

function CategoryEditor({ line, journalLineIds, amount }: EditorProps) {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const { currency } = line;
  const total = Big(amount).abs().toFixed(getCurrencyDecimals(currency));
  const form = useZodForm(schema, { lines: [createLine(total)] });
  const { control } = form;
  const split = useDisclosure();
  const columns = useMemo(() => buildColumns(control, line), [control, line]);
  const [accountColumn, , customerColumn, jobColumn, productColumn, classColumn, memoColumn] = columns;

  async function saveCategories({ lines }: z.output<typeof schema>) {
    const parts = lines.map(part => ({
      accountId: part.account.value,
      amount: part.amount,
      memo: part.memo,
      ...toDimensionIds(part),
    }));
    await categorizeBankLine(orgId, line.id, { lines: parts, journalLineIds });
    showToast('Categorized.');
    navigation.goBack();
  }

  function startSplit() {
    form.setValue('lines', [...form.getValues('lines'), createLine()]);
    split.open();
  }

  return (
    <FormScreen
      title={journalLineIds.length > 0 ? 'Categorize the rest' : 'Categorize'}
      subtitle={formatDate(line.date)}
      isFullWidth={split.isOpen}
      form={form}
      footer={<Totals {...{ control, total, currency }} />}
      submitActions={[{ label: 'Post and match', onSubmit: saveCategories }]}
    >
      <FormSection
        title={isNegative(amount) ? 'Money out' : 'Money in'}
        icon={isNegative(amount) ? 'bank-transfer-out' : 'bank-transfer-in'}
        description={getLineTitle(line)}
      >
        <PostingDateNotice line={line} />
        {!split.isOpen && (
          <>
            {accountColumn.render(0)}
            <FormRow>
              {customerColumn.render(0)}
              {jobColumn.render(0)}
            </FormRow>
            <FormRow>
              {productColumn.render(0)}
              {classColumn.render(0)}
            </FormRow>
            {memoColumn.render(0)}
            <Button label="Split into several" icon="call-split" variant="secondary" onPress={startSplit} />
          </>
        )}
      </FormSection>
      {split.isOpen && (
        <LineEditor
          form={form}
          name="lines"
          minLineCount={1}
          createLine={() => createLine()}
          columns={columns}
          describeLine={part => ({
            title: part.account?.label ?? 'Choose an account',
            amount: <Amount value={part.amount} currency={currency} />,
            facts: [...DIMENSIONS.map(kind => part[kind]?.label), part.memo],
          })}
        />
      )}
    </FormScreen>
  );
}

export default function CategorizeScreen({ route: { params } }: RouteProps<'CategorizeBankLine'>) {
  const query = useGetBankLine(useOrganization().orgId, params.id);
  if (!query.data) {
    return (
      <DetailScreen title="Categorize" query={query}>
        {() => null}
      </DetailScreen>
    );
  }
  const amount = params.difference && isDecimal(params.difference) ? params.difference : query.data.amount;
  return <CategoryEditor line={query.data} journalLineIds={params.journalLineIds?.split(',') ?? []} amount={amount} />;
}
