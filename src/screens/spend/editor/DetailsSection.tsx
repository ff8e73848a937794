import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { SpendType } from '../../../api/generated/api.schemas';
import {
  FormDateField,
  FormRow,
  FormSection,
  FormSelectField,
  FormTextField,
  mergeClasses,
  SegmentedTabs,
  SelectField,
  Text,
  tw,
} from '../../../components';
import { ReceiptPanel } from '../../../components/receipts/ReceiptPanel';
import type { ReceiptScanOptions } from '../../../components/receipts/useReceiptScan';
import { REQUEST_TYPES, SPEND_TYPES } from '../../../components/spend';
import { CURRENCY_OPTIONS } from '../../../constants/currencies';
import { useIsWide } from '../../../hooks/useIsWide';
import { useSpendOptions } from '../spendOptions';
import { SuggestedCategoryField } from './CategoryField';
import { LineValueField } from './LineValueField';
import { listPaymentAccounts, type RequestValues } from './requestForm';
import { useApplyReading } from './useApplyReading';
import { VendorField } from './VendorField';

const TYPE_TABS = Object.values(REQUEST_TYPES).map(value => ({
  value,
  label: SPEND_TYPES[value].label,
}));

const TYPE_HINTS: Partial<Record<SpendType, string>> = {
  expense: 'The company paid, by card or from its bank.',
  reimbursement: 'You used your own money, and the company pays you back.',
  purchase: "Ask for approval before you buy. It isn't paid yet.",
};

function TypeField() {
  const { field, fieldState } = useController<RequestValues, 'type'>({ name: 'type' });
  return (
    <View style={tw`gap-1.5`}>
      <SegmentedTabs isInset tabs={TYPE_TABS} value={field.value} onChange={field.onChange} />
      <Text variant="secondary" align="center" color={fieldState.error && 'danger'}>
        {fieldState.error?.message ?? TYPE_HINTS[field.value]}
      </Text>
    </View>
  );
}

function DescriptionField() {
  const { control } = useFormContext<RequestValues>();
  const vendorName = useWatch({ control, name: 'vendorName' }).trim();
  return (
    <FormTextField
      control={control}
      name="description"
      label="Description"
      placeholder={vendorName || 'What is it for?'}
    />
  );
}

function PaymentAccountField({ entityId }: { entityId: string }) {
  const { field, fieldState } = useController<RequestValues, 'paymentAccountId'>({ name: 'paymentAccountId' });
  const currency = useWatch<RequestValues, 'currency'>({ name: 'currency' });
  const accounts = listPaymentAccounts(useSpendOptions(entityId), currency);
  return (
    <SelectField
      label="Paid with"
      placeholder={field.value ? 'Choose a card or account' : 'Your usual card'}
      options={accounts.map(({ id, name }) => ({ value: id, label: name }))}
      value={field.value || accounts.at(0)?.id}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export interface RequestScanOptions extends Omit<ReceiptScanOptions, 'onRead'> {
  /** The date that a new form starts with. A reading replaces it, unlike a date that the user entered. */
  defaultDate?: string;
}

interface DetailsSectionProps extends RequestScanOptions {
  isSplit: boolean;
  asksForReceipt: boolean;
}

/** The top of an expense, a reimbursement or a purchase request. */
export function DetailsSection({ isSplit, asksForReceipt, defaultDate, ...scanOptions }: DetailsSectionProps) {
  const { control } = useFormContext<RequestValues>();
  const [type, receipt] = useWatch({ control, name: ['type', 'receipt'] });
  const isWide = useIsWide();
  const applyReading = useApplyReading(defaultDate);
  const entityId = scanOptions.entity.id;
  const isPurchase = type === 'purchase';
  const currencyProps = { control, name: 'currency', label: 'Currency', options: CURRENCY_OPTIONS } as const;
  const currencyAndCategory = !isSplit && (
    <View style={mergeClasses('flex-row items-start', isWide ? 'gap-4' : 'gap-3')}>
      <FormSelectField {...currencyProps} style={tw`w-28`} />
      <View style={tw`min-w-0 flex-1`}>
        <SuggestedCategoryField entityId={entityId} />
      </View>
    </View>
  );
  return (
    <FormSection>
      <TypeField />
      <ReceiptPanel {...scanOptions} onRead={applyReading} showsPrompt={asksForReceipt && !isPurchase}>
        <VendorField entityId={entityId} />
        <FormRow stacksOnPhone={receipt !== null}>
          <FormDateField control={control} name="date" label="Date" />
          {isSplit ? (
            <FormSelectField {...currencyProps} />
          ) : (
            <LineValueField entityId={entityId} index={0} amountLabel={isPurchase ? 'Expected total' : 'Total'} />
          )}
        </FormRow>
        {isWide && currencyAndCategory}
      </ReceiptPanel>
      {!isWide && currencyAndCategory}
      <FormRow stacksOnPhone>
        <DescriptionField />
        {type === 'expense' && <PaymentAccountField entityId={entityId} />}
      </FormRow>
    </FormSection>
  );
}
