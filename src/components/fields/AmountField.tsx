import Big from 'big.js';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { localizeSeparators } from '../../utils/displayFormats';
import { countDecimals, formatNumber, getCurrencyDecimals, isDecimal } from '../../utils/money';
import { parseAmountInput } from '../../utils/parseAmount';
import { tw } from '../tw';
import { GridCellContext } from './GridCellContext';
import { ParsedTextField, type ValueFieldProps } from './ParsedTextField';

const MAX_LENGTH = 28;

// The decimal pad has no minus key.
const SIGNED_KEYBOARD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export interface AmountFieldProps extends ValueFieldProps {
  /** Sets the decimals, and is shown inside the field. */
  currency?: string;
  /** For a quantity, rate or number of hours: the most decimals it takes. Without `currency`, it has no trailing zeros. */
  maxDecimals?: number;
  allowsNegative?: boolean;
}

/** A number input whose value is a plain decimal string, or an empty string. It never rounds. */
export function AmountField({ currency, maxDecimals, allowsNegative, ...props }: AmountFieldProps) {
  const isCell = useContext(GridCellContext) !== null;
  const currencyDecimals = getCurrencyDecimals(currency);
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
      keyboardType={allowsNegative ? SIGNED_KEYBOARD : 'decimal-pad'}
      maxLength={MAX_LENGTH}
      leading={isCell ? undefined : currency}
      inputStyle={tw`text-right`}
      {...props}
      parseText={text => parseAmountInput(text, maxDecimals ?? currencyDecimals)}
      formatValue={formatValue}
    />
  );
}
