import { format, subMonths } from 'date-fns';
import type { InsightPage } from '../../api/generated/api.schemas';
import { getListInsightsQueryKey, listInsights } from '../../api/generated/insights';
import {
  ContextSelect,
  ContextStrip,
  ListScreen,
  mergeClasses,
  Screen,
  SegmentedTabs,
  Text,
  TotalBar,
  useListQuery,
  type EmptyStateProps,
} from '../../components';
import { isMissingRateError, MissingRateState, ReportWarnings, useReportExport } from '../../components/report';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useIsWide } from '../../hooks/useIsWide';
import { useHasPermission } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDateRange, formatMonth, toDate } from '../../utils/dates';
import { formatMoney, sumAmounts } from '../../utils/money';
import { getInsightColumns } from './insightColumns';
import { InsightDetail } from './InsightDetail';
import { useInsightQuery, type InsightQuery } from './insightDisplay';
import { InsightRow } from './InsightRow';
import { MinimumSheet } from './MinimumSheet';

const TITLE = 'Insights';
const PAGE_SIZE = 10;
const MONTH_OPTION_COUNT = 36;
const BASIS_TABS = [
  { value: 'prior_period', label: 'Against prior month' },
  { value: 'budget', label: 'Against budget' },
] as const;

function InsightControls({ month, basis }: InsightQuery) {
  const navigation = useAppNavigation();
  const { today } = useEntityScope();
  const canViewBudgets = useHasPermission('budgets.view');
  const options = Array.from({ length: MONTH_OPTION_COUNT }, (_, index) => {
    const date = subMonths(toDate(today), index);
    return { value: format(date, 'yyyy-MM'), label: `${formatMonth(date)}${index === 0 ? ', to date' : ''}` };
  });
  return (
    <>
      <ContextStrip>
        <ContextSelect
          icon="calendar-blank-outline"
          title="Month"
          label={options.find(option => option.value === month)?.label ?? formatMonth(month)}
          options={options}
          value={month}
          onChange={value => navigation.setParams({ month: value })}
        />
      </ContextStrip>
      {canViewBudgets && (
        <SegmentedTabs tabs={BASIS_TABS} value={basis} onChange={value => navigation.setParams({ basis: value })} />
      )}
    </>
  );
}

function describeComparison({ period, minimumAmount, currency }: InsightPage): string {
  const base = period.priorRange ? formatDateRange(period.priorRange) : 'the budget for those days';
  const minimum = minimumAmount ? `both 10% and ${formatMoney(minimumAmount, currency)}` : '10%';
  return `more than ${minimum}, comparing ${formatDateRange(period.range)} with ${base}.`;
}

function useEmptyState(page: InsightPage | undefined): EmptyStateProps {
  const navigation = useAppNavigation();
  const canEditBudgets = useHasPermission('budgets.edit');
  if (page?.hasBase === false) {
    return {
      icon: 'target',
      title: `No budget for ${formatMonth(page.period.month)}`,
      message: 'With a budget, the accounts that stray from it appear here.',
      action: canEditBudgets && { label: 'Create first budget', onPress: () => navigation.push('Budgets') },
    };
  }
  const message = page && `No income or expense account differs by ${describeComparison(page)}`;
  return { icon: 'lightbulb-on-outline', title: 'Nothing stands out', message };
}

function EffectTotalBar({ page: { favorable, unfavorable, currency } }: { page: InsightPage }) {
  const formatEffect = (effect: string) => formatMoney(effect, currency, { showsPlus: true });
  return (
    <TotalBar
      label="Effect on net income"
      value={formatEffect(sumAmounts([favorable.effect, unfavorable.effect]))}
      breakdown={[
        { label: `${favorable.count} favorable`, value: formatEffect(favorable.effect) },
        { label: `${unfavorable.count} unfavorable`, value: formatEffect(unfavorable.effect) },
      ]}
    />
  );
}

export default function InsightsScreen({ route, navigation }: RouteProps<'Insights'>) {
  const { orgId, currency } = useEntityScope();
  const isWide = useIsWide();
  const params = useInsightQuery(route.params);
  const query = useListQuery({
    queryKey: getListInsightsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listInsights(orgId, { ...params, cursor, limit: PAGE_SIZE }, undefined, signal),
  });
  const page = query.data?.pages[0];
  const empty = useEmptyState(page);
  const minimumSheet = useDisclosure();
  const canSetMinimum = useHasPermission('insights.explain');
  const { exportAction, exportSheet } = useReportExport({ url: `/orgs/${orgId}/reports/insights`, params });
  const controls = <InsightControls {...params} />;

  if (isMissingRateError(query.error)) {
    return (
      <Screen title={TITLE} header={controls}>
        <MissingRateState error={query.error} />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={TITLE}
      actions={[
        canSetMinimum && { label: 'Minimum amount', icon: 'tune', onPress: minimumSheet.open, needsConnection: true },
        exportAction,
      ]}
      header={
        <>
          {controls}
          <ReportWarnings notes={page?.notes ?? []} />
        </>
      }
      query={query}
      getKey={insight => insight.line}
      columns={page && getInsightColumns(page)}
      renderItem={(insight, state) => <InsightRow insight={insight} currency={page?.currency ?? currency} {...state} />}
      listHeader={
        page && (
          <Text
            variant="secondary"
            style={mergeClasses('px-4 py-2.5', isWide && !route.params?.open && 'px-6 pb-0 pt-4')}
          >
            Accounts that differ by {describeComparison(page)}
          </Text>
        )
      }
      onPressItem={({ line }) => navigation.push('Insight', { line, month: params.month, basis: params.basis })}
      recordPane={{
        openKey: route.params?.open,
        onChange: open => navigation.setParams({ open }),
        render: line => <InsightDetail line={line} params={params} />,
      }}
      empty={empty}
      footer={page && <EffectTotalBar page={page} />}
    >
      {exportSheet}
      {minimumSheet.isOpen && <MinimumSheet onClose={minimumSheet.close} />}
    </ListScreen>
  );
}
