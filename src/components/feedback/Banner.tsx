import { View } from 'react-native';
import { tones, type Tone } from '../../constants/theme';
import { useGutter } from '../../hooks/useIsWide';
import type { Action } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/iconNames';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { mergeClasses, tw } from '../tw';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<Action, 'label' | 'onPress'>;
  /** Rounds the corners, for a banner inside padded content. The default runs edge to edge. */
  isInset?: boolean;
}

export function Banner({ message, tone = 'info', icon = toneIcons[tone], action, isInset = false }: BannerProps) {
  const { foreground, background } = tones[tone];
  const gutter = useGutter();
  return (
    <View
      style={[
        mergeClasses(`min-h-9 flex-row items-center gap-2 bg-${background}`, isInset && 'rounded-card px-3'),
        !isInset && { paddingHorizontal: gutter },
      ]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        variant="secondary"
        weight={tone === 'danger' ? 'medium' : 'regular'}
        color={foreground}
        style={tw`flex-1 py-2.5`}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} highlight="opacity" style={tw`min-h-11 justify-center pl-2`}>
          <Text variant="secondary" weight="bold" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
