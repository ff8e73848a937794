import Big from 'big.js';
import type { ColorName } from '../../constants/theme';
import { formatAmount, formatMoney, isDecimal, NO_VALUE, type NumberFormat } from '../../utils/money';
import { tw } from '../tw';
import { Text, type TextProps } from './Text';

export interface AmountProps extends NumberFormat, Omit<TextProps, 'children' | 'numberOfLines'> {
  /** A decimal string. Anything else shows a dash. */
  value: string | null | undefined;
  currency?: string;
  showsSymbol?: boolean;
  /** Appends Dr or Cr. `balance` reads the side from the sign: positive is a debit. */
  side?: 'debit' | 'credit' | 'balance';
  /** Shows a positive value in green, for a gain or a change. A negative value is red unless `color` is set. */
  colorsPositive?: boolean;
}

function getSideLabel(amount: Big, side: AmountProps['side']): string | undefined {
  if (side === 'balance') {
    return amount.eq(0) ? undefined : getSideLabel(amount, amount.gt(0) ? 'debit' : 'credit');
  }
  return side && { debit: 'Dr', credit: 'Cr' }[side];
}

function getSignColor(amount: Big, colorsPositive: boolean | undefined): ColorName | undefined {
  if (amount.lt(0)) {
    return 'danger';
  }
  return colorsPositive && amount.gt(0) ? 'success' : undefined;
}

export function Amount(props: AmountProps) {
  const { value, currency, showsSymbol, side, colorsPositive, decimals, showsPlus, style, ...textProps } = props;
  if (value == null || !isDecimal(value)) {
    return (
      <Text color="textSecondary" {...textProps} style={style}>
        {NO_VALUE}
      </Text>
    );
  }
  const amount = side === 'balance' ? Big(value).abs() : Big(value);
  const sideLabel = getSideLabel(Big(value), side);
  const options = { decimals, showsPlus };
  return (
    <Text {...textProps} color={props.color ?? getSignColor(amount, colorsPositive)} style={[tw`shrink-0`, style]}>
      {showsSymbol && currency ? formatMoney(amount, currency, options) : formatAmount(amount, currency, options)}
      {sideLabel && (
        <Text variant="secondary" weight="regular" color={props.color}>
          {`\u00a0${sideLabel}`}
        </Text>
      )}
    </Text>
  );
}
