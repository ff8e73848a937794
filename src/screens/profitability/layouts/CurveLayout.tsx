import { View } from 'react-native';
import type { ReportRow } from '../../../api/generated/api.schemas';
import { CardGrid, ChartCard, EmptyState, LineChart, ScrollBody, StatTile } from '../../../components';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatMoney, formatNumber, isZero } from '../../../utils/money';
import { findLargestMagnitude, isLoss, listAssignedRows } from '../rows';
import { toFlagParam } from '../settings';
import { useOpenStatement } from '../useOpenStatement';
import { DIMENSIONS, UNASSIGNED_KEY } from '../vocabulary';
import { BarRow } from './BarRow';
import { Headline } from './Headline';
import type { LayoutProps } from './layoutProps';
import { RowsCard } from './RowsCard';

const MAX_POINT_COUNT = 50;
const LISTED_ROW_COUNT = 5;

/** Evenly spaced row counts from 0 to `rowCount`, few enough to draw and to touch. */
function sampleRowCounts(rowCount: number): number[] {
  const stepCount = Math.min(rowCount, MAX_POINT_COUNT);
  return Array.from({ length: stepCount + 1 }, (_, step) => Math.round((step * rowCount) / stepCount));
}

/** Pressing a row filters by it and splits it further. */
function Extremes({ report, settings, onChange }: LayoutProps) {
  const { noun, detail, filterName } = DIMENSIONS[settings.dimension];
  const rows = listAssignedRows(report);
  const fullScale = findLargestMagnitude(rows, 'margin');
  const earners = rows.filter(row => !isLoss(row) && !isZero(row.values.margin));
  const description = `Choose one to filter by it and see its ${DIMENSIONS[detail].plural}.`;
  const renderRows = (listedRows: ReportRow[], emptyTitle: string) =>
    listedRows.length === 0 ? (
      <EmptyState isCompact icon="information-outline" tone="neutral" title={emptyTitle} />
    ) : (
      listedRows
        .slice(0, LISTED_ROW_COUNT)
        .map(({ key, label, values }) => (
          <BarRow
            key={key}
            {...{ label, fullScale }}
            amount={values.margin}
            currency={report.currency}
            onPress={() => onChange({ [filterName]: key, dimension: detail, layout: 'ranking' })}
          />
        ))
    );
  return (
    <CardGrid minItemWidth={400}>
      <View>
        <RowsCard title="Most profitable" icon="trending-up" description={description}>
          {renderRows(earners, `No ${noun} makes a profit`)}
        </RowsCard>
      </View>
      <View>
        <RowsCard title="Losing money" icon="trending-down" description={description}>
          {renderRows(rows.filter(isLoss).reverse(), `No ${noun} makes a loss`)}
        </RowsCard>
      </View>
    </CardGrid>
  );
}

export function CurveLayout(props: LayoutProps) {
  const { report, settings, onChange } = props;
  const isWide = useIsWide();
  const openStatement = useOpenStatement(settings);
  const { plural } = DIMENSIONS[settings.dimension];
  const rows = listAssignedRows(report);
  const rowCounts = rows.length > 0 ? sampleRowCounts(rows.length) : [];
  const format = (amount: string) => formatMoney(amount, report.currency, { decimals: 0 });
  const openRanking = (showsLossesOnly: boolean) =>
    onChange({ layout: 'ranking', lossesOnly: toFlagParam(showsLossesOnly) });
  return (
    <ScrollBody onRefresh={props.onRefresh}>
      <CardGrid minItemWidth={100}>
        <StatTile label="Peak profit" value={format(report.totals.profit)} onPress={() => openRanking(false)} />
        <StatTile label="Losses" value={format(report.totals.losses)} onPress={() => openRanking(true)} />
        <StatTile
          label="Unassigned"
          value={format(report.totals.unassigned)}
          onPress={() => openStatement(UNASSIGNED_KEY)}
        />
      </CardGrid>
      <ChartCard title="Cumulative profit" icon="chart-line">
        <Headline text={report.headline} />
        <LineChart
          label={`Cumulative margin of the ${plural}, best first`}
          height={isWide ? 200 : undefined}
          categories={rowCounts.map(count => (count === 0 ? '0' : `Top ${formatNumber(count)}`))}
          series={[{ label: 'Margin', values: rowCounts.map(count => rows[count - 1]?.values.cumulative ?? '0') }]}
          formatValue={format}
        />
      </ChartCard>
      <Extremes {...props} />
    </ScrollBody>
  );
}
