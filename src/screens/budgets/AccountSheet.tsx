import type { Budget, BudgetRow } from '../../api/generated/api.schemas';
import { ActionRow, Card, Sheet, type Action } from '../../components';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatMonth } from '../../utils/dates';
import { getMonthRange } from '../../utils/periods';
import { formatAccount, sumCells } from './budgetFigures';
import { ProgressRow } from './ProgressRow';

interface AccountSheetProps {
  budget: Budget;
  row: BudgetRow;
  editAction: Action | false;
  onClose: () => void;
}

/** One account, month by month. A month opens its ledger. */
export function AccountSheet({ budget, row, editAction, onClose }: AccountSheetProps) {
  const navigation = useAppNavigation();
  const canOpenLedger = useCanOpenRoute()('AccountLedger');
  const { currency, entityId } = budget;
  function openLedger(month: string) {
    onClose();
    navigation.push('AccountLedger', { accountId: row.account.id, entityId, ...getMonthRange(month) });
  }
  return (
    <Sheet
      isOpen
      title={formatAccount(row)}
      subtitle={`Budget by month, in ${currency}`}
      onClose={onClose}
      footer={editAction && <ActionRow actions={[editAction]} />}
    >
      <Card isPadded={false}>
        {budget.months.map((month, index) => (
          <ProgressRow
            key={month}
            title={formatMonth(month)}
            figures={sumCells([row.cells[index]])}
            currency={currency}
            isIncome={row.accountType === 'income'}
            onPress={canOpenLedger ? () => openLedger(month) : undefined}
          />
        ))}
      </Card>
    </Sheet>
  );
}
