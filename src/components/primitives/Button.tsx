import { Button as GluestackButton } from '@gluestack-ui/themed';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorName } from '../../constants/theme';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useIsWide } from '../../hooks/useIsWide';
import { mergeClasses, tw } from '../tw';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Text } from './Text';

const variants = {
  primary: { classes: 'bg-primary border-primary', foreground: 'onPrimary' },
  secondary: { classes: 'bg-surface border-primary', foreground: 'primary' },
  success: { classes: 'bg-success border-success', foreground: 'onPrimary' },
  danger: { classes: 'bg-danger border-danger', foreground: 'onPrimary' },
  dangerOutline: { classes: 'bg-surface border-danger', foreground: 'danger' },
  accent: { classes: 'bg-accent border-accent', foreground: 'text' },
  text: { classes: 'border-transparent px-2', foreground: 'primary' },
} satisfies Record<string, { classes: string; foreground: ColorName }>;

export const OFFLINE_REASON = 'Needs a connection';

export type ButtonVariant = keyof typeof variants;

/** Something that the user can do. Buttons, app bars, menus, action bars and empty states all take this shape. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Blocks presses at once, and shows a spinner after one second. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Disables the action and tells the user why. */
  disabledReason?: string;
  /** Disables the action while the app is offline. */
  needsConnection?: boolean;
}

export function getDisabledReason(action: Omit<Action, 'label' | 'onPress'>, isOnline: boolean): string | undefined {
  return action.needsConnection && !isOnline ? OFFLINE_REASON : action.disabledReason;
}

export interface ButtonProps extends Action {
  size?: 'regular' | 'small';
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, icon, variant = 'primary', size = 'regular', isBusy = false } = props;
  const disabledReason = getDisabledReason(props, useConnectionStatus().isOnline);
  const isDisabled = Boolean(props.isDisabled || disabledReason);
  // Small buttons repeat in rows and cards, and the offline banner already explains all of them.
  const showsReason = disabledReason && !(size === 'small' && disabledReason === OFFLINE_REASON);
  const showsSpinner = useDelayedFlag(isBusy);
  const isWide = useIsWide();
  const foreground = isDisabled ? 'placeholder' : variants[variant].foreground;
  return (
    <View style={[tw`gap-2`, props.style]}>
      <GluestackButton
        onPress={() => onPress()}
        isDisabled={isDisabled || isBusy}
        aria-label={props.accessibilityLabel ?? label}
        aria-busy={isBusy}
        hitSlop={size === 'small' ? 4 : undefined}
        style={mergeClasses(
          'min-h-11 flex-row items-center justify-center gap-1.5 rounded-card border px-3 py-1',
          isWide && 'min-h-10 px-4',
          size === 'small' && 'min-h-9 px-3',
          variants[variant].classes,
          isDisabled && variant !== 'text' && 'border-border bg-border',
          isBusy && 'opacity-80',
        )}
      >
        {showsSpinner && <ActivityIndicator size="small" color={colors[foreground]} aria-label="Working" />}
        {icon && !showsSpinner && <Icon name={icon} size={18} color={foreground} />}
        <Text
          variant={size === 'small' || isWide ? 'body' : 'subtitle'}
          weight="medium"
          align="center"
          color={foreground}
          style={tw`shrink`}
        >
          {label}
        </Text>
      </GluestackButton>
      {showsReason ? (
        <Text variant="secondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}
