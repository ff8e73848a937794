import Big from 'big.js';
import { useState } from 'react';
import { View } from 'react-native';
import type { Budget, BudgetRow } from '../../../api/generated/api.schemas';
import { Card, showToast, Text, tw } from '../../../components';
import type { Focusable } from '../../../components/fields/GridCellContext';
import { FrozenColumnList } from '../../../components/report/FrozenColumnList';
import { formatShortMonth } from '../../../utils/dates';
import { formatAmount, sumAmounts } from '../../../utils/money';
import { BUDGET_SECTIONS, filterRows } from '../budgetFigures';
import { listValues, type BudgetDraft } from './budgetDraft';
import { LABEL_WIDTH, type GridNavigation } from './GridCell';
import { AccountRow, TextRow, YEAR_EXTRA_WIDTH } from './GridRows';
import { planPaste, type CellPosition } from './planPaste';
import type { BudgetDraftState } from './useBudgetDraft';
import { usePasteListener } from './usePasteListener';

const MIN_CELL_WIDTH = 88;
const CHARACTER_WIDTH = 7;
const CELL_PADDING = 20;

type GridItem = { key: string; row: BudgetRow; rowIndex: number } | { key: string; totals: string[]; isNet?: boolean };

function createNavigation() {
  const inputs = new Map<string, Focusable | null>();
  const getKey = ({ rowIndex, monthIndex }: CellPosition) => `${rowIndex}:${monthIndex}`;
  let focusedPosition: CellPosition | undefined;
  const navigation: GridNavigation = {
    registerInput: (position, input) => inputs.set(getKey(position), input),
    focusCell: position => inputs.get(getKey(position))?.focus(),
    setFocusedPosition: position => {
      focusedPosition = position;
      if (position) {
        inputs.get(getKey(position))?.select?.();
      }
    },
  };
  return { navigation, getFocusedPosition: () => focusedPosition };
}

/** Each section's accounts and monthly totals, then the net income. A total's key is its label. */
function listItems(budget: Budget, draft: BudgetDraft): GridItem[] {
  const rowIndexes = new Map(budget.rows.map((row, rowIndex) => [row, rowIndex]));
  const [income, expenses] = BUDGET_SECTIONS.map(({ accountType, title }) => {
    const rows = filterRows(budget.rows, accountType);
    const rowValues = rows.map(row => listValues(row, draft[row.account.id]));
    const totals = budget.months.map((_, index) => sumAmounts(rowValues.map(values => values[index])));
    const accountItems = rows.map(row => ({ key: row.account.id, row, rowIndex: rowIndexes.get(row) ?? 0 }));
    return { totals, items: [...accountItems, { key: `Total ${title.toLowerCase()}`, totals }] };
  });
  const totals = income.totals.map((amount, index) => Big(amount).minus(expenses.totals[index]).toFixed());
  return [...income.items, ...expenses.items, { key: 'Net income', totals, isNet: true }];
}

interface BudgetGridProps {
  budget: Budget;
  state: BudgetDraftState;
  onSpread: (row: BudgetRow) => void;
}

export function BudgetGrid({ budget, state, onSpread }: BudgetGridProps) {
  const { months, currency } = budget;
  const [{ navigation, getFocusedPosition }] = useState(createNavigation);
  const items = listItems(budget, state.draft);
  const totals = items.flatMap(item => ('totals' in item ? item.totals : []));
  const maxLength = Math.max(...totals.map(total => formatAmount(total, currency).length));
  const cellWidth = Math.max(MIN_CELL_WIDTH, maxLength * CHARACTER_WIDTH + CELL_PADDING);

  usePasteListener(text => {
    const position = getFocusedPosition();
    if (!position) {
      return false;
    }
    const plan = planPaste(budget, position, text);
    if ('error' in plan) {
      showToast(plan.error, 'warning');
    } else {
      state.updateCells(plan.updates);
    }
    return true;
  });

  const renderItem = (item: GridItem) =>
    'row' in item ? (
      <AccountRow
        {...{ months, currency, cellWidth, navigation, onSpread }}
        row={item.row}
        rowIndex={item.rowIndex}
        edits={state.draft[item.key]}
        onChange={state.updateCell}
      />
    ) : (
      <TextRow
        label={item.key}
        texts={[sumAmounts(item.totals), ...item.totals].map(total => formatAmount(total, currency))}
        cellWidth={cellWidth}
        background={item.isNet ? 'bg-primarySurface' : 'bg-primaryTint'}
      />
    );
  const headings = ['Year', ...months.map(month => `${formatShortMonth(month)} ${month.slice(0, 4)}`)];

  return (
    <View style={tw`flex-1 gap-3 px-6 py-4`}>
      <Text variant="secondary">
        {`Amounts are in ${currency}. Move with the arrow keys, and paste cells from a spreadsheet. An empty month has no budget.`}
      </Text>
      <Card isPadded={false} style={tw`shrink overflow-hidden`}>
        <FrozenColumnList
          label="Budget"
          items={items}
          getKey={item => item.key}
          renderItem={renderItem}
          header={
            <TextRow label="Account" texts={headings} cellWidth={cellWidth} background="bg-primaryTint" isHeader />
          }
          contentWidth={LABEL_WIDTH + YEAR_EXTRA_WIDTH + headings.length * cellWidth}
        />
      </Card>
    </View>
  );
}
