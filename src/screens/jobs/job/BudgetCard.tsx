import Big from 'big.js';
import { View } from 'react-native';
import { JobCategory, type JobBudgetLine, type JobPerformance } from '../../../api/generated/api.schemas';
import { ChartCard, Divider, Legend, ProgressBar, Text, Touchable, tw } from '../../../components';
import type { ColorName } from '../../../constants/theme';
import { formatAmount, formatMoney, formatPercent, isNegative, isZero } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';
import { calculateBudgetShare, JOB_CATEGORY_LABELS } from '../jobDisplay';

interface BudgetRowProps {
  label: string;
  line: JobBudgetLine;
  currency: string;
  isRevenue?: boolean;
  onPress: () => void;
}

function describeRemaining({ line, currency, isRevenue }: BudgetRowProps): { text: string; color?: ColorName } {
  if (!line.remaining) {
    return { text: '' };
  }
  const amount = formatAmount(Big(line.remaining).abs(), currency);
  if (!isNegative(line.remaining)) {
    return { text: `${amount} ${isRevenue ? 'to earn' : 'left'}` };
  }
  return isRevenue ? { text: `${amount} above`, color: 'success' } : { text: `${amount} over`, color: 'danger' };
}

function BudgetRow(props: BudgetRowProps) {
  const { label, line, currency, isRevenue, onPress } = props;
  const { budget, actual, committed } = line;
  const remaining = describeRemaining(props);
  const isExceeded = Big(actual).gt(budget ?? actual);
  const costColor = isExceeded ? 'danger' : 'primary';
  const getPercent = (amount: string) => Number(calculateBudgetShare(amount, budget) ?? (isExceeded ? 100 : 0));
  return (
    <Touchable onPress={() => onPress()} style={tw`-mx-2 gap-1.5 rounded-input px-2 py-1.5`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <Text variant="subtitle">{label}</Text>
        <Text variant="subtitle">{formatAmount(actual, currency)}</Text>
      </View>
      {budget && (
        <ProgressBar
          label={`${label} against budget`}
          height={8}
          segments={[
            { percent: getPercent(actual), color: isRevenue ? 'success' : costColor },
            { percent: getPercent(committed), color: 'accent' },
          ]}
        />
      )}
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <Text variant="secondary" style={tw`shrink`}>
          {joinFacts([
            budget ? `Budget ${formatAmount(budget, currency)}` : 'No budget',
            !isZero(committed) && `Committed ${formatAmount(committed, currency)}`,
          ])}
        </Text>
        <Text variant="secondary" color={remaining.color}>
          {remaining.text}
        </Text>
      </View>
    </Touchable>
  );
}

interface BudgetCardProps {
  performance: JobPerformance;
  currency: string;
  onPressCategory: (category?: JobCategory) => void;
}

export function BudgetCard({ performance, currency, onPressCategory }: BudgetCardProps) {
  const { planned, cost } = performance;
  const description = planned
    ? `The budget plans a margin of ${formatMoney(planned.margin, currency)} (${formatPercent(planned.marginPercent)}).`
    : `Posted to date, in ${currency}.`;
  return (
    <ChartCard title="Budget against actual" icon="target" description={description}>
      {Object.values(JobCategory).map(category => (
        <BudgetRow
          key={category}
          label={JOB_CATEGORY_LABELS[category]}
          line={performance[category]}
          currency={currency}
          isRevenue={category === 'revenue'}
          onPress={() => onPressCategory(category)}
        />
      ))}
      <Divider />
      <BudgetRow label="Total cost" line={cost} currency={currency} onPress={() => onPressCategory()} />
      {cost.budget && !isZero(cost.committed) && (
        <Legend
          entries={[
            { label: 'Posted', color: 'primary' },
            { label: 'Committed: approved, not posted yet', color: 'accent' },
          ]}
        />
      )}
    </ChartCard>
  );
}
