import type { InsightDetail as InsightDetailData } from '../../api/generated/api.schemas';
import { useGetInsight } from '../../api/generated/insights';
import {
  Badge,
  BadgeRow,
  BarChart,
  Card,
  ChartCard,
  DetailScreen,
  Divider,
  FactList,
  FittedText,
  Text,
  tw,
  type ChartSeries,
} from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDateRange, formatShortMonth, type DateRange } from '../../utils/dates';
import { localizeText } from '../../utils/localizeText';
import { formatMoney, formatPercent, isZero } from '../../utils/money';
import { getMonthRange } from '../../utils/periods';
import { ExplanationsSection } from './ExplanationsSection';
import { getEffectBadge, getEffectColor, type InsightQuery } from './insightDisplay';
import { ContributorsSection, TransactionsSection } from './PartSections';

/** Opens the lines behind the account for some dates: its ledger, or under Consolidated each entity's share. */
function useOpenFigure({ insight, accounts: [account] }: InsightDetailData) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { isConsolidated } = useEntityScope();
  if (isConsolidated) {
    return (range: DateRange) => navigation.push('EntityBreakdown', { line: insight.line, ...range });
  }
  return canOpenRoute('AccountLedger')
    ? (range: DateRange) => navigation.push('AccountLedger', { ...account, ...range })
    : undefined;
}

function SummaryCard({ detail }: { detail: InsightDetailData }) {
  const { insight, currency, period } = detail;
  const openFigure = useOpenFigure(detail);
  const describeFigure = (range: DateRange, amount: string) => ({
    label: formatDateRange(range),
    value: formatMoney(amount, currency),
    onPress: openFigure && (() => openFigure(range)),
  });
  const hasChanged = !isZero(insight.change);
  return (
    <Card style={tw`p-4`}>
      <FittedText variant="display" color={hasChanged ? getEffectColor(insight) : 'text'}>
        {formatMoney(insight.change, currency, { showsPlus: true })}
      </FittedText>
      <BadgeRow>
        {hasChanged && !insight.changePercent && <Badge label="New" />}
        {hasChanged && <Badge {...getEffectBadge(insight)} />}
      </BadgeRow>
      <Text variant="title">{insight.headline}</Text>
      <Text selectable>{localizeText(insight.sentence)}</Text>
      <Divider />
      <FactList
        facts={[
          describeFigure(period.range, insight.amount),
          period.priorRange
            ? describeFigure(period.priorRange, insight.baseAmount)
            : { label: 'Budget for these days', value: formatMoney(insight.baseAmount, currency) },
          {
            label: 'Change',
            value: insight.changePercent && formatPercent(insight.changePercent, { showsPlus: true }),
          },
        ]}
      />
    </Card>
  );
}

function TrendCard({ detail: { insight, currency, period } }: { detail: InsightDetailData }) {
  const { trend } = insight;
  const series: ChartSeries[] = [{ label: 'Actual', color: 'primary', values: trend.map(point => point.amount) }];
  if (period.basis === 'budget') {
    series.push({ label: 'Budget', color: 'primaryMuted', values: trend.map(point => point.budget ?? null) });
  }
  const isPartial = period.range.to < getMonthRange(period.range.to).to;
  return (
    <ChartCard
      title="Twelve months"
      icon="chart-bar"
      description={`In ${currency}${isPartial ? ', with the last month to date' : ''}`}
    >
      <BarChart
        label={`${insight.accountName} by month`}
        categories={trend.map(point => formatShortMonth(point.month))}
        series={series}
        formatValue={value => formatMoney(value, currency)}
      />
    </ChartCard>
  );
}

export function InsightDetail({ line, params }: { line: string; params: InsightQuery }) {
  const { orgId } = useEntityScope();
  const query = useGetInsight(orgId, { ...params, line });
  const insight = query.data?.insight;
  return (
    <DetailScreen title={insight ? `${insight.accountCode} ${insight.accountName}` : 'Insight'} query={query}>
      {detail => (
        <>
          <SummaryCard detail={detail} />
          <ExplanationsSection detail={detail} />
          <ContributorsSection detail={detail} />
          <TrendCard detail={detail} />
          <TransactionsSection detail={detail} />
        </>
      )}
    </DetailScreen>
  );
}
