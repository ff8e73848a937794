import { View } from 'react-native';
import { colors, tones, type Tone } from '../../constants/theme';
import { getInitials } from '../../utils/text';
import { tw } from '../tw';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Text } from './Text';

type AvatarProps = { size?: number; tone?: Tone } & ({ name: string; icon?: never } | { icon: IconName; name?: never });

/** A decorative circle with a person's initials or an icon. */
export function Avatar({ name, icon, size = 36, tone = 'info' }: AvatarProps) {
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full`,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
      ) : (
        <Text variant={size >= 48 ? 'title' : size >= 32 ? 'secondary' : 'caption'} weight="bold" color={foreground}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}
