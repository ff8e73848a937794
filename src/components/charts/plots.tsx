import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { colors, type ColorName } from '../../constants/theme';
import type { Scale } from './scale';

const MAX_BAR_WIDTH = 48;
const BAR_GAP = 2;
const MAX_DOTTED_POINT_COUNT = 24;
/** Room for a data point at the top of the scale. */
const LINE_HEADROOM = 4;

export interface PlotArea {
  width: number;
  height: number;
  scale: Scale;
}

/** A vertical span of a bar, in axis values. */
export interface BarSegment {
  from: number;
  to: number;
  color: ColorName;
}

export interface PlotLine {
  values: readonly (number | undefined)[];
  color: ColorName;
  isDashed?: boolean;
}

// Marks are measured from the bottom of the scale, so the library sees no negative values. ChartFrame draws the axes.
function getSharedProps({ width, height, scale }: PlotArea) {
  return {
    width,
    height,
    maxValue: scale.max - scale.min,
    noOfSections: scale.ticks.length - 1,
    hideAxesAndRules: true,
    hideYAxisText: true,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    xAxisThickness: 0,
    yAxisExtraHeight: 0,
    endSpacing: 0,
    disableScroll: true,
  };
}

function createStacks(segments: readonly BarSegment[], { scale, height }: PlotArea) {
  const valuePerPixel = (scale.max - scale.min) / height;
  const spans = segments
    .filter(({ from, to }) => from !== to)
    .map(({ from, to, color }) => ({ low: Math.min(from, to), size: Math.abs(to - from), color }))
    .sort((first, second) => first.low - second.low);
  return [
    { value: (spans[0]?.low ?? scale.min) - scale.min, color: colors.transparent },
    ...spans.map(({ size, color }) => ({
      value: Math.max(size, valuePerPixel),
      color: colors[color],
      borderRadius: spans.length > 1 ? 0 : 3,
    })),
  ];
}

/** `groups` holds, for each category, its bars, each of which is a list of adjoining segments. */
export function BarPlot({ groups, ...area }: PlotArea & { groups: readonly (readonly BarSegment[])[][] }) {
  const slotWidth = area.width / groups.length;
  const barCount = groups[0].length;
  const barWidth = Math.min(MAX_BAR_WIDTH, (slotWidth * 0.7 - BAR_GAP * (barCount - 1)) / barCount);
  const groupGap = slotWidth - barWidth * barCount - BAR_GAP * (barCount - 1);
  const stackData = groups.flatMap(bars =>
    bars.map((segments, index) => ({
      stacks: createStacks(segments, area),
      spacing: index === barCount - 1 ? groupGap : BAR_GAP,
    })),
  );
  // The library applies a bar chart's `initialSpacing` twice, so a wrapper makes the first gap.
  return (
    <View style={{ paddingLeft: groupGap / 2 }}>
      <BarChart
        {...getSharedProps({ ...area, width: area.width - groupGap / 2 })}
        stackData={stackData}
        barWidth={barWidth}
        initialSpacing={0}
        disablePress
      />
    </View>
  );
}

export function LinePlot({ lines, ...area }: PlotArea & { lines: readonly PlotLine[] }) {
  const pointCount = lines[0].values.length;
  const slotWidth = area.width / pointCount;
  const dataSet = lines.map(({ values, color, isDashed }) => ({
    data: values.map(value => ({ value: value === undefined ? undefined : value - area.scale.min })),
    color: colors[color],
    dataPointsColor: colors[color],
    dataPointsRadius: 3,
    hideDataPoints: pointCount > MAX_DOTTED_POINT_COUNT,
    strokeDashArray: isDashed ? [5, 4] : undefined,
    thickness: 2,
  }));
  return (
    <View style={{ marginTop: -LINE_HEADROOM }}>
      <LineChart
        {...getSharedProps(area)}
        yAxisExtraHeight={LINE_HEADROOM}
        dataSet={dataSet}
        spacing={slotWidth}
        initialSpacing={slotWidth / 2}
        extrapolateMissingValues={false}
      />
    </View>
  );
}
