import Big from 'big.js';
import { memo, useContext } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { localizeSeparators, useDisplayFormats } from '../../utils/displayFormats';
import { countDecimals, formatNumber, getCurrencyDecimals, isDecimal } from '../../utils/money';
import { parseAmountInput } from '../../utils/parseAmount';
import { estimateAmountWidth } from '../lists/figureColumns';
import { tw } from '../tw';
import { GridCellContext } from './GridCellContext';
import { ParsedTextField, type ValueFieldProps } from './ParsedTextField';

const MAX_LENGTH = 28;
const MIN_FITTED_WIDTH = 144;
/** The box's padding and border, and the currency code. */
const FRAME_WIDTH = 64;

/**
 * The decimal pad has no minus key. On iOS it has only the device region's separator, which `parseAmount` can reject
 * as ambiguous from three decimals.
 */
function getKeyboardType(maxDecimals: number, allowsNegative = false): KeyboardTypeOptions {
  if (Platform.OS === 'android') {
    return allowsNegative ? 'numeric' : 'decimal-pad';
  }
  return allowsNegative || (Platform.OS === 'ios' && maxDecimals >= 3) ? 'numbers-and-punctuation' : 'decimal-pad';
}

function getFittedStyle(value: string) {
  return [tw`max-w-3/5`, { width: Math.max(MIN_FITTED_WIDTH, estimateAmountWidth(value) + FRAME_WIDTH) }];
}

export interface AmountFieldProps extends ValueFieldProps {
  /** Sets the decimals, and is shown inside the field. */
  currency?: string;
  /** For a quantity, rate or number of hours: the most decimals it takes. Without `currency`, it has no trailing zeros. */
  maxDecimals?: number;
  allowsNegative?: boolean;
  /** For a field beside text: makes it narrow, and widens it for a long amount. */
  isFitted?: boolean;
}

/** A number input whose value is a plain decimal string, or an empty string. It never rounds. */
export const AmountField = memo(function MemoizedAmountField(props: AmountFieldProps) {
  const { currency, maxDecimals, allowsNegative, isFitted, style, ...fieldProps } = props;
  useDisplayFormats();
  const isCell = useContext(GridCellContext) !== null;
  const currencyDecimals = getCurrencyDecimals(currency);
  const allowedDecimals = maxDecimals ?? currencyDecimals;
  const formatValue = (value: string) => {
    if (!isDecimal(value)) {
      return value;
    }
    const decimals = Math.max(currencyDecimals, countDecimals(value));
    // Grouping is left out where "1,234" would be ambiguous when edited.
    return maxDecimals === undefined
      ? formatNumber(value, { decimals })
      : localizeSeparators(Big(value).toFixed(currency ? decimals : undefined));
  };
  return (
    <ParsedTextField
      keyboardType={getKeyboardType(allowedDecimals, allowsNegative)}
      maxLength={MAX_LENGTH}
      leading={isCell ? undefined : currency}
      inputStyle={tw`text-right`}
      {...fieldProps}
      style={[isFitted && getFittedStyle(props.value), style]}
      parseText={text => parseAmountInput(text, allowedDecimals)}
      formatValue={formatValue}
    />
  );
});
