import { Button, OptionSheet, type IconName, type Option } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';

interface SelectButtonProps<TValue extends string> {
  title: string;
  icon: IconName;
  options: readonly Option<TValue>[];
  value: TValue;
  onChange: (value: TValue) => void;
}

/** A small button that names a layout's own choice, and opens the alternatives. */
export function SelectButton<TValue extends string>({ icon, ...props }: SelectButtonProps<TValue>) {
  const sheet = useDisclosure();
  const label = props.options.find(option => option.value === props.value)?.label ?? props.title;
  return (
    <>
      <Button
        {...{ icon, label }}
        accessibilityLabel={`${props.title}: ${label}`}
        variant="secondary"
        size="small"
        onPress={sheet.open}
      />
      <OptionSheet {...props} {...sheet.props} />
    </>
  );
}
