import { useDisclosure } from '../../hooks/useDisclosure';
import type { Option } from '../sheets/OptionRow';
import { MultiOptionSheet, OptionSheet } from '../sheets/OptionSheet';
import { FieldTrigger, type TriggerFieldProps } from './FieldTrigger';

const MAX_LISTED_LABEL_COUNT = 2;

export interface SelectFieldProps<TValue extends string = string> extends TriggerFieldProps {
  options: readonly Option<TValue>[];
  value: TValue | null | undefined;
  onChange: (value: TValue) => void;
}

export function SelectField<TValue extends string>({ options, value, onChange, ...props }: SelectFieldProps<TValue>) {
  const sheet = useDisclosure();
  return (
    <>
      <FieldTrigger
        {...props}
        valueLabel={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet title={props.label} options={options} value={value} onChange={onChange} {...sheet.props} />
    </>
  );
}

export interface MultiSelectFieldProps<TValue extends string = string> extends TriggerFieldProps {
  options: readonly Option<TValue>[];
  value: readonly TValue[];
  onChange: (values: TValue[]) => void;
}

export function MultiSelectField<TValue extends string>(props: MultiSelectFieldProps<TValue>) {
  const { options, value, onChange, ...fieldProps } = props;
  const sheet = useDisclosure();
  const labels = options.filter(option => value.includes(option.value)).map(option => option.label);
  const valueLabel =
    labels.length > MAX_LISTED_LABEL_COUNT ? `${labels[0]} and ${labels.length - 1} more` : labels.join(', ');
  return (
    <>
      <FieldTrigger {...fieldProps} valueLabel={valueLabel} onPress={sheet.open} />
      <MultiOptionSheet title={props.label} options={options} value={value} onChange={onChange} {...sheet.props} />
    </>
  );
}
