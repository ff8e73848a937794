import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { Card } from '../primitives/Card';
import { FittedText } from '../primitives/FittedText';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { mergeClasses, tw } from '../tw';

const SPARKLINE_WIDTH = 100;
const SPARKLINE_HEIGHT = 30;
const SPARKLINE_TOP = 3;
const SPARKLINE_RANGE = 17;

const tileColors = { navy: colors.tileNavy, green: colors.tileGreen, purple: colors.tilePurple };

function createSparklinePath(values: readonly number[]): string {
  const max = Math.max(...values);
  const range = max - Math.min(...values);
  const points = values.map((value, index) => {
    const distanceFromTop = range === 0 ? 1 : (max - value) / range;
    return `${(index / (values.length - 1)) * SPARKLINE_WIDTH} ${SPARKLINE_TOP + distanceFromTop * SPARKLINE_RANGE}`;
  });
  return `M${points.join('L')}`;
}

function Sparkline({ values }: { values: readonly string[] }) {
  const path = createSparklinePath(values.map(Number));
  return (
    <Svg
      width="100%"
      height={SPARKLINE_HEIGHT}
      viewBox={`0 0 ${SPARKLINE_WIDTH} ${SPARKLINE_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path d={`${path}V${SPARKLINE_HEIGHT}H0Z`} fill={colors.onPrimary} fillOpacity={0.15} />
      <Path
        d={path}
        fill="none"
        stroke={colors.onPrimary}
        strokeOpacity={0.7}
        strokeWidth={1.5}
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}

interface TileProps {
  label: string;
  /** A formatted figure. */
  value: string;
  caption?: string;
  onPress?: () => void;
}

interface KpiTileProps extends TileProps {
  color?: keyof typeof tileColors;
  /** Decimal strings, oldest first. */
  trend?: readonly string[];
}

/** A dark tile for a headline figure. */
export function KpiTile({ label, value, caption, onPress, color = 'navy', trend = [] }: KpiTileProps) {
  const style = [tw`grow justify-between overflow-hidden rounded-tile`, { backgroundColor: tileColors[color] }];
  const content = (
    <>
      <View style={tw`gap-px px-3 pt-2.5`}>
        <Text variant="overline" color="onPrimarySecondary">
          {label}
        </Text>
        <FittedText variant="headline" color="onPrimary">
          {value}
        </FittedText>
        {caption ? (
          <Text variant="secondary" color="onPrimary">
            {caption}
          </Text>
        ) : null}
      </View>
      {trend.length > 1 ? <Sparkline values={trend} /> : <View style={tw`h-3`} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} highlight="opacity" style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** A light tile for a supporting figure. */
export function StatTile({ label, value, caption, captionColor, onPress }: TileProps & { captionColor?: ColorName }) {
  const isWide = useIsWide();
  return (
    <Card onPress={onPress} style={mergeClasses('gap-px py-2.5 pl-2.5 pr-1', isWide && 'pl-3')}>
      <Text variant="overline" style={tw`tracking-[0px]`}>
        {label}
      </Text>
      <FittedText variant="title" weight="bold">
        {value}
      </FittedText>
      {caption ? (
        <Text variant="secondary" color={captionColor}>
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}
