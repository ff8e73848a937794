import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { BillableItem, Entity } from '../../../api/generated/api.schemas';
import { useListBillableItems } from '../../../api/generated/invoices';
import {
  Banner,
  createOptionSchema,
  findAmountError,
  FormAmountField,
  FormMultiSelectField,
  FormSheet,
  Text,
  useZodForm,
  type Option,
} from '../../../components';
import { FormRecordPicker } from '../../../components/records';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatShortDate } from '../../../utils/dates';
import { formatMoney, formatNumber, isZero, sumAmounts } from '../../../utils/money';
import { formatCount, joinFacts } from '../../../utils/text';
import { createBillableLines } from './billableLines';
import { isBlankLine, type DocumentValues, type LineValues } from './documentForm';

/** The most items that the server lists, oldest first. */
const MAX_LISTED_COUNT = 1000;

function createSchema(items: readonly BillableItem[]) {
  return z
    .object({
      itemIds: z.array(z.string()).min(1, 'Choose at least one.'),
      hourlyRate: z.string(),
      account: createOptionSchema('Choose an account.'),
    })
    .superRefine(({ itemIds, hourlyRate }, context) => {
      const message = items.some(item => item.hours && itemIds.includes(item.id)) && findAmountError(hourlyRate);
      if (message) {
        context.addIssue({ code: 'custom', path: ['hourlyRate'], message });
      }
    });
}

function summarizeItems(items: readonly BillableItem[]): string {
  const hours = sumAmounts(items.map(item => item.hours));
  const expenseCount = items.filter(item => !item.hours).length;
  const parts = [
    !isZero(hours) && `${formatNumber(hours)} h of time`,
    expenseCount && formatCount(expenseCount, 'expense'),
  ];
  return parts.filter(Boolean).join(' and ');
}

function toItemOption(item: BillableItem, baseCurrency: string): Option {
  const size = item.hours ? `${formatNumber(item.hours)} h` : formatMoney(item.amount ?? '0', baseCurrency);
  return {
    value: item.id,
    label: `${size}, ${item.description || item.memberName}`,
    description: joinFacts([formatShortDate(item.date), item.memberName, item.job?.name]),
  };
}

interface BillableItemsSheetProps {
  items: readonly BillableItem[];
  entity: Entity;
  currency: string;
  onAdd: (lines: LineValues[]) => void;
  onClose: () => void;
}

function BillableItemsSheet({ items, entity, currency, onAdd, onClose }: BillableItemsSheetProps) {
  const schema = createSchema(items);
  const form = useZodForm(schema, { itemIds: items.map(item => item.id), hourlyRate: '', account: null });
  const { control } = form;
  const itemIds = useWatch({ control, name: 'itemIds' });
  const chosenItems = items.filter(item => itemIds.includes(item.id));
  const isBaseCurrency = currency === entity.baseCurrency;
  const addLines = (values: z.output<typeof schema>) =>
    onAdd(createBillableLines(chosenItems, { ...values, isBaseCurrency }));
  return (
    <FormSheet
      title="Bill time and expenses"
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Add to invoice', needsConnection: false, onSubmit: addLines }]}
    >
      <FormMultiSelectField
        control={control}
        name="itemIds"
        label="Items"
        hint={summarizeItems(chosenItems)}
        options={items.map(item => toItemOption(item, entity.baseCurrency))}
      />
      {chosenItems.some(item => item.hours) && (
        <FormAmountField control={control} name="hourlyRate" label="Price per hour" currency={currency} />
      )}
      <FormRecordPicker
        control={control}
        name="account"
        kind="account"
        entityId={entity.id}
        filter={{ accountType: 'income' }}
      />
      <Text variant="secondary">
        The time on each job becomes one line.{' '}
        {isBaseCurrency ? 'Expenses are added at cost.' : `Enter each expense's price in ${currency} afterwards.`}
      </Text>
    </FormSheet>
  );
}

/** Offers the customer's time and expenses that are on no invoice. */
export function BillableItemsBanner({ entity }: { entity: Entity }) {
  const { control, getValues, setValue, formState } = useFormContext<DocumentValues>();
  const [party, currency] = useWatch({ control, name: ['party', 'currency'] });
  const heldIds = new Set(
    useWatch({ control, name: 'lines', compute: lines => lines.flatMap(line => line.billableItemIds) }),
  );
  const sheet = useDisclosure();
  const params = { customerId: party?.value ?? '' };
  const query = useListBillableItems(useOrganization().orgId, params, { query: { enabled: party !== null } });
  const items = query.data?.items.filter(item => !heldIds.has(item.id)) ?? [];
  const remainderText =
    query.data?.items.length === MAX_LISTED_COUNT ? ' Newer items appear once these are billed.' : '';
  const shouldValidate = formState.isSubmitted;
  const addLines = (added: LineValues[]) =>
    setValue('lines', [...getValues('lines').filter(line => !isBlankLine(line)), ...added], {
      shouldDirty: true,
      shouldValidate,
    });
  return (
    <>
      {items.length > 0 && (
        <Banner
          isInset
          icon="clock-outline"
          message={`Not yet billed: ${summarizeItems(items)}.${remainderText}`}
          action={{ label: 'Add', onPress: sheet.open }}
        />
      )}
      {sheet.isOpen && <BillableItemsSheet {...{ items, entity, currency }} onAdd={addLines} onClose={sheet.close} />}
    </>
  );
}
