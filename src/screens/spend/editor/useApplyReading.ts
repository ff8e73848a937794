import { useFormContext } from 'react-hook-form';
import type { ReceiptFields } from '../../../utils/receipts/parseReceiptText';
import type { RequestValues } from './requestForm';

/** Fills in the fields that the user has not typed. A reading also replaces `defaultDate`. */
export function useApplyReading(defaultDate: string | undefined) {
  const { getValues, setValue, formState } = useFormContext<RequestValues>();
  const shouldValidate = formState.isSubmitted;
  return (reading: ReceiptFields, previous: ReceiptFields | null) => {
    const suggestValue = (name: 'vendorName' | 'date' | 'lines.0.amount', field: keyof ReceiptFields, initial = '') => {
      if (['', initial, previous?.[field]].includes(getValues(name))) {
        setValue(name, reading[field] ?? '', { shouldDirty: true, shouldValidate });
      }
    };
    suggestValue('vendorName', 'vendor');
    suggestValue('date', 'date', defaultDate);
    if (getValues('lines').length === 1) {
      suggestValue('lines.0.amount', 'total');
    }
  };
}
