import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Report, ReportColumn, ReportRow } from '../../../api/generated/api.schemas';
import { CardGrid, KpiTile, ScrollBody, SegmentedTabs, tw, type QueryState } from '../../../components';
import { ReportScreen, ReportTable, useDrillDown, type ExportRequest } from '../../../components/report';
import { colors } from '../../../constants/theme';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { useHasPermission } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatMoney, isNegative, isZero } from '../../../utils/money';
import { formatFiscalYear } from '../budgetFigures';

const CHART_VIEW = 'chart';

/** Some of the report's columns, for a tab. */
export interface TableView {
  label: string;
  includesColumn: (key: string) => boolean;
}

interface OutlookScreenProps {
  title: string;
  query: QueryState<Report>;
  exportRequest: ExportRequest;
  controls: ReactNode;
  /** The calendar year in which the report's fiscal year starts. */
  year: number;
  /** A wide screen has no tabs, and shows every column. */
  views: readonly TableView[];
  chart: ReactNode;
}

function getVarianceBackground({ kind, values }: ReportRow, { key }: ReportColumn): string | undefined {
  const value = values[key];
  if (kind !== 'detail' || !/variance$/i.test(key) || !value || isZero(value)) {
    return undefined;
  }
  return isNegative(value) ? colors.dangerSurface : colors.successSurface;
}

function OutlookTable({
  report,
  view,
  onRefresh,
}: {
  report: Report;
  view?: TableView;
  onRefresh: () => Promise<unknown>;
}) {
  const shownReport = useMemo(
    () => ({ ...report, columns: report.columns.filter(({ key }) => view?.includesColumn(key) ?? true) }),
    [report, view],
  );
  const drillDown = useDrillDown(shownReport);
  return (
    <ReportTable report={shownReport} getCellBackground={getVarianceBackground} onRefresh={onRefresh} {...drillDown} />
  );
}

function renderTiles({ summary, totals, currency }: Report): ReactNode[] {
  const isUnfavorable = isNegative(totals.variance);
  const format = (amount: string) => formatMoney(amount, currency);
  return [
    <KpiTile
      key="main"
      label={summary[0].label}
      value={format(summary[0].amount)}
      caption={`Budget ${format(totals.budget)}`}
    />,
    <KpiTile
      key="variance"
      label="Against budget"
      value={formatMoney(totals.variance, currency, { showsPlus: true })}
      caption={isZero(totals.variance) ? 'On budget' : isUnfavorable ? 'Unfavorable' : 'Favorable'}
      color={isUnfavorable ? 'purple' : 'green'}
    />,
  ];
}

/** A report against the budget, with its chart: above the table on a wide screen, and in a tab on a phone. */
export function OutlookScreen({ year, views, chart, ...reportProps }: OutlookScreenProps) {
  const { query } = reportProps;
  const isWide = useIsWide();
  const navigation = useAppNavigation();
  const { fiscalStartMonth } = useEntityScope();
  const canEdit = useHasPermission('budgets.edit');
  const [tab, setTab] = useState('0');
  const tabs = [
    ...views.map(({ label }, index) => ({ value: String(index), label })),
    { value: CHART_VIEW, label: 'Chart' },
  ];

  function renderBody(report: Report) {
    if (isWide) {
      return (
        <View style={tw`flex-1 gap-4 px-6 py-5`}>
          <View style={tw`flex-row gap-4`}>
            <View style={tw`w-64 gap-4`}>{renderTiles(report)}</View>
            <View style={tw`flex-1`}>{chart}</View>
          </View>
          <OutlookTable report={report} onRefresh={query.refetch} />
        </View>
      );
    }
    return tab === CHART_VIEW ? (
      <ScrollBody onRefresh={query.refetch}>
        <CardGrid minItemWidth={150}>{renderTiles(report)}</CardGrid>
        {chart}
      </ScrollBody>
    ) : (
      <OutlookTable report={report} view={views[Number(tab)]} onRefresh={query.refetch} />
    );
  }

  return (
    <ReportScreen
      {...reportProps}
      header={
        !isWide && Boolean(query.data?.rows.length) && <SegmentedTabs tabs={tabs} value={tab} onChange={setTab} />
      }
      renderBody={renderBody}
      empty={{
        icon: 'target',
        title: `No budget for ${formatFiscalYear(year, fiscalStartMonth)}`,
        message: 'This report sets the books against a budget for the fiscal year.',
        action: canEdit && {
          label: 'Create first budget',
          onPress: () => navigation.push('Budgets', { year: String(year) }),
        },
      }}
    />
  );
}
