import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import type { NewFxRate } from '../../api/generated/api.schemas';
import { saveRate } from '../../api/generated/currencies';
import { CURRENCY_OPTIONS } from '../../constants/currencies';
import { useOrganization } from '../../hooks/useOrganization';
import { showToast } from '../feedback/toast';
import { FormAmountField, FormDateField, FormSelectField } from '../forms/formFields';
import { FormRow } from '../forms/FormSection';
import { FormSheet } from '../forms/FormSheet';
import { createAmountSchema, createDateSchema } from '../forms/schemas';
import { useZodForm } from '../forms/useZodForm';
import { Text } from '../primitives/Text';

export const RATE_DECIMAL_COUNT = 10;

const rateSchema = z
  .object({
    base: z.string().min(1, 'Choose a currency.'),
    quote: z.string().min(1, 'Choose a currency.'),
    date: createDateSchema(),
    rate: createAmountSchema({ maxDecimals: RATE_DECIMAL_COUNT }),
  })
  .refine(({ base, quote }) => base !== quote, { path: ['quote'], message: 'Choose a different currency.' });

function RateInput({ control }: { control: Control<NewFxRate, unknown, NewFxRate> }) {
  const [base, quote] = useWatch({ control, name: ['base', 'quote'] });
  return (
    <FormAmountField
      control={control}
      name="rate"
      label="Rate"
      maxDecimals={RATE_DECIMAL_COUNT}
      leading={base ? `1 ${base} =` : undefined}
      trailing={quote || undefined}
    />
  );
}

interface RateSheetProps {
  /** With `rate`, the sheet corrects that rate, and its pair and date are fixed. */
  initialValues: Partial<NewFxRate> & Pick<NewFxRate, 'date'>;
  onClose: () => void;
}

/** Saves a manual rate in the organization's rate table. It is open while mounted. */
export function RateSheet({ initialValues: { base = '', quote = '', date, rate = '' }, onClose }: RateSheetProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(rateSchema, { base, quote, date, rate });
  const isCorrection = rate !== '';
  const fieldProps = { control: form.control, isDisabled: isCorrection };

  async function submitRate(values: NewFxRate) {
    await saveRate(orgId, values);
    showToast(`The ${values.base} to ${values.quote} rate was saved.`);
  }

  return (
    <FormSheet
      title={isCorrection ? 'Correct rate' : 'Add rate'}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Save rate', onSubmit: submitRate }]}
    >
      <FormRow>
        <FormSelectField {...fieldProps} name="base" label="From" options={CURRENCY_OPTIONS} />
        <FormSelectField {...fieldProps} name="quote" label="To" options={CURRENCY_OPTIONS} />
      </FormRow>
      <FormDateField {...fieldProps} name="date" label="Date" />
      <RateInput control={form.control} />
      <Text variant="secondary">
        This replaces any other rate for the same date. Entries that are already posted keep their rates.
      </Text>
    </FormSheet>
  );
}
