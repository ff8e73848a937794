import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { mergeClasses } from '../../../components';
import type { Focusable } from '../../../components/fields/GridCellContext';
import { colors, fontFamily, fontSizes } from '../../../constants/theme';
import { formatAmount, getCurrencyDecimals } from '../../../utils/money';
import { parseAmountInput } from '../../../utils/parseAmount';
import { findValueError } from './budgetDraft';
import type { CellPosition } from './planPaste';

export const LABEL_WIDTH = 300;
const ROW_HEIGHT = 40;

/** Row and month offsets. */
const KEY_MOVES: Partial<Record<string, [number, number]>> = {
  Enter: [1, 0],
  ArrowDown: [1, 0],
  ArrowUp: [-1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

export interface GridNavigation {
  registerInput: (position: CellPosition, input: Focusable | null) => void;
  focusCell: (position: CellPosition) => void;
  setFocusedPosition: (position: CellPosition | undefined) => void;
}

interface GridCellProps extends CellPosition {
  label: string;
  value: string;
  currency: string;
  width: number;
  isEdited: boolean;
  navigation: GridNavigation;
  onChange: (value: string) => void;
}

/** As in a spreadsheet, the left and right arrows change cells until the user types, and Escape cancels the typing. */
export function GridCell({
  rowIndex,
  monthIndex,
  label,
  value,
  currency,
  navigation,
  onChange,
  ...props
}: GridCellProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [typing, setTyping] = useState<{ text: string; value: string; initialValue: string }>();
  const position = { rowIndex, monthIndex };
  const error = findValueError(value, currency);
  const isTyping = typing?.value === value;

  const handleKey: TextInputProps['onKeyPress'] = event => {
    const { key } = event.nativeEvent;
    const move = KEY_MOVES[key];
    if (key === 'Escape' && isTyping) {
      onChange(typing.initialValue);
      setTyping(undefined);
    } else if (move && !(isTyping && move[1] !== 0)) {
      event.preventDefault();
      navigation.focusCell({ rowIndex: rowIndex + move[0], monthIndex: monthIndex + move[1] });
    }
  };

  function changeText(text: string) {
    const nextValue = parseAmountInput(text, getCurrencyDecimals(currency));
    setTyping({ text, value: nextValue, initialValue: isTyping ? typing.initialValue : value });
    onChange(nextValue);
  }

  return (
    <View
      role="cell"
      style={[mergeClasses('border-l border-border', props.isEdited && 'bg-warningSurface'), { width: props.width }]}
    >
      <TextInput
        ref={input => navigation.registerInput(position, input)}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={isTyping ? typing.text : error || !value ? value : formatAmount(value, currency)}
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
        blurOnSubmit={false}
        maxLength={28}
        onChangeText={changeText}
        onKeyPress={handleKey}
        onFocus={() => {
          setIsFocused(true);
          navigation.setFocusedPosition(position);
        }}
        onBlur={() => {
          setIsFocused(false);
          setTyping(undefined);
          navigation.setFocusedPosition(undefined);
        }}
        style={[styles.input, scrollMarginStyle, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      />
    </View>
  );
}

// Keeps a focused cell clear of the frozen header and labels. React Native's types lack these CSS properties.
const scrollMarginStyle =
  Platform.OS === 'web' && ({ scrollMarginLeft: LABEL_WIDTH, scrollMarginTop: ROW_HEIGHT } as TextStyle);

const styles = StyleSheet.create({
  input: {
    width: '100%',
    minHeight: ROW_HEIGHT,
    flexGrow: 1,
    paddingHorizontal: 6,
    borderWidth: 2,
    borderColor: colors.transparent,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily,
    fontSize: fontSizes.secondary,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  focused: { borderColor: colors.primary },
  invalid: { backgroundColor: colors.dangerSurface, color: colors.dangerText },
});
