import { useState } from 'react';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

export interface ValueFieldProps extends Omit<TextFieldProps, 'onChangeText'> {
  onChange: (value: string) => void;
}

interface ParsedTextFieldProps extends ValueFieldProps {
  /** Returns the canonical value for typed text, or null when the text is invalid. */
  parseText: (text: string) => string | null;
  formatValue: (value: string) => string;
}

/**
 * Shows the typed text while editing and the formatted value afterwards. Invalid text is reported unchanged, so that
 * validation rejects it and the user can correct it.
 */
export function ParsedTextField({ value, onChange, parseText, formatValue, onBlur, ...props }: ParsedTextFieldProps) {
  const [edit, setEdit] = useState<{ text: string; value: string } | null>(null);
  return (
    <TextField
      autoCorrect={false}
      autoComplete="off"
      // react-native-web selects after a timeout, which would overwrite the first digit of a fast typist.
      selectTextOnFocus={Platform.OS !== 'web'}
      {...props}
      value={edit?.value === value ? edit.text : formatValue(value)}
      onChangeText={text => {
        const nextValue = parseText(text) ?? text.trim();
        setEdit({ text, value: nextValue });
        onChange(nextValue);
      }}
      onBlur={() => {
        setEdit(null);
        onBlur?.();
      }}
    />
  );
}
