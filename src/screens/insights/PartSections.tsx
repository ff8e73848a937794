import type { InsightDetail, InsightPart, InsightPartKind, InsightPattern } from '../../api/generated/api.schemas';
import { Amount, Badge, Card, ListRow, ProgressBar, Section, Text, TotalBar, type BadgeProps } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/dates';
import { formatMoney, isNegative } from '../../utils/money';
import { getEffectColor } from './insightDisplay';

const KIND_LABELS: Partial<Record<InsightPartKind, string>> = {
  customer: 'Customer',
  vendor: 'Vendor',
  job: 'Job',
  product: 'Product',
  description: 'Entries with this memo',
  currency: 'The prior period at this period’s rates',
};

const PATTERN_BADGES: Record<InsightPattern, BadgeProps | undefined> = {
  new: { label: 'New' },
  one_off: { label: 'One-off', tone: 'warning' },
  stopped: { label: 'Stopped', tone: 'neutral' },
  resumed: undefined,
};

const RECORD_ROUTES: Partial<Record<InsightPartKind, 'Party' | 'Job' | 'JournalEntry'>> = {
  customer: 'Party',
  vendor: 'Party',
  job: 'Job',
  transaction: 'JournalEntry',
};

function useGetOpenAction() {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  return ({ kind, recordId }: InsightPart) => {
    const route = RECORD_ROUTES[kind];
    return route && recordId && canOpenRoute(route) ? () => navigation.push(route, { id: recordId }) : undefined;
  };
}

function ChangeTotalBar({ detail: { insight, currency } }: { detail: InsightDetail }) {
  return <TotalBar label="Change" value={formatMoney(insight.change, currency, { showsPlus: true })} />;
}

function PartAmount({ part, currency }: { part: InsightPart; currency: string }) {
  return <Amount value={part.change} currency={currency} showsPlus color="text" />;
}

export function ContributorsSection({ detail }: { detail: InsightDetail }) {
  const { contributors, currency, isIncome, period } = detail;
  const getOpenAction = useGetOpenAction();
  if (!contributors.some(part => part.kind in KIND_LABELS)) {
    return null;
  }
  const getSize = (part: InsightPart) => Math.abs(Number(part.change));
  const maxSize = Math.max(...contributors.map(getSize));
  // Against the budget, a contributor is an amount and not a change, so it is neither good nor bad.
  const getBarColor = (part: InsightPart) =>
    period.priorRange ? getEffectColor({ isFavorable: isNegative(part.change) !== isIncome }) : 'primaryMuted';
  return (
    <Section title="What is behind it" icon="call-split">
      <Card isPadded={false}>
        {contributors.map((part, index) => {
          const badge = part.pattern && PATTERN_BADGES[part.pattern];
          return (
            <ListRow
              key={index}
              title={part.label}
              amount={<PartAmount part={part} currency={currency} />}
              facts={[KIND_LABELS[part.kind], ...part.facts]}
              badge={badge && <Badge {...badge} />}
              onPress={getOpenAction(part)}
            >
              <ProgressBar label={part.label} percent={(100 * getSize(part)) / maxSize} color={getBarColor(part)} />
            </ListRow>
          );
        })}
        <ChangeTotalBar detail={detail} />
      </Card>
    </Section>
  );
}

export function TransactionsSection({ detail }: { detail: InsightDetail }) {
  const { transactions, currency, period } = detail;
  const { entities } = useOrganization();
  const { isConsolidated } = useEntityScope();
  const getOpenAction = useGetOpenAction();
  if (!transactions.some(part => part.kind === 'transaction')) {
    return null;
  }
  const getEntityName = (part: InsightPart) =>
    isConsolidated && entities.find(entity => entity.id === part.entityId)?.name;
  return (
    <Section title="Top transactions" icon="format-list-bulleted">
      <Card isPadded={false}>
        {transactions.map((part, index) => (
          <ListRow
            key={index}
            title={part.label}
            amount={<PartAmount part={part} currency={currency} />}
            facts={[part.date && formatDate(part.date), part.facts[0], getEntityName(part)]}
            onPress={getOpenAction(part)}
          />
        ))}
        <ChangeTotalBar detail={detail} />
      </Card>
      {period.priorRange && (
        <Text variant="secondary">
          A transaction of the prior period counts against the change. One that both periods share is left out.
        </Text>
      )}
    </Section>
  );
}
