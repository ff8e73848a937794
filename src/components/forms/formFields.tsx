import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import { AmountField, type AmountFieldProps } from '../fields/AmountField';
import { DateField } from '../fields/DateField';
import { FieldFrame } from '../fields/FieldFrame';
import type { ValueFieldProps } from '../fields/ParsedTextField';
import { PickerField, type PickerFieldProps } from '../fields/PickerField';
import {
  MultiSelectField,
  SelectField,
  type MultiSelectFieldProps,
  type SelectFieldProps,
} from '../fields/SelectField';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { Switch, type SwitchProps } from '../primitives/Switch';
import type { Option } from '../sheets/OptionRow';

interface Binding<TValues extends FieldValues, TOutput, TValue> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
  /** Runs after the user changes the value, for example to fill in a dependent field. */
  onValueChange?: (value: TValue) => void;
}

type Bound<TProps, TValues extends FieldValues, TOutput, TValue> = Binding<TValues, TOutput, TValue> &
  Omit<TProps, 'value' | 'onChange' | 'onChangeText' | 'error' | 'ref'>;

/**
 * Splits a form field's props, and connects it to the form. Adding a line renders every controller of the form, so the
 * results keep their identity for the memoized fields.
 */
export function useBinding<TValues extends FieldValues, TOutput, TValue, TOwnProps>(
  props: TOwnProps & Binding<TValues, TOutput, TValue>,
) {
  const { control, name, onValueChange, ...ownProps } = props;
  const { field, fieldState } = useController({ control, name });
  const onChange = useLatestCallback((value: TValue) => {
    field.onChange(value);
    onValueChange?.(value);
  });
  const fieldProps = { value: field.value as TValue, onChange, error: fieldState.error?.message };
  const inputProps = { value: (field.value ?? '') as string, onBlur: field.onBlur, ref: field.ref };
  return { ownProps, fieldProps, inputProps, triggerProps: { ...fieldProps, triggerRef: field.ref } };
}

export function FormTextField<TValues extends FieldValues, TOutput>(
  props: Bound<TextFieldProps, TValues, TOutput, string>,
) {
  const { ownProps, fieldProps, inputProps } = useBinding(props);
  return <TextField {...ownProps} {...inputProps} error={fieldProps.error} onChangeText={fieldProps.onChange} />;
}

export function FormAmountField<TValues extends FieldValues, TOutput>(
  props: Bound<AmountFieldProps, TValues, TOutput, string>,
) {
  const { ownProps, fieldProps, inputProps } = useBinding(props);
  return <AmountField {...ownProps} {...fieldProps} {...inputProps} />;
}

export function FormDateField<TValues extends FieldValues, TOutput>(
  props: Bound<ValueFieldProps, TValues, TOutput, string>,
) {
  const { ownProps, fieldProps, inputProps } = useBinding(props);
  return <DateField {...ownProps} {...fieldProps} {...inputProps} />;
}

export function FormSelectField<TValues extends FieldValues, TOutput, TValue extends string>(
  props: Bound<SelectFieldProps<TValue>, TValues, TOutput, TValue>,
) {
  const { ownProps, triggerProps } = useBinding(props);
  return <SelectField {...ownProps} {...triggerProps} />;
}

export function FormMultiSelectField<TValues extends FieldValues, TOutput, TValue extends string>(
  props: Bound<MultiSelectFieldProps<TValue>, TValues, TOutput, TValue[]>,
) {
  const { ownProps, triggerProps } = useBinding(props);
  return <MultiSelectField {...ownProps} {...triggerProps} />;
}

/** The form holds the chosen option, or null. A server error for `accountId` lands on a field named `account`. */
export function FormPickerField<TValues extends FieldValues, TOutput, TOption extends Option>(
  props: Bound<PickerFieldProps<TOption>, TValues, TOutput, TOption | null>,
) {
  const { ownProps, triggerProps } = useBinding(props);
  return <PickerField {...ownProps} {...triggerProps} />;
}

export function FormSwitch<TValues extends FieldValues, TOutput>(props: Bound<SwitchProps, TValues, TOutput, boolean>) {
  const { error, ...fieldProps } = useBinding(props).fieldProps;
  return (
    <FieldFrame label={props.label} isLabelHidden error={error}>
      <Switch {...props} {...fieldProps} />
    </FieldFrame>
  );
}
