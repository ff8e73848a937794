import { seriesColors, type ColorName } from '../../constants/theme';
import { formatAmount, formatCompact, isNegative, NO_VALUE, sumAmounts } from '../../utils/money';
import { ChartFrame, type Category, type ChartOptions } from './ChartFrame';
import type { BarSegment } from './plots';
import { createScale } from './scale';

export interface ChartSeries {
  label: string;
  /** One decimal string per category, or null where there is no figure. */
  values: readonly (string | null)[];
  color?: ColorName;
  /** Draws a line dashed, for a budget or forecast. */
  isDashed?: boolean;
}

interface ValueChartOptions extends ChartOptions {
  /** Formats the value shown on touch. Defaults to two decimals. */
  formatValue?: (value: string) => string;
}

interface SeriesChartProps extends ValueChartOptions {
  categories: readonly string[];
  series: readonly ChartSeries[];
}

function describeSeries({ categories, series, formatValue = formatAmount }: SeriesChartProps) {
  const legend = series.map((entry, index) => ({
    ...entry,
    color: entry.color ?? seriesColors[index % seriesColors.length],
  }));
  const describeCategory = (label: string, index: number): Category => ({
    label,
    readings: legend.map(entry => {
      const value = entry.values[index];
      return { label: entry.label, color: entry.color, text: value == null ? NO_VALUE : formatValue(value) };
    }),
  });
  return { legend, categories: series.length > 0 ? categories.map(describeCategory) : [] };
}

/** Moves each segment to the end of the previous one on the same side of zero. */
function stackSegments(segments: readonly BarSegment[]): BarSegment[] {
  const ends = { positive: 0, negative: 0 };
  return segments.map(({ to: value, color }) => {
    const side = value < 0 ? 'negative' : 'positive';
    const from = ends[side];
    ends[side] += value;
    return { from, to: ends[side], color };
  });
}

/** Cuts each segment to the part that the shorter ones on its side of zero leave visible. */
function overlaySegments(segments: readonly BarSegment[]): BarSegment[] {
  const sorted = [...segments].sort((first, second) => Math.abs(first.to) - Math.abs(second.to));
  return sorted.map((segment, index) => {
    const shorter = sorted.slice(0, index).filter(other => other.to < 0 === segment.to < 0);
    return { ...segment, from: shorter.at(-1)?.to ?? 0 };
  });
}

function BarFrame({
  groups,
  ...props
}: Omit<Parameters<typeof ChartFrame>[0], 'scale' | 'renderPlot'> & { groups: BarSegment[][][] }) {
  const scale = createScale([0, ...groups.flat(2).map(segment => segment.to)]);
  return (
    <ChartFrame {...props} scale={scale} renderPlot={({ BarPlot }, area) => <BarPlot {...area} groups={groups} />} />
  );
}

interface BarChartProps extends SeriesChartProps {
  isStacked?: boolean;
  /** Draws the series in one bar, each from zero, as for a part inside its whole. */
  isOverlaid?: boolean;
}

/** Bars side by side, stacked or overlaid. With one series, negative bars are red. */
export function BarChart({ isStacked, isOverlaid, ...props }: BarChartProps) {
  const { legend, categories } = describeSeries(props);
  const groups = categories.map((_, index) => {
    const segments = legend.map(({ values, color }): BarSegment => {
      const value = Number(values[index] ?? 0);
      return { from: 0, to: value, color: value < 0 && legend.length === 1 ? 'danger' : color };
    });
    if (isOverlaid) {
      return [overlaySegments(segments)];
    }
    return isStacked ? [stackSegments(segments)] : segments.map(segment => [segment]);
  });
  return <BarFrame {...props} categories={categories} legend={legend} groups={groups} />;
}

/** Set `startsAtZero` to false for values that move in a narrow band, such as exchange rates. */
export function LineChart({ startsAtZero = true, ...props }: SeriesChartProps & { startsAtZero?: boolean }) {
  const { legend, categories } = describeSeries(props);
  const lines = legend.map(entry => ({
    ...entry,
    values: entry.values.map(value => (value === null ? undefined : Number(value))),
  }));
  const values = lines.flatMap(line => line.values).filter(value => value !== undefined);
  return (
    <ChartFrame
      {...props}
      categories={categories}
      legend={legend}
      scale={createScale(startsAtZero ? [0, ...values] : values)}
      renderPlot={({ LinePlot }, area) => <LinePlot {...area} lines={lines} />}
    />
  );
}

export interface WaterfallStep {
  label: string;
  value: string;
  /** A bar from zero, such as the opening or closing figure. Other steps are changes to the running total. */
  isTotal?: boolean;
}

export function WaterfallChart({
  steps,
  formatValue = formatAmount,
  ...props
}: ValueChartOptions & { steps: readonly WaterfallStep[] }) {
  let runningTotal = '0';
  const bars = steps.map(({ label, value, isTotal }) => {
    const start = isTotal ? '0' : runningTotal;
    runningTotal = sumAmounts([start, value]);
    const changeColor = isNegative(value) ? 'danger' : 'success';
    const segment: BarSegment = {
      from: Number(start),
      to: Number(runningTotal),
      color: isTotal ? 'primary' : changeColor,
    };
    const category: Category = {
      label,
      readings: [{ label: isTotal ? 'Total' : 'Change', color: segment.color, text: formatValue(value) }],
      annotation: { text: formatCompact(value, { showsPlus: !isTotal }), value: Math.max(segment.from, segment.to) },
    };
    return { segment, category };
  });
  return (
    <BarFrame
      {...props}
      categories={bars.map(bar => bar.category)}
      legend={[]}
      groups={bars.map(bar => [[bar.segment]])}
    />
  );
}
