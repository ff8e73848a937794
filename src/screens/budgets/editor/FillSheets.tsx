import { z } from 'zod';
import type { Budget, BudgetRow } from '../../../api/generated/api.schemas';
import { previewBudgetCopy, previewBudgetSpread } from '../../../api/generated/budgets';
import { createAmountSchema, FormAmountField, FormSheet, showToast, Text, useZodForm } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { getCurrencyDecimals } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { formatAccount } from '../budgetFigures';
import type { CellUpdate } from './budgetDraft';

interface FillSheetProps {
  budget: Budget;
  onFill: (updates: CellUpdate[]) => void;
  onClose: () => void;
}

export function SpreadAmountSheet({ budget, row, onFill, onClose }: FillSheetProps & { row: BudgetRow }) {
  const { orgId } = useOrganization();
  const { entityId, currency } = budget;
  const schema = z.object({ amount: createAmountSchema({ sign: 'any', maxDecimals: getCurrencyDecimals(currency) }) });
  const form = useZodForm(schema, { amount: '' });
  async function spreadAmount({ amount }: z.output<typeof schema>) {
    const { amounts } = await previewBudgetSpread(orgId, { entityId, amount });
    onFill(amounts.map((value, monthIndex) => ({ row, monthIndex, value })));
  }
  return (
    <FormSheet
      title="Spread an annual amount"
      subtitle={formatAccount(row)}
      form={form}
      submitActions={[{ label: 'Fill 12 months', onSubmit: spreadAmount }]}
      onClose={onClose}
    >
      <FormAmountField
        control={form.control}
        name="amount"
        label="Annual amount"
        hint="Every month gets an equal share, and together they add up exactly."
        currency={currency}
        allowsNegative
        autoFocus
      />
    </FormSheet>
  );
}

const copySchema = z.object({ changePercent: createAmountSchema({ isOptional: true, sign: 'any', maxDecimals: 2 }) });

export function CopyActualsSheet({ budget, onFill, onClose }: FillSheetProps) {
  const { orgId } = useOrganization();
  const { entityId, year, months, rows } = budget;
  const form = useZodForm(copySchema, { changePercent: '' });
  async function copyActuals({ changePercent }: z.output<typeof copySchema>) {
    const { cells } = await previewBudgetCopy(orgId, { entityId, year, changePercent: changePercent || undefined });
    const rowsById = new Map(rows.map(row => [row.account.id, row]));
    const updates = cells.flatMap(({ accountId, month, amount }) => {
      const row = rowsById.get(accountId);
      return row ? [{ row, monthIndex: months.indexOf(month), value: amount }] : [];
    });
    if (updates.length === 0) {
      return showToast('Last year has no actuals to copy.', 'warning');
    }
    onFill(updates);
    showToast(`${formatCount(updates.length, 'amount')} filled in. Review them, then save.`, 'info');
  }
  return (
    <FormSheet
      title="Copy last year's actuals"
      form={form}
      submitActions={[{ label: 'Fill in', onSubmit: copyActuals }]}
      onClose={onClose}
    >
      <Text color="textSecondary">
        Every account takes its actuals from the same month last year. A month that had none, or has not ended yet,
        stays as it is.
      </Text>
      <FormAmountField
        control={form.control}
        name="changePercent"
        label="Change in percent"
        hint="5 adds 5%, and −10 takes off 10%."
        maxDecimals={2}
        trailing="%"
        allowsNegative
        isOptional
      />
    </FormSheet>
  );
}
