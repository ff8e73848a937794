import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { CheckboxMark } from '../primitives/Checkbox';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/iconNames';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { mergeClasses, tw } from '../tw';

export interface Option<TValue extends string = string> {
  value: TValue;
  label: string;
  description?: string;
  icon?: IconName;
  disabledReason?: string;
}

interface OptionRowProps extends Omit<Option, 'value'> {
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Marks the row that Enter chooses. */
  isActive?: boolean;
  color?: 'primary' | 'danger';
  trailing?: ReactNode;
}

/** One choice in a sheet. */
export function OptionRow(props: OptionRowProps) {
  const { label, icon, disabledReason, onPress, role = 'button', isSelected = false, isActive, color } = props;
  const isDisabled = Boolean(props.isDisabled || disabledReason);
  const description = disabledReason ?? props.description;
  const isCurrent = isSelected && role !== 'checkbox';
  const isWide = useIsWide();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={mergeClasses(
        'min-h-12 flex-row items-center gap-3 px-4 py-2',
        isWide && 'min-h-10 rounded-card',
        isCurrent && 'bg-primaryTint',
        isActive && 'bg-primarySurface',
      )}
    >
      {role === 'checkbox' && <CheckboxMark value={isSelected} />}
      {icon && <Icon name={icon} color={isDisabled ? 'placeholder' : color} />}
      <View style={tw`flex-1`}>
        <Text
          variant={isWide ? 'body' : 'subtitle'}
          weight={isCurrent || color === 'primary' ? 'medium' : 'regular'}
          color={isDisabled ? 'placeholder' : color}
        >
          {label}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {props.trailing}
      {isCurrent && <Icon name="check" />}
    </Touchable>
  );
}
