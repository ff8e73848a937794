import { mergeClasses, tw } from '../tw';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = { label: string; icon?: IconName; accessibilityLabel?: string; isDisabled?: boolean } & (
  | { onRemove: () => void; onPress?: never; isSelected?: never }
  | { onPress: () => void; isSelected?: boolean; onRemove?: never }
);

/** With `onRemove`, an applied filter that a press removes. With `onPress`, a choice. */
export function Chip({
  label,
  icon,
  accessibilityLabel = label,
  isDisabled,
  isSelected,
  onPress,
  onRemove,
}: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={onRemove ? `Remove ${label}` : accessibilityLabel}
      disabled={isDisabled}
      onPress={() => (onRemove ?? onPress)()}
      hitSlop={6}
      highlight={isSelected ? 'opacity' : 'light'}
      style={mergeClasses(
        'min-h-8 max-w-full flex-row items-center gap-1 rounded-full border border-primaryBorder bg-surface px-3',
        onRemove && 'bg-primarySurface pr-2',
        isSelected && 'border-primary bg-primary',
        isDisabled && 'opacity-50',
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="secondary" weight="medium" color={color} numberOfLines={1} style={tw`shrink`}>
        {label}
      </Text>
      {onRemove && <Icon name="close" size={16} />}
    </Touchable>
  );
}
