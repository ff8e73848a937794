import { useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, shadows, type ColorName } from '../../constants/theme';
import { useLazyModule } from '../../hooks/useLazyModule';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { formatCompact } from '../../utils/money';
import { EmptyState } from '../feedback/EmptyState';
import { getKeyDownProps } from '../fields/keyboard';
import { Text } from '../primitives/Text';
import { mergeClasses, tw } from '../tw';
import type { PlotArea } from './plots';
import type { Scale } from './scale';

const TOOLTIP_WIDTH = 184;
const LABEL_CHARACTER_WIDTH = 6.2;
const MAX_LABEL_WIDTH = 72;
/** How far the last label may extend past the plot. A label that needs more is left out. */
const AXIS_OVERHANG = 12;
const ARROW_KEY_STEPS: Record<string, number | undefined> = { ArrowLeft: -1, ArrowRight: 1 };

// The library's data points are focusable on the web.
const inertProps = Platform.OS === 'web' ? { inert: true } : {};

const loadPlots = () => import('./plots');

export interface LegendEntry {
  label: string;
  color: ColorName;
}

export interface Category {
  label: string;
  /** The formatted values shown on touch. */
  readings: readonly (LegendEntry & { text: string })[];
  /** Text above the mark, whose top is at `value`. */
  annotation?: { text: string; value: number };
}

export interface ChartOptions {
  /** The accessible name. */
  label: string;
  height?: number;
  /** Replaces the compact axis format, for example for rates or percentages. */
  formatTick?: (tick: number) => string;
  onPressCategory?: (index: number) => void;
}

interface ChartFrameProps extends ChartOptions {
  categories: readonly Category[];
  scale: Scale;
  legend: readonly LegendEntry[];
  renderPlot: (plots: Awaited<ReturnType<typeof loadPlots>>, area: PlotArea) => ReactNode;
}

function getOffset(value: number, { scale, height }: PlotArea): number {
  return ((scale.max - value) / (scale.max - scale.min)) * height;
}

function Swatch({ color }: { color: ColorName }) {
  return <View style={[tw`h-2.5 w-2.5 rounded-sm`, { backgroundColor: colors[color] }]} />;
}

export function Legend({ entries }: { entries: readonly LegendEntry[] }) {
  return (
    <View style={tw`flex-row flex-wrap justify-center gap-x-4 gap-y-1`}>
      {entries.map(entry => (
        <View key={entry.label} style={tw`flex-row items-center gap-1.5`}>
          <Swatch color={entry.color} />
          <Text variant="secondary">{entry.label}</Text>
        </View>
      ))}
    </View>
  );
}

