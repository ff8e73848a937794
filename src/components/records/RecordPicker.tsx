import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { PickerField, type PickerFieldProps } from '../fields/PickerField';
import { useBinding } from '../forms/formFields';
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
  const { ownProps, triggerProps } = useBinding(props);
  return <RecordPicker {...ownProps} {...triggerProps} />;
}
