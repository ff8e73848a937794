import { View } from 'react-native';
import type { Insight, InsightPage } from '../../api/generated/api.schemas';
import { Amount, Badge, Text, tw, type Column } from '../../components';
import { formatDateRange } from '../../utils/dates';
import { getEffectBadge, getEffectColor } from './insightDisplay';
import { InsightCommentary, InsightTrend } from './InsightRow';

export function getInsightColumns({ currency, period }: InsightPage): Column<Insight>[] {
  const amountColumn = { align: 'right', width: 116 } as const;
  return [
    {
      key: 'insight',
      title: 'What changed',
      slot: 'title',
      isBlock: true,
      render: insight => (
        <View style={tw`gap-0.5 py-1`}>
          <Text weight="medium" color="primary">
            {insight.headline}
          </Text>
          <InsightCommentary insight={insight} />
        </View>
      ),
    },
    {
      key: 'trend',
      title: '6 months',
      width: 68,
      isBlock: true,
      render: insight => <InsightTrend insight={insight} />,
    },
    {
      ...amountColumn,
      key: 'baseAmount',
      title: period.priorRange ? formatDateRange(period.priorRange) : 'Budget',
      render: insight => <Amount value={insight.baseAmount} currency={currency} color="text" />,
    },
    {
      ...amountColumn,
      key: 'amount',
      title: formatDateRange(period.range),
      render: insight => <Amount value={insight.amount} currency={currency} color="text" />,
    },
    {
      ...amountColumn,
      key: 'change',
      title: 'Change',
      render: insight => (
        <Amount value={insight.change} currency={currency} showsPlus weight="medium" color={getEffectColor(insight)} />
      ),
    },
    {
      key: 'effect',
      title: 'Effect',
      slot: 'badge',
      width: 96,
      render: insight => <Badge {...getEffectBadge(insight)} />,
    },
  ];
}
