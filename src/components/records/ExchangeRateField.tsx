import { useContext } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHasPermission } from '../../hooks/useOrganization';
import { formatDate } from '../../utils/dates';
import { formatRate } from '../../utils/money';
import { AmountField } from '../fields/AmountField';
import { GridCellContext } from '../fields/GridCellContext';
import { createAmountSchema } from '../forms/schemas';
import { Text } from '../primitives/Text';
import { TextLink } from '../primitives/TextLink';
import { tw } from '../tw';
import { RATE_DECIMAL_COUNT, RateSheet } from './RateSheet';
import { useRateLookup } from './useRateLookup';

export const exchangeRateSchema = createAmountSchema({ isOptional: true, maxDecimals: RATE_DECIMAL_COUNT });

interface ExchangeRateFieldProps {
  /** The document's currency. The field renders nothing when it equals `baseCurrency`. */
  currency: string;
  baseCurrency: string;
  date: string;
  /** The rate that overrides the table's, or an empty string to use the table's. */
  value: string;
  onChange: (rate: string) => void;
  error?: string;
}

function describeRate(lookup: ReturnType<typeof useRateLookup>, isOverridden: boolean) {
  const { tableRate, isMissing, query } = lookup;
  if (isOverridden) {
    return { text: tableRate ? `Your rate. The table has ${formatRate(tableRate.rate)}.` : 'Your rate.' };
  }
  if (isMissing) {
    return { text: 'No rate for this date. Type one here.', isWarning: true };
  }
  if (tableRate?.isPrior) {
    return { text: `Prior rate, from ${formatDate(tableRate.date)}.`, isWarning: true };
  }
  if (tableRate) {
    return { text: `Table rate for ${formatDate(tableRate.date)}.` };
  }
  return { text: query.error ? "The table rate didn't load." : 'Leave empty to use the table rate.' };
}

/** Shows the table rate for the date, flags a prior date's, and takes an override. */
export function ExchangeRateField({ currency, baseCurrency, date, value, onChange, error }: ExchangeRateFieldProps) {
  const isCell = useContext(GridCellContext) !== null;
  const canEditRates = useHasPermission('currencies.edit');
  const rateSheet = useDisclosure();
  const pair = { base: currency, quote: baseCurrency, date };
  const lookup = useRateLookup(pair);
  if (currency === baseCurrency) {
    return null;
  }
  const { tableRate, isMissing } = lookup;
  const { text, isWarning } = describeRate(lookup, value !== '');
  const variant = isCell ? 'caption' : 'secondary';
  return (
    <View style={tw`gap-1`}>
      <AmountField
        {...{ value, onChange, error }}
        label="Exchange rate"
        maxDecimals={RATE_DECIMAL_COUNT}
        placeholder={tableRate && formatRate(tableRate.rate)}
        leading={isCell ? undefined : `1 ${currency} =`}
        trailing={isCell ? undefined : baseCurrency}
      />
      <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
        {!error && (
          <Text variant={variant} color={isWarning ? 'warning' : undefined} weight={isWarning ? 'medium' : undefined}>
            {text}
          </Text>
        )}
        {value !== '' && tableRate && (
          <TextLink variant={variant} label="Use table rate" onPress={() => onChange('')} />
        )}
        {value === '' && canEditRates && (isMissing || tableRate?.isPrior) && (
          <TextLink variant={variant} label="Add to rate table" onPress={rateSheet.open} />
        )}
      </View>
      {rateSheet.isOpen && <RateSheet initialValues={pair} onClose={rateSheet.close} />}
    </View>
  );
}

interface FormExchangeRateFieldProps<TValues extends FieldValues, TOutput>
  extends Pick<ExchangeRateFieldProps, 'currency' | 'baseCurrency' | 'date'> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
}

/** Validate it with `exchangeRateSchema`, and clear it when the currency changes. */
export function FormExchangeRateField<TValues extends FieldValues, TOutput>(
  props: FormExchangeRateFieldProps<TValues, TOutput>,
) {
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  return (
    <ExchangeRateField
      {...props}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
