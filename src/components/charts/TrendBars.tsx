import { View } from 'react-native';
import { colors, type ColorName } from '../../constants/theme';
import { tw } from '../tw';

const HEIGHT = 28;
const MIN_BAR_HEIGHT = 2;

interface TrendBarsProps {
  /** Decimal strings, oldest first. */
  values: readonly (string | null | undefined)[];
  /** Of the last bar. */
  color?: ColorName;
  /** Draws the last bar as an outline, for a month that is not over. */
  isLastPartial?: boolean;
}

/** A decorative trend beside a figure. Bars start at zero, and a negative one hangs below it. */
export function TrendBars({ values, color = 'primary', isLastPartial }: TrendBarsProps) {
  const numbers = values.map(value => Number(value ?? 0));
  const min = Math.min(0, ...numbers);
  const scale = (HEIGHT - MIN_BAR_HEIGHT) / (Math.max(0, ...numbers) - min || 1);
  return (
    <View aria-hidden style={[tw`flex-row items-end gap-0.5`, { height: HEIGHT }]}>
      {numbers.map((number, index) => (
        <View
          key={index}
          style={[
            tw`w-1.5 rounded-sm`,
            {
              height: MIN_BAR_HEIGHT + Math.abs(number) * scale,
              marginBottom: (Math.min(number, 0) - min) * scale,
              backgroundColor: colors[index === numbers.length - 1 ? color : 'primaryBorder'],
            },
            isLastPartial && index === numbers.length - 1 && tw`border border-${color} bg-transparent`,
          ]}
        />
      ))}
    </View>
  );
}
