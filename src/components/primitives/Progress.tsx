import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, type ColorName } from '../../constants/theme';
import { tw } from '../tw';
import { Text } from './Text';

const RING_STROKE_WIDTH = 6;

function clampPercent(percent: number): number {
  return Math.min(100, Math.max(0, percent || 0));
}

function getProgressProps(label: string, percent: number) {
  const value = Math.round(clampPercent(percent));
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': value,
  } as const;
}

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  percent?: number;
  color?: ColorName;
  /** Stacked parts, in place of `percent`. What exceeds 100 in total is cut off. */
  segments?: readonly { percent: number; color: ColorName }[];
  height?: number;
}

export function ProgressBar({ label, percent = 0, color = 'primary', segments, height }: ProgressBarProps) {
  const parts = segments ?? [{ percent, color }];
  const totalPercent = parts.reduce((sum, part) => sum + clampPercent(part.percent), 0);
  return (
    <View
      {...getProgressProps(label, totalPercent)}
      style={[tw`flex-row overflow-hidden rounded-full bg-primarySurface`, { height: height ?? (segments ? 10 : 6) }]}
    >
      {parts.map((part, index) => (
        <View
          key={index}
          style={[
            !segments && tw`rounded-full`,
            { width: `${clampPercent(part.percent)}%`, backgroundColor: colors[part.color] },
          ]}
        />
      ))}
    </View>
  );
}

interface ProgressRingProps {
  /** The accessible name. */
  label: string;
  percent: number;
  color?: ColorName;
  size?: number;
}

export function ProgressRing({ label, percent, color = 'primary', size = 56 }: ProgressRingProps) {
  const radius = (size - RING_STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: RING_STROKE_WIDTH };
  return (
    <View
      {...getProgressProps(label, percent)}
      style={[tw`items-center justify-center`, { width: size, height: size }]}
    >
      <View style={[tw`absolute inset-0`, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.primarySurface} />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * clampPercent(percent)) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant={size >= 80 ? 'headline' : 'secondary'} weight="bold" color="text">
        {`${Math.round(percent)}%`}
      </Text>
    </View>
  );
}
