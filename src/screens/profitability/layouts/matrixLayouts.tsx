import { useQuery } from '@tanstack/react-query';
import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Report, ReportColumn } from '../../../api/generated/api.schemas';
import { CardGrid, ChartCard, IconButton, LineChart, ScrollBody, SegmentedTabs, tw } from '../../../components';
import { ReportTable } from '../../../components/report';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatMoney, formatPercent } from '../../../utils/money';
import { SelectButton } from '../controls/SelectButton';
import { getLayoutQueryOptions } from '../queries';
import type { StatementParams } from '../routes';
import { listAssignedRows } from '../rows';
import { useOpenStatement } from '../useOpenStatement';
import { DIMENSIONS, listDimensionOptions, MEASURE_OPTIONS, OTHERS_KEY, TOTAL_KEY } from '../vocabulary';
import { listMonthColumns, listMonthLabels } from './charts';
import { KeyFigures, MonthlyChartCard } from './Dashboard';
import { createHeatMap } from './heatMap';
import type { LayoutProps } from './layoutProps';

const LINE_COUNT = 5;

const TREND_TABS = [
  { value: 'charts', label: 'Charts' },
  { value: 'table', label: 'Table' },
] as const;

function Toolbar({ settings, onChange, children }: PropsWithChildren<LayoutProps>) {
  return (
    <View
      style={[
        tw`flex-row flex-wrap items-center gap-2`,
        !useIsWide() && tw`border-b border-border bg-surface px-4 py-2`,
      ]}
    >
      <SelectButton
        title="Show"
        icon="calculator"
        options={MEASURE_OPTIONS}
        value={settings.measure}
        onChange={measure => onChange({ measure })}
      />
      {children}
    </View>
  );
}

interface HeatTableProps extends LayoutProps {
  /** What narrows a row's statement to the pressed column. */
  getCellParams: (column: ReportColumn | undefined) => StatementParams | undefined;
}

function HeatTable({ report, settings, onRefresh, getCellParams }: HeatTableProps) {
  const openStatement = useOpenStatement(settings);
  const positiveColor = settings.measure === 'costs' || settings.measure === 'revenue' ? 'primary' : 'success';
  const getCellBackground = useMemo(() => createHeatMap(report, positiveColor), [report, positiveColor]);
  return (
    <ReportTable
      {...{ report, onRefresh, getCellBackground }}
      canOpen={() => true}
      onOpen={(row, column) => openStatement(row.key, getCellParams(column))}
    />
  );
}

function MatrixFrame({ children }: PropsWithChildren) {
  return <View style={[tw`flex-1`, useIsWide() && tw`gap-3 px-6 py-4`]}>{children}</View>;
}

function LeadersChartCard({ report, settings }: LayoutProps) {
  const isPercent = settings.measure === 'margin_percent';
  const rows = listAssignedRows(report).slice(0, LINE_COUNT);
  const months = listMonthColumns(report);
  const measureLabel = MEASURE_OPTIONS.find(option => option.value === settings.measure)?.label;
  const title = `${measureLabel} of the most profitable ${DIMENSIONS[settings.dimension].plural}`;
  return (
    <ChartCard title={title} icon="chart-line">
      <LineChart
        label={title}
        height={132}
        categories={listMonthLabels(report)}
        series={rows.map(({ label, values }) => ({
          label,
          values: months.map(({ key }) => values[key] ?? (isPercent ? null : '0')),
        }))}
        formatValue={value => (isPercent ? formatPercent(value) : formatMoney(value, report.currency, { decimals: 0 }))}
        formatTick={isPercent ? tick => `${tick}%` : undefined}
      />
    </ChartCard>
  );
}

function TrendCharts(props: LayoutProps) {
  return (
    <CardGrid minItemWidth={400}>
      <MonthlyChartCard ranking={props.report} settings={props.settings} />
      <LeadersChartCard {...props} />
    </CardGrid>
  );
}

/** A phone's ranking has no room for the key figures, so they lead its trend. */
function PhoneDashboard(props: LayoutProps) {
  const ranking = useQuery(getLayoutQueryOptions('ranking', props.settings)).data;
  return (
    <ScrollBody onRefresh={props.onRefresh}>
      {ranking && <KeyFigures ranking={ranking} settings={props.settings} onChange={props.onChange} />}
      <TrendCharts {...props} />
    </ScrollBody>
  );
}

export function TrendLayout(props: LayoutProps) {
  const isWide = useIsWide();
  const showsTable = isWide || props.settings.params.display === 'table';
  return (
    <MatrixFrame>
      {isWide && <TrendCharts {...props} />}
      <Toolbar {...props}>
        {!isWide && (
          <View style={tw`ml-auto w-40`}>
            <SegmentedTabs
              isInset
              tabs={TREND_TABS}
              value={showsTable ? 'table' : 'charts'}
              onChange={display => props.onChange({ display })}
            />
          </View>
        )}
      </Toolbar>
      {showsTable ? <HeatTable {...props} getCellParams={column => column?.range} /> : <PhoneDashboard {...props} />}
    </MatrixFrame>
  );
}

/** Others is every value without a column of its own, less those that `activeFilter` already leaves out. */
function getColumnFilter({ columns }: Report, column: ReportColumn, activeFilter: string | undefined): string {
  if (column.key !== OTHERS_KEY) {
    return column.key;
  }
  const keys = columns.slice(0, columns.indexOf(column)).map(({ key }) => key);
  return `${activeFilter ? `${activeFilter},` : `${OTHERS_KEY}:`}${keys.join(',')}`;
}

export function PivotLayout(props: LayoutProps) {
  const { dimension, across, filters, isAllocated } = props.settings;
  const { filterName } = DIMENSIONS[across];
  const getCellParams = (column: ReportColumn | undefined) =>
    column && column.key !== TOTAL_KEY
      ? {
          [filterName]: getColumnFilter(props.report, column, filters[filterName]),
          pivotAcross: isAllocated && !filters[filterName] ? across : undefined,
        }
      : undefined;
  return (
    <MatrixFrame>
      <Toolbar {...props}>
        <SelectButton
          title="Columns"
          icon="table-pivot"
          options={listDimensionOptions('Across').filter(option => option.value !== dimension)}
          value={across}
          onChange={value => props.onChange({ across: value })}
        />
        <IconButton
          icon="swap-horizontal"
          size="small"
          label="Swap rows and columns"
          onPress={() => props.onChange({ dimension: across, across: dimension })}
        />
      </Toolbar>
      <HeatTable {...props} getCellParams={getCellParams} />
    </MatrixFrame>
  );
}
