import { View } from 'react-native';
import type { Insight } from '../../api/generated/api.schemas';
import { FigureRow, Icon, mergeClasses, Text, Touchable, TrendBars, tw } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { localizeText } from '../../utils/localizeText';
import { formatWholeChange, getEffectBadge, getEffectColor } from './insightDisplay';

/** The computed sentence, and the latest of the members' explanations. */
export function InsightCommentary({ insight }: { insight: Insight }) {
  const explanation = insight.explanations.at(-1);
  return (
    <View style={tw`gap-1`}>
      <Text variant="secondary">{localizeText(insight.sentence)}</Text>
      {explanation && (
        <View style={tw`flex-row gap-1.5`}>
          <View style={tw`pt-0.5`}>
            <Icon name="comment-outline" size={15} />
          </View>
          <Text variant="secondary" color="primary" numberOfLines={2} style={tw`flex-1`}>
            {explanation.createdBy.name}: {explanation.note}
          </Text>
        </View>
      )}
    </View>
  );
}

export function InsightTrend({ insight }: { insight: Insight }) {
  const { today } = useEntityScope();
  const values = insight.trend.map(point => point.amount);
  const isLastPartial = insight.trend.at(-1)?.month === today.slice(0, 7);
  return <TrendBars values={values} color={getEffectColor(insight)} isLastPartial={isLastPartial} />;
}

interface InsightRowProps {
  insight: Insight;
  currency: string;
  onPress: (() => void) | undefined;
  isOpen?: boolean;
}

export function InsightRow({ insight, currency, onPress, isOpen }: InsightRowProps) {
  const color = getEffectColor(insight);
  return (
    <Touchable
      onPress={onPress}
      style={mergeClasses('grow gap-0.5 border-b border-border bg-surface px-4 py-3', isOpen && 'bg-primaryTint')}
    >
      <FigureRow
        figure={
          <Text variant="subtitle" color={color}>
            {formatWholeChange(insight.change, currency)}
          </Text>
        }
      >
        <Text variant="subtitle">{insight.headline}</Text>
      </FigureRow>
      <View style={tw`flex-row gap-3`}>
        <View style={tw`flex-1 gap-0.5`}>
          <InsightCommentary insight={insight} />
        </View>
        <View style={tw`items-end`}>
          <Text variant="caption" style={tw`pb-1`}>
            {getEffectBadge(insight).label}
          </Text>
          <InsightTrend insight={insight} />
        </View>
      </View>
    </Touchable>
  );
}
