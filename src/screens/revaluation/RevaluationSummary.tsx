import Big from 'big.js';
import type { RateQuote, Revaluation, RevaluationRun } from '../../api/generated/api.schemas';
import { Amount, Badge, Banner, Card, ListRow, RecordSummary, Section } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDate, formatShortDate } from '../../utils/dates';
import { formatMoney, formatRate, isNegative } from '../../utils/money';
import { PriorRateBanner } from './PriorRateBanner';

/** "gain of $50.00" */
export function describeGain(gain: string, currency: string): string {
  return `${isNegative(gain) ? 'loss' : 'gain'} of ${formatMoney(Big(gain).abs(), currency)}`;
}

function describeRate({ base, quote, rate, date, isPrior }: RateQuote) {
  return {
    label: `${base} to ${quote}`,
    value: `${formatRate(rate)}${isPrior ? ` (prior rate, ${formatShortDate(date)})` : ''}`,
  };
}

export function RevaluationSummary({ revaluation }: { revaluation: Revaluation }) {
  const { status, gain, adjustment, currency, date, reversalDate, rates, runs } = revaluation;
  const isOutdated = status === 'needed' && runs.length > 0;
  const neededBadge = <Badge label={isOutdated ? 'Out of date' : 'Not posted'} tone="warning" />;
  return (
    <RecordSummary
      figure={formatMoney(Big(gain).abs(), currency)}
      title={`Unrealized ${isNegative(gain) ? 'loss' : 'gain'} at ${formatDate(date)}`}
      badge={status === 'needed' ? neededBadge : <Badge label="Up to date" tone="success" />}
      facts={[...rates.map(describeRate), { label: 'Reverses on', value: formatDate(reversalDate) }]}
    >
      {rates.map(rate => rate.isPrior && <PriorRateBanner key={rate.base} rate={rate} revaluation={revaluation} />)}
      {isOutdated && (
        <Banner
          isInset
          tone="warning"
          message={`Entries or rates changed since the last run. Another posts only the difference, a ${describeGain(
            adjustment,
            currency,
          )}.`}
        />
      )}
    </RecordSummary>
  );
}

export function RunSection({ runs }: { runs: readonly RevaluationRun[] }) {
  const navigation = useAppNavigation();
  return (
    <Section title="Posted" icon="notebook-outline">
      <Card isPadded={false}>
        {runs.map(({ id, entryId, entryName, reversalName, gain, currency, createdAt }) => (
          <ListRow
            key={id}
            title={entryName ?? 'No entry was needed'}
            amount={<Amount value={gain} currency={currency} colorsPositive showsPlus />}
            facts={[`Run on ${formatDate(createdAt)}`, reversalName && `Reversed by ${reversalName}`]}
            showsChevron={Boolean(entryId)}
            onPress={entryId ? () => navigation.push('JournalEntry', { id: entryId }) : undefined}
          />
        ))}
      </Card>
    </Section>
  );
}
