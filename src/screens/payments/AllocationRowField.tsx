import { View } from 'react-native';
import { AmountField, Checkbox, Text, tw } from '../../components';
import { formatShortDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { joinFacts } from '../../utils/text';
import { getKindName, getStatusBadge } from '../documents/documentDisplay';
import type { AllocationRow } from './allocation';

interface AllocationRowFieldProps {
  row: AllocationRow;
  onChange: (amount: string) => void;
}

/** An open document and the amount to settle. Its checkbox enters the whole balance. */
export function AllocationRowField({ row: { document, amount, error }, onChange }: AllocationRowFieldProps) {
  const { number, kind, balance, currency, daysOverdue } = document;
  const dateText =
    kind === 'standard'
      ? `Due ${formatShortDate(document.dueDate)}`
      : `${getKindName(document)}, ${formatShortDate(document.date)}`;
  return (
    <View style={tw`min-h-14 flex-row items-center gap-2 border-t border-border py-2`}>
      <Checkbox
        isLabelHidden
        label={`Select ${number}`}
        value={amount !== ''}
        onChange={isSelected => onChange(isSelected ? balance : '')}
      />
      <View style={tw`flex-1`}>
        <Text variant="subtitle">{joinFacts([number, document.reference])}</Text>
        <Text variant="secondary">{formatMoney(balance, currency)} open</Text>
        <Text variant="secondary" color={daysOverdue ? 'danger' : undefined}>
          {daysOverdue ? getStatusBadge(document).label : dateText}
        </Text>
      </View>
      <AmountField
        isFitted
        isLabelHidden
        label={`Amount for ${number}`}
        value={amount}
        {...{ currency, error, onChange }}
      />
    </View>
  );
}
