import { useFormContext, useWatch } from 'react-hook-form';
import { FormAmountField } from '../../../components';
import { useSpendOptions } from '../spendOptions';
import { findAllowanceRate, QUANTITY_DECIMAL_COUNT, type RequestValues } from './requestForm';

const QUANTITY_LABELS: Record<string, string> = { km: 'Kilometers', mile: 'Miles', day: 'Days' };

interface LineValueFieldProps {
  entityId: string;
  index: number;
  amountLabel: string;
}

/** A line's amount, or its distance or number of days. */
export function LineValueField({ entityId, index, amountLabel }: LineValueFieldProps) {
  const { control } = useFormContext<RequestValues>();
  const [currency, date, kind] = useWatch({ control, name: ['currency', 'date', `lines.${index}.allowanceKind`] });
  const options = useSpendOptions(entityId);
  if (!kind) {
    return (
      <FormAmountField
        key="amount"
        control={control}
        name={`lines.${index}.amount`}
        label={amountLabel}
        currency={currency}
      />
    );
  }
  const unit = kind === 'per_diem' ? 'day' : findAllowanceRate(options, kind, date)?.unit;
  return (
    <FormAmountField
      key="quantity"
      control={control}
      name={`lines.${index}.quantity`}
      label={unit ? QUANTITY_LABELS[unit] : 'Distance'}
      maxDecimals={QUANTITY_DECIMAL_COUNT}
    />
  );
}
