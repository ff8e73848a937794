import type { Report, ReportRow } from '../../api/generated/api.schemas';
import { useGetCashProjection } from '../../api/generated/cash-outlook';
import {
  Amount,
  Banner,
  BarChart,
  CardGrid,
  ChartCard,
  DataTable,
  DetailScreen,
  EmptyState,
  KpiTile,
  LineChart,
  Screen,
  Section,
  Text,
  type Column,
  type ColumnList,
} from '../../components';
import { isMissingRateError, MissingRateState, ReportWarnings, useReportExport } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatShortDate } from '../../utils/dates';
import { localizeText } from '../../utils/localizeText';
import { formatAmount, formatMoney, isNegative, isZero, sumAmounts } from '../../utils/money';

const TITLE = 'Cash projection';

interface ProjectionProps {
  report: Report;
  weeks: ReportRow[];
}

function listColumns(currency: string): ColumnList<ReportRow> {
  const createColumn = (key: string, title: string, slot: Column<ReportRow>['slot']): Column<ReportRow> => ({
    key,
    title,
    slot,
    align: 'right',
    render: ({ values }) => (
      <Amount value={isZero(values[key]) && key !== 'cash' ? null : values[key]} currency={currency} />
    ),
  });
  const describeFlows = ({ values }: ReportRow) => {
    const outflow = sumAmounts([values.bills, values.reimbursements]);
    return isZero(values.receipts) && isZero(outflow)
      ? 'Nothing expected'
      : `In ${formatAmount(values.receipts, currency)} | Out ${formatAmount(outflow, currency)}`;
  };
  return [
    {
      key: 'week',
      title: 'Week',
      slot: 'title',
      render: week => `${week.label}, from ${formatShortDate(week.values.from)}`,
    },
    { key: 'flows', title: 'Flows', isPhoneOnly: true, render: describeFlows },
    createColumn('receipts', 'Receipts', 'hidden'),
    createColumn('bills', 'Bills', 'hidden'),
    createColumn('reimbursements', 'Reimbursements', 'hidden'),
    createColumn('net', 'Net change', 'hidden'),
    createColumn('cash', 'Closing cash', 'amount'),
  ];
}

function ProjectionTiles({ report: { totals, currency }, weeks }: ProjectionProps) {
  const navigation = useAppNavigation();
  const lowestWeek = weeks.find(week => week.values.cash === totals.lowestCash);
  const isLowestToday = totals.lowestCash === totals.openingCash;
  const change = sumAmounts(weeks.map(week => week.values.net));
  return (
    <CardGrid minItemWidth={150}>
      <KpiTile
        label="Cash today"
        value={formatMoney(totals.openingCash, currency)}
        caption="Cash and bank accounts"
        onPress={() => navigation.push('BalanceSheet')}
      />
      <KpiTile
        label="In 13 weeks"
        value={formatMoney(totals.closingCash, currency)}
        caption={formatMoney(change, currency, { showsPlus: true })}
        color={isNegative(change) ? 'purple' : 'green'}
      />
      <KpiTile
        label="Lowest point"
        value={formatMoney(totals.lowestCash, currency)}
        caption={isLowestToday ? 'Today' : lowestWeek?.label}
      />
      <KpiTile
        label="Overdue, not counted"
        value={formatMoney(totals.unscheduled, currency)}
        caption="Open Collections"
        onPress={() => navigation.push('Collections')}
      />
    </CardGrid>
  );
}

function ProjectionCharts({ report: { currency }, weeks }: ProjectionProps) {
  const chartProps = {
    categories: weeks.map(week => formatShortDate(week.values.from)),
    formatValue: (value: string) => formatMoney(value, currency),
  };
  const outflows = weeks.map(({ values }) => sumAmounts([values.bills, values.reimbursements]));
  return (
    <CardGrid minItemWidth={400}>
      <ChartCard title="Closing cash" icon="chart-line">
        <LineChart
          {...chartProps}
          label="Projected cash at the end of each week"
          series={[{ label: 'Closing cash', values: weeks.map(week => week.values.cash) }]}
        />
      </ChartCard>
      <ChartCard title="Money in and out" icon="chart-bar">
        <BarChart
          {...chartProps}
          isStacked
          label="Expected receipts and payments in each week"
          series={[
            { label: 'In', values: weeks.map(week => week.values.receipts), color: 'success' },
            { label: 'Out', values: outflows, color: 'danger' },
          ]}
        />
      </ChartCard>
    </CardGrid>
  );
}

function Projection({ report }: { report: Report }) {
  const navigation = useAppNavigation();
  const weeks = report.rows.filter(row => row.kind === 'detail');
  const shortfallWeek = weeks.find(week => isNegative(week.values.cash));
  const notes = report.notes.filter(note => note.kind === 'information').map(note => localizeText(note.text));
  const amounts = [...Object.values(report.totals), ...weeks.map(week => week.values.receipts)];
  if (amounts.every(isZero)) {
    return (
      <EmptyState
        icon="chart-timeline-variant"
        title="Nothing to project yet"
        message="The projection starts from your cash, and adds open invoices and bills as they fall due."
      />
    );
  }
  return (
    <>
      {shortfallWeek && (
        <Banner
          isInset
          tone="danger"
          message={`Cash is below zero at the end of the week from ${formatShortDate(shortfallWeek.values.from)}.`}
        />
      )}
      <ProjectionTiles report={report} weeks={weeks} />
      <ProjectionCharts report={report} weeks={weeks} />
      <Section title="Week by week" icon="calendar-range-outline">
        <DataTable
          items={weeks}
          columns={listColumns(report.currency)}
          getKey={week => week.key}
          onPressItem={week => navigation.push('CashProjectionWeek', { week: week.key })}
        />
      </Section>
      <Text variant="secondary">{[`Amounts are in ${report.currency}.`, ...notes].join(' ')}</Text>
    </>
  );
}

export default function CashProjectionScreen() {
  const { orgId, entityParam } = useEntityScope();
  const params = { entity: entityParam };
  const query = useGetCashProjection(orgId, params);
  const { exportAction, exportSheet } = useReportExport({ url: `/orgs/${orgId}/reports/cash-projection`, params });
  if (isMissingRateError(query.error)) {
    return (
      <Screen title={TITLE}>
        <MissingRateState error={query.error} />
      </Screen>
    );
  }
  return (
    <>
      <DetailScreen
        isFullWidth
        title={TITLE}
        actions={[exportAction && { ...exportAction, isDisabled: !query.data }]}
        header={query.data && <ReportWarnings notes={query.data.notes} />}
        query={query}
      >
        {report => <Projection report={report} />}
      </DetailScreen>
      {exportSheet}
    </>
  );
}
