import { useFormContext, useWatch } from 'react-hook-form';
import type { LineSide } from '../../api/generated/api.schemas';
import { FormAmountField, FormSelectField } from '../../components';
import { FormExchangeRateField, FormRecordPicker } from '../../components/records';
import { CURRENCY_OPTIONS } from '../../constants/currencies';
import { findBalancingAmount, hasAmount, type JournalValues } from './journalForm';

const ACCOUNT_FILTER = { excludeControl: true };

function useLineCurrency(index: number) {
  const { control, setValue } = useFormContext<JournalValues>();
  const [entryCurrency, ownCurrency] = useWatch({ control, name: ['currency', `lines.${index}.currency`] });
  return { control, setValue, entryCurrency, currency: ownCurrency || entryCurrency };
}

/** Choosing the account of a line without an amount proposes the one that balances the entry. */
export function LineAccountField({ index, entityId }: { index: number; entityId: string }) {
  const { control, getValues, setValue } = useFormContext<JournalValues>();

  function proposeAmount() {
    const balancing = findBalancingAmount(getValues(), index);
    if (balancing) {
      setValue(`lines.${index}.${balancing.side}`, balancing.amount);
    }
  }

  return (
    <FormRecordPicker
      {...{ control, entityId }}
      kind="account"
      name={`lines.${index}.account`}
      filter={ACCOUNT_FILTER}
      onValueChange={proposeAmount}
    />
  );
}

/** An amount on one side clears the other. */
export function LineAmountField({ index, side }: { index: number; side: LineSide }) {
  const { currency } = useLineCurrency(index);
  const { control, getValues, setValue, getFieldState, clearErrors } = useFormContext<JournalValues>();
  const otherName = `lines.${index}.${side === 'debit' ? 'credit' : 'debit'}` as const;

  function clearOtherSide(amount: string) {
    if (hasAmount(amount)) {
      if (getValues(otherName) !== '') {
        setValue(otherName, '');
      }
      if (getFieldState(otherName).invalid) {
        clearErrors(otherName);
      }
    }
  }

  return (
    <FormAmountField
      control={control}
      name={`lines.${index}.${side}`}
      label={side === 'debit' ? 'Debit' : 'Credit'}
      currency={currency}
      onValueChange={clearOtherSide}
    />
  );
}

export function LineCurrencyField({ index }: { index: number }) {
  const { control, setValue, entryCurrency } = useLineCurrency(index);
  const options = [
    { value: '', label: entryCurrency, description: "The entry's currency" },
    ...CURRENCY_OPTIONS.filter(option => option.value !== entryCurrency),
  ];
  return (
    <FormSelectField
      control={control}
      name={`lines.${index}.currency`}
      label="Currency"
      options={options}
      onValueChange={() => setValue(`lines.${index}.fxRate`, '')}
    />
  );
}

/** Renders nothing for a line in the entry's currency, which takes the entry's rate. */
export function LineRateField({ index, baseCurrency }: { index: number; baseCurrency: string }) {
  const { control, entryCurrency, currency } = useLineCurrency(index);
  const date = useWatch({ control, name: 'date' });
  return (
    currency !== entryCurrency && (
      <FormExchangeRateField name={`lines.${index}.fxRate`} {...{ control, currency, baseCurrency, date }} />
    )
  );
}
