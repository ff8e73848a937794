import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { PickerField, type PickerFieldProps } from '../fields/PickerField';
import type { RecordOption } from './recordOptions';
import { RECORD_KINDS, useRecordSource, type RecordSourceOptions } from './useRecordSource';

interface RecordPickerProps extends RecordSourceOptions, Omit<PickerFieldProps<RecordOption>, 'source' | 'label'> {
  /** Defaults to the kind's name. */
  label?: string;
}

/** Chooses an account, customer, vendor, job, product, class or bank account. */
export function RecordPicker({ kind, entityId, filter, allowsCreate, label, ...fieldProps }: RecordPickerProps) {
  const source = useRecordSource({ kind, entityId, filter, allowsCreate });
  return <PickerField {...fieldProps} label={label ?? RECORD_KINDS[kind].label} source={source} />;
}

interface FormRecordPickerProps<TValues extends FieldValues, TOutput>
  extends Omit<RecordPickerProps, 'value' | 'onChange' | 'error'> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
  onValueChange?: (option: RecordOption | null) => void;
}

export function FormRecordPicker<TValues extends FieldValues, TOutput>(props: FormRecordPickerProps<TValues, TOutput>) {
  const { control, name, onValueChange, ...pickerProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <RecordPicker
      {...pickerProps}
      triggerRef={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChange={option => {
        field.onChange(option);
        onValueChange?.(option);
      }}
    />
  );
}