function Tooltip({ category, center, plotWidth }: { category: Category; center: number; plotWidth: number }) {
  const preferredLeft = center > plotWidth / 2 ? center - TOOLTIP_WIDTH - 12 : center + 12;
  const left = Math.max(0, Math.min(preferredLeft, plotWidth - TOOLTIP_WIDTH));
  return (
    <View aria-hidden style={[tw`absolute top-0 gap-1 rounded-card bg-surface p-2.5`, styles.tooltip, { left }]}>
      <Text variant="secondary" weight="medium" color="text">
        {category.label}
      </Text>
      {category.readings.map(reading => (
        <View key={reading.label} style={tw`flex-row items-center gap-1.5`}>
          <Swatch color={reading.color} />
          <Text variant="caption" numberOfLines={1} style={tw`flex-1`}>
            {reading.label}
          </Text>
          <Text variant="secondary" weight="medium" color="text">
            {reading.text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** One pressable column per category, which shows its values on touch, hover and focus. The arrow keys move between them. */
function TouchLayer({
  categories,
  area,
  onPressCategory,
}: Pick<ChartFrameProps, 'categories' | 'onPressCategory'> & { area: PlotArea }) {
  const [activeIndex, setActiveIndex] = useState<number>();
  const activeCategory = activeIndex === undefined ? undefined : categories[activeIndex];
  const columns = useRef<(View | null)[]>([]);
  const getKeyHandler = (index: number, key: string) => {
    const step = ARROW_KEY_STEPS[key];
    return step !== undefined && (() => columns.current[index + step]?.focus());
  };
  return (
    <View style={tw`absolute inset-0 flex-row`}>
      {categories.map(({ label, readings, annotation }, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={`${label}: ${readings.map(reading => `${reading.label} ${reading.text}`).join(', ')}`}
          ref={column => {
            columns.current[index] = column;
          }}
          tabIndex={Platform.OS === 'web' && index !== (activeIndex ?? 0) ? -1 : 0}
          {...getKeyDownProps(key => getKeyHandler(index, key))}
          onHoverIn={() => setActiveIndex(index)}
          onFocus={() => setActiveIndex(index)}
          onHoverOut={() => setActiveIndex(undefined)}
          onBlur={() => setActiveIndex(undefined)}
          onPress={() => {
            setActiveIndex(index);
            onPressCategory?.(index);
          }}
          style={mergeClasses('flex-1', index === activeIndex && 'bg-primary/8')}
        >
          {annotation && (
            <Text
              variant="caption"
              weight="medium"
              color="text"
              align="center"
              style={[tw`absolute -left-4 -right-4`, { top: getOffset(annotation.value, area) - 17 }]}
            >
              {annotation.text}
            </Text>
          )}
        </Pressable>
      ))}
      {activeCategory && activeIndex !== undefined && (
        <Tooltip
          category={activeCategory}
          center={((activeIndex + 0.5) * area.width) / categories.length}
          plotWidth={area.width}
        />
      )}
    </View>
  );
}

function CategoryAxis({ categories, width }: { categories: readonly Category[]; width: number }) {
  const slotWidth = width / categories.length;
  const longestLength = Math.max(...categories.map(category => category.label.length));
  const { fontScale } = useWindowDimensions();
  const labelWidth = Math.min(MAX_LABEL_WIDTH, longestLength * LABEL_CHARACTER_WIDTH + 4) * fontScale;
  // A few categories are names, and all need a label. Many are a time series, whose labels can be thinned out.
  const stride = categories.length <= 9 ? 1 : Math.ceil(labelWidth / slotWidth);
  const boxWidth = stride === 1 ? slotWidth + 8 : labelWidth;
  const getLeft = (index: number) => (index + 0.5) * slotWidth - boxWidth / 2;
  return (
    <View aria-hidden style={tw`mt-1.5 h-4`}>
      {categories.map(
        ({ label }, index) =>
          index % stride === 0 &&
          getLeft(index) + boxWidth <= width + AXIS_OVERHANG && (
            <Text
              key={index}
              variant="caption"
              align="center"
              numberOfLines={1}
              style={[tw`absolute`, { width: boxWidth, left: getLeft(index) }]}
            >
              {label}
            </Text>
          ),
      )}
    </View>
  );
}

/** The axes, legend and touch handling of every chart. The plotting library loads on first use. */
export function ChartFrame(props: ChartFrameProps) {
  const { label, categories, scale, legend, renderPlot, height = 168, formatTick = formatCompact } = props;
  const { module: plots, hasFailed } = useLazyModule(loadPlots);
  const { width, onLayout } = useMeasuredWidth();
  const area = { width, height, scale };
  if (categories.length === 0) {
    return <EmptyState isCompact icon="chart-bar" tone="neutral" title="Nothing to chart yet" />;
  }
  if (hasFailed) {
    return (
      <EmptyState
        isCompact
        icon="cloud-off-outline"
        title="The chart didn't load"
        message="Reconnect and reload the page."
      />
    );
  }
  return (
    <View role="group" aria-label={label} style={tw`gap-2 pt-4`}>
      <View style={tw`flex-row gap-2`}>
        <View aria-hidden style={[tw`-mt-2 flex-col-reverse items-end justify-between`, { height: height + 16 }]}>
          {scale.ticks.map(tick => (
            <Text key={tick} variant="caption">
              {formatTick(tick)}
            </Text>
          ))}
        </View>
        <View onLayout={onLayout} style={tw`min-w-0 flex-1`}>
          <View style={{ height }}>
            {scale.ticks.map(tick => (
              <View
                key={tick}
                style={[
                  mergeClasses('absolute inset-x-0 h-px bg-border', tick === 0 && 'bg-primaryBorder'),
                  { top: getOffset(tick, area) },
                ]}
              />
            ))}
            <View aria-hidden {...inertProps} style={styles.plot}>
              {plots && width > 0 && renderPlot(plots, area)}
            </View>
            <TouchLayer categories={categories} area={area} onPressCategory={props.onPressCategory} />
          </View>
          {width > 0 && <CategoryAxis categories={categories} width={width} />}
        </View>
      </View>
      {legend.length > 1 && <Legend entries={legend} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  tooltip: { width: TOOLTIP_WIDTH, boxShadow: shadows.overlay, pointerEvents: 'none' },
});
