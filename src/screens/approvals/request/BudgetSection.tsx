import Big from 'big.js';
import { View } from 'react-native';
import type { BudgetEffect, SpendRequestDetail } from '../../../api/generated/api.schemas';
import { Card, Divider, ProgressBar, Section, Text, tw } from '../../../components';
import { colors, type ColorName } from '../../../constants/theme';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { formatMonth } from '../../../utils/dates';
import { calculatePercent, formatMoney, formatPercent, isNegative } from '../../../utils/money';

const BUDGET_PARTS = [
  { key: 'spent', label: 'Spent', color: 'primary' },
  { key: 'committed', label: 'Committed', color: 'primaryMuted' },
  { key: 'pending', label: 'Pending', color: 'primaryBorder' },
  { key: 'requested', label: 'This request', color: 'accent' },
] as const satisfies readonly { key: keyof BudgetEffect; label: string; color: ColorName }[];

function BudgetCard({ effect, currency }: { effect: BudgetEffect; currency: string }) {
  const { account, month, budget, remaining } = effect;
  const title = `${account.name}, ${formatMonth(month)}`;
  const isOver = isNegative(remaining);
  const used = Big(budget).minus(remaining);
  // Over budget, the bar spans what is used, so that this request is never cut off its end.
  const barTotal = isOver ? used : budget;
  const segments = BUDGET_PARTS.map(({ key, color }) => ({
    color,
    percent: Number(calculatePercent(effect[key], barTotal)),
  }));
  const resultColor = isOver ? 'danger' : 'text';
  return (
    <Card>
      <View style={tw`flex-row gap-3`}>
        <Text weight="medium" style={tw`flex-1`}>
          {title}
        </Text>
        <Text weight="medium" color={resultColor}>
          {formatPercent(calculatePercent(used, budget), { decimals: 0 })}
        </Text>
      </View>
      <ProgressBar label={`Budget used: ${title}`} segments={segments} />
      <View style={tw`flex-row flex-wrap gap-y-1.5`}>
        {BUDGET_PARTS.map(({ key, label, color }) => (
          <View key={key} style={tw`min-w-1/4 grow pr-2`}>
            <View style={tw`flex-row items-center gap-1`}>
              <View style={[tw`h-2 w-2 rounded-full`, { backgroundColor: colors[color] }]} />
              <Text variant="caption">{label}</Text>
            </View>
            <Text variant="secondary" color="text">
              {formatMoney(effect[key], currency)}
            </Text>
          </View>
        ))}
      </View>
      <Divider />
      <Text variant="secondary" weight="medium" color={resultColor}>
        {isOver
          ? `${formatMoney(Big(remaining).abs(), currency)} over the budget of ${formatMoney(budget, currency)}`
          : `${formatMoney(remaining, currency)} of ${formatMoney(budget, currency)} remains`}
      </Text>
    </Card>
  );
}

export function BudgetSection({ request }: { request: SpendRequestDetail }) {
  const { currency } = useEntityScope(request.entityId);
  if (request.budgets.length === 0) {
    return null;
  }
  return (
    <Section title="Budget if approved" icon="chart-donut">
      {request.budgets.map(effect => (
        <BudgetCard key={effect.account.id} effect={effect} currency={currency} />
      ))}
    </Section>
  );
}
