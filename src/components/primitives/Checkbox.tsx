import { View } from 'react-native';
import { mergeClasses, tw } from '../tw';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function CheckboxMark({ value }: { value: boolean | 'mixed' }) {
  if (!value) {
    return <Icon name="checkbox-blank-outline" size={22} color="inputBorder" />;
  }
  return <Icon name={value === 'mixed' ? 'minus-box' : 'checkbox-marked'} size={22} />;
}

interface CheckboxProps {
  label: string;
  value: boolean | 'mixed';
  onChange: (value: boolean) => void;
  description?: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
}

export function Checkbox({ label, value, onChange, description, isLabelHidden, isDisabled }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(value !== true)}
      highlight="opacity"
      hitSlop={isLabelHidden ? 4 : undefined}
      style={mergeClasses(
        'min-h-11 flex-row items-center gap-3',
        isLabelHidden && 'min-h-9 w-9 justify-center',
        isDisabled && 'opacity-50',
      )}
    >
      <CheckboxMark value={value} />
      {!isLabelHidden && (
        <View style={tw`flex-1 py-1`}>
          <Text>{label}</Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </View>
      )}
    </Touchable>
  );
}
