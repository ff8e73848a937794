import { useState } from 'react';
import { View } from 'react-native';
import type { Budget, BudgetRow } from '../../../api/generated/api.schemas';
import {
  AmountField,
  Button,
  Card,
  ContextSelect,
  FittedText,
  IconButton,
  ScrollBody,
  Text,
  tw,
} from '../../../components';
import { formatMonth } from '../../../utils/dates';
import { formatAmount, formatMoney, isZero, sumAmounts } from '../../../utils/money';
import { formatAccount } from '../budgetFigures';
import { findValueError, listValues } from './budgetDraft';
import type { BudgetDraftState } from './useBudgetDraft';

interface AccountEditorProps {
  budget: Budget;
  state: BudgetDraftState;
  initialAccountId: string | undefined;
  onSpread: (row: BudgetRow) => void;
}

/** The phone's editor: the twelve months of one account. Edits to other accounts stay in the draft. */
export function AccountEditor({ budget, state, initialAccountId, onSpread }: AccountEditorProps) {
  const { rows, months, currency } = budget;
  const [accountId, setAccountId] = useState(initialAccountId);
  const rowIndex = Math.max(
    0,
    rows.findIndex(({ account }) => account.id === accountId),
  );
  const row = rows[rowIndex];
  const values = listValues(row, state.draft[row.account.id]);
  const getStepProps = (offset: number) => ({
    isDisabled: rows[rowIndex + offset] === undefined,
    onPress: () => setAccountId(rows[rowIndex + offset].account.id),
  });
  return (
    <>
      <View style={tw`flex-row items-center overflow-hidden bg-primarySurface pl-4 pr-1`}>
        <View style={tw`-mb-1 flex-1`}>
          <ContextSelect
            icon="file-tree-outline"
            title="Account"
            options={rows.map(option => ({ value: option.account.id, label: formatAccount(option) }))}
            value={row.account.id}
            onChange={setAccountId}
          />
        </View>
        <IconButton icon="chevron-left" label="Previous account" {...getStepProps(-1)} />
        <IconButton icon="chevron-right" label="Next account" {...getStepProps(1)} />
      </View>
      <ScrollBody key={row.account.id}>
        <Card style={tw`flex-row items-center gap-3`}>
          <View style={tw`flex-1`}>
            <Text variant="overline">Whole year</Text>
            <FittedText variant="headline">{formatMoney(sumAmounts(values), currency)}</FittedText>
          </View>
          <Button label="Spread" icon="call-split" variant="secondary" onPress={() => onSpread(row)} />
        </Card>
        <Card style={tw`gap-3`}>
          {months.map((month, monthIndex) => (
            <View key={month} style={tw`flex-row items-center gap-3`}>
              <View style={tw`flex-1`}>
                <Text weight="medium">{formatMonth(month)}</Text>
                {!isZero(row.cells[monthIndex].actual) && (
                  <Text variant="secondary">{`Actual ${formatAmount(row.cells[monthIndex].actual, currency)}`}</Text>
                )}
              </View>
              <AmountField
                label={formatMonth(month)}
                isLabelHidden
                allowsNegative
                placeholder="No budget"
                currency={currency}
                value={values[monthIndex]}
                error={findValueError(values[monthIndex], currency)}
                onChange={value => state.updateCell({ row, monthIndex, value })}
                style={tw`w-1/2`}
              />
            </View>
          ))}
        </Card>
      </ScrollBody>
    </>
  );
}
