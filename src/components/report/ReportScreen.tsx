import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Report } from '../../api/generated/api.schemas';
import { sizes } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { formatMoney, isNegative } from '../../utils/money';
import { KpiTile } from '../charts/Tiles';
import type { EmptyStateProps } from '../feedback/EmptyState';
import { ListSkeleton } from '../feedback/Skeleton';
import { getVisibleData, QueryBoundary, RefreshErrorBanner, type QueryState } from '../frames/QueryBoundary';
import type { AppBarProps } from '../layout/AppBar';
import { CardGrid } from '../layout/CardGrid';
import { ContextStrip } from '../layout/ContextStrip';
import { Screen } from '../layout/Screen';
import { TotalBar } from '../layout/TotalBar';
import { Button } from '../primitives/Button';
import { tw } from '../tw';
import { isMissingRateError, MissingRateState } from './MissingRateState';
import { ReportTable } from './ReportTable';
import { ReportWarnings } from './ReportWarnings';
import { useDrillDown } from './useDrillDown';
import { useReportExport, type ExportRequest } from './useReportExport';

interface ReportScreenProps<TReport extends Report> extends AppBarProps {
  query: QueryState<TReport>;
  exportRequest: ExportRequest;
  /** The items of the context strip, such as a ContextPeriod. */
  controls: ReactNode;
  /** Shown when the report has no rows. */
  empty: EmptyStateProps;
  isEmpty?: (report: TReport) => boolean;
  /** Pinned under the context strip. */
  header?: ReactNode;
  /** Replaces what the rows' own `drillDown` opens. */
  drillDown?: DrillDown;
  /** Replaces the summary tiles and the table. */
  renderBody?: (report: TReport) => ReactNode;
  /** Sheets that belong to the screen. */
  children?: ReactNode;
}

type DrillDown = ReturnType<typeof useDrillDown>;

interface ReportBodyProps {
  report: Report;
  drillDown: DrillDown | undefined;
  onRefresh: () => Promise<unknown>;
}

function SummaryBar({ report: { summary, currency } }: { report: Report }) {
  const [main, ...others] = summary.map(({ label, amount }) => ({ label, value: formatMoney(amount, currency) }));
  return main ? <TotalBar {...main} breakdown={others} /> : null;
}

function SummaryTiles({ report: { summary, currency } }: { report: Report }) {
  return (
    <CardGrid minItemWidth={150}>
      {summary.map(({ key, label, amount }, index) => (
        <KpiTile
          key={key}
          label={label}
          value={formatMoney(amount, currency)}
          color={index > 0 ? 'navy' : isNegative(amount) ? 'purple' : 'green'}
        />
      ))}
    </CardGrid>
  );
}

function ReportBody({ report, drillDown, onRefresh }: ReportBodyProps) {
  const defaultDrillDown = useDrillDown(report);
  const table = <ReportTable report={report} onRefresh={onRefresh} {...(drillDown ?? defaultDrillDown)} />;
  if (!useIsWide()) {
    return table;
  }
  // With few columns, the full width would put a figure too far from its label.
  const isNarrow = report.columns.length <= 2;
  return (
    <View style={[tw`w-full flex-1 gap-4 self-center px-6 py-5`, isNarrow && { maxWidth: sizes.contentMaxWidth }]}>
      {report.summary.length > 1 && <SummaryTiles report={report} />}
      {table}
    </View>
  );
}

/** Shows any report that the server builds, with its states, totals, notes, drill-down and export. */
export function ReportScreen<TReport extends Report>(props: ReportScreenProps<TReport>) {
  const { query, exportRequest, controls, empty, drillDown, renderBody, actions = [] } = props;
  const { isEmpty = data => data.rows.length === 0 } = props;
  const isWide = useIsWide();
  const { exportAction, exportSheet } = useReportExport(exportRequest);
  const isRateMissing = isMissingRateError(query.error);
  const report = isRateMissing ? undefined : getVisibleData(query);
  const exportButton = exportAction && (
    <Button {...exportAction} icon="download-outline" variant="secondary" size="small" isDisabled={!report} />
  );
  return (
    <Screen
      {...props}
      actions={[...actions, !isWide && exportAction && { ...exportAction, isDisabled: !report }]}
      dataUpdatedAt={query.dataUpdatedAt}
      header={
        <>
          <ContextStrip trailing={exportButton}>{controls}</ContextStrip>
          {props.header}
          {report && <RefreshErrorBanner query={query} />}
          {report && <ReportWarnings notes={report.notes} />}
        </>
      }
      footer={report && !isEmpty(report) && (!isWide || report.summary.length === 1) && <SummaryBar report={report} />}
    >
      {isRateMissing ? (
        <MissingRateState error={query.error} />
      ) : (
        <QueryBoundary query={query} skeleton={<ListSkeleton />} empty={empty} isEmpty={isEmpty}>
          {renderBody ?? (data => <ReportBody report={data} drillDown={drillDown} onRefresh={query.refetch} />)}
        </QueryBoundary>
      )}
      {exportSheet}
      {props.children}
    </Screen>
  );
}
