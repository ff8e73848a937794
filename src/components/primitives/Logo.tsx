import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { tw } from '../tw';
import { Text } from './Text';

interface LogoProps {
  size?: number;
  /** `onPrimary` on navy, `primary` on white. */
  color?: 'primary' | 'onPrimary';
  showsName?: boolean;
}

export function Logo({ size = 36, color = 'primary', showsName = false }: LogoProps) {
  return (
    <View accessible role="img" aria-label="Ledgerspan" style={tw`flex-row items-center gap-2`}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d="M4 20Q24 -1 44 20" fill="none" stroke={colors.accent} strokeWidth={4.6} strokeLinecap="round" />
        <Rect x={8} y={24.5} width={7} height={15} rx={2} fill={colors[color]} />
        <Rect x={20.5} y={17} width={7} height={22.5} rx={2} fill={colors[color]} />
        <Rect x={33} y={24.5} width={7} height={15} rx={2} fill={colors[color]} />
      </Svg>
      {showsName && (
        <Text variant={size > 44 ? 'display' : 'headline'} weight="medium" color={color}>
          Ledgerspan
        </Text>
      )}
    </View>
  );
}
