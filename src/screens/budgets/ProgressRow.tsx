import type { ReactNode } from 'react';
import { Amount, ListRow, ProgressBar, Text } from '../../components';
import { calculatePercent, formatAmount, isNegative, isZero } from '../../utils/money';
import type { BudgetFigures } from './budgetFigures';

interface ProgressRowProps {
  title: string;
  figures: BudgetFigures;
  currency: string;
  isIncome: boolean;
  onPress?: () => void;
}

function renderRemaining({ figures: { remaining }, currency, isIncome }: ProgressRowProps): ReactNode {
  if (!isNegative(remaining)) {
    return `${formatAmount(remaining, currency)} ${isIncome ? 'to go' : 'left'}`;
  }
  const excess = formatAmount(remaining.slice(1), currency);
  return <Text color={isIncome ? 'success' : 'dangerText'}>{`${excess} ${isIncome ? 'ahead' : 'over'}`}</Text>;
}

/** A budget with a bar for how much of it is used. */
export function ProgressRow(props: ProgressRowProps) {
  const { title, figures, currency, isIncome, onPress } = props;
  const { budget, actual, committed, remaining } = figures;
  const getPercent = (amount: string) => Number(calculatePercent(amount, budget ?? '0') ?? 0);
  const segments = [
    { percent: getPercent(actual), color: isIncome ? 'success' : isNegative(remaining) ? 'danger' : 'primary' },
    { percent: getPercent(committed), color: 'accent' },
  ] as const;
  return (
    <ListRow
      title={title}
      amount={
        budget === undefined ? <Text variant="secondary">No budget</Text> : <Amount {...{ currency }} value={budget} />
      }
      facts={[
        `Actual ${formatAmount(actual, currency)}`,
        !isZero(committed) && `Committed ${formatAmount(committed, currency)}`,
      ]}
      secondaryAmount={budget !== undefined && renderRemaining(props)}
      onPress={onPress}
    >
      {budget !== undefined && <ProgressBar label={`${title}, budget used`} segments={segments} height={6} />}
    </ListRow>
  );
}
