import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Amount, ProgressBar, Text, tw } from '../../../components';
import { RowFrame } from '../../../components/lists/RowFrame';
import { isNegative } from '../../../utils/money';

interface BarRowProps {
  label: string;
  amount: string;
  currency: string;
  /** The magnitude that fills the bar. Without it, the row has no bar. */
  fullScale?: number;
  /** Shows the amount as a signed change. */
  isChange?: boolean;
  /** Follows the bar. */
  barCaption?: string;
  onPress: () => void;
  children?: ReactNode;
}

/** A name and an amount over a bar of its size. */
export function BarRow({ label, amount, currency, fullScale, isChange, barCaption, onPress, children }: BarRowProps) {
  const positiveColor = isChange ? 'success' : 'primary';
  return (
    <RowFrame onPress={onPress} contentStyle={tw`gap-1 py-2.5`}>
      <View style={tw`flex-row items-start gap-3`}>
        <Text variant="subtitle" weight="medium" numberOfLines={2} style={tw`flex-1`}>
          {label}
        </Text>
        <Amount
          value={amount}
          currency={currency}
          showsSymbol
          showsPlus={isChange}
          colorsPositive={isChange}
          variant="subtitle"
          weight="medium"
        />
      </View>
      {fullScale !== undefined && (
        <View style={tw`flex-row items-center gap-3`}>
          <View aria-hidden style={tw`flex-1`}>
            <ProgressBar
              label={label}
              percent={(100 * Math.abs(Number(amount))) / fullScale}
              color={isNegative(amount) ? 'danger' : positiveColor}
            />
          </View>
          {barCaption && (
            <Text variant="caption" align="right" style={tw`min-w-24`}>
              {barCaption}
            </Text>
          )}
        </View>
      )}
      {children}
    </RowFrame>
  );
}
