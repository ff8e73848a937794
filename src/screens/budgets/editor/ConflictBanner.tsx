import type { Budget } from '../../../api/generated/api.schemas';
import { ActionRow, Banner, Card, ListRow, Sheet } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { formatMonth } from '../../../utils/dates';
import { formatAmount, isDecimal } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { formatAccount } from '../budgetFigures';
import { getSavedValue } from './budgetDraft';
import type { BudgetDraftState } from './useBudgetDraft';

/** Lets the user choose between their edits and what someone else saved in the same cells. */
export function ConflictBanner({ budget, state }: { budget: Budget; state: BudgetDraftState }) {
  const sheet = useDisclosure();
  const formatValue = (value: string) =>
    isDecimal(value) ? formatAmount(value, budget.currency) : value || 'no budget';
  const actions = [
    { label: 'Use theirs', variant: 'secondary', onPress: () => state.resolveConflicts(false) },
    { label: 'Keep mine', onPress: () => state.resolveConflicts(true) },
  ] as const;
  return (
    <>
      <Banner
        tone="warning"
        message={`Someone else saved ${formatCount(state.conflicts.length, 'amount')} that you also changed.`}
        action={{ label: 'Compare', onPress: sheet.open }}
      />
      <Sheet title="Choose which amounts stay" footer={<ActionRow actions={actions} />} {...sheet.props}>
        <Card isPadded={false}>
          {state.conflicts.map(({ row, monthIndex, value }) => (
            <ListRow
              key={`${row.account.id}:${monthIndex}`}
              title={`${formatAccount(row)}, ${formatMonth(budget.months[monthIndex])}`}
              facts={[`Theirs: ${formatValue(getSavedValue(row, monthIndex))}`, `Yours: ${formatValue(value)}`]}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
