import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { mergeClasses, tw } from '../tw';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTooltip } from './useTooltip';

const MAX_SHOWN_COUNT = 99;

/** The yellow counter on tabs, sidebar items and icon buttons. Renders nothing for 0. */
export function CountBadge({ count }: { count: number }) {
  if (count <= 0) {
    return null;
  }
  return (
    <View style={tw`min-w-4.5 items-center rounded-full bg-accent px-1 py-px`}>
      <Text variant="caption" weight="bold" color="text">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** `small` is 36 px with a 44 pt touch area. */
  size?: 'regular' | 'small';
  count?: number;
  isDisabled?: boolean;
  /** Fits the button into the end of a text field, and leaves it out of the Tab order: typing has the same effect. */
  isInField?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, color = 'primary', size = 'regular', count = 0, isDisabled } = props;
  const isSmall = size === 'small';
  const tooltipRef = useTooltip(label);
  return (
    <Touchable
      ref={tooltipRef}
      onPress={() => onPress()}
      disabled={isDisabled}
      aria-label={count > 0 ? `${label} (${count})` : label}
      tabIndex={props.isInField ? -1 : undefined}
      hitSlop={isSmall ? 6 : undefined}
      highlight={color === 'onPrimary' ? 'dark' : 'light'}
      style={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        isSmall && 'h-9 w-9',
        props.isInField && '-mr-2 h-8 w-8',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={isSmall ? 20 : 24} color={color} />
      {count > 0 && (
        <View style={tw`absolute right-0.5 top-0.5`}>
          <CountBadge count={count} />
        </View>
      )}
    </Touchable>
  );
}
