import { Input, InputField } from '@gluestack-ui/themed';
import { memo, useContext, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, type StyleProp, type TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { colors, fontFamily, fontSizes } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { AllowsAutoFocusContext } from '../layout/contexts';
import { Text } from '../primitives/Text';
import { FieldFrame, getFieldBoxStyle, type FieldProps } from './FieldFrame';
import { getAccessibleLabel, GridCellContext } from './GridCellContext';
import { SubmitFormContext } from './SubmitFormContext';
import { useCellInput } from './useCellInput';

// gluestack forwards the ref to the TextInput, but declares it as a ref to the props.
const TextFieldInput = InputField as unknown as ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus' | 'onChange'> {
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  /** Inside the box, before and after the text. A string is shown as a unit, such as a currency code. */
  leading?: ReactNode;
  trailing?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

function renderAdornment(adornment: ReactNode) {
  return typeof adornment === 'string' ? <Text variant="secondary">{adornment}</Text> : adornment;
}

export const TextField = memo(function MemoizedTextField(props: TextFieldProps) {
  const { label, isLabelHidden, hint, error, isOptional, isDisabled, style, ...rest } = props;
  const { leading, trailing, inputStyle, onFocus, onBlur, ref, ...inputProps } = rest;
  const cell = useContext(GridCellContext);
  const cellInputProps = useCellInput(cell, props);
  const allowsAutoFocus = useContext(AllowsAutoFocusContext);
  const submitForm = useContext(SubmitFormContext);
  const isWide = useIsWide();
  const [isFocused, setIsFocused] = useState(false);
  const handleCellKey: TextInputProps['onKeyPress'] = event => {
    if (event.nativeEvent.key === 'Enter') {
      // Enter moves the focus, and a browser would then press the newly focused control.
      event.preventDefault();
    }
    cell?.handleKey(event.nativeEvent.key);
  };
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, error, isOptional, style }}>
      <Input
        isDisabled={isDisabled}
        isInvalid={Boolean(error)}
        style={[
          getFieldBoxStyle({ isCell: cell !== null, isFocused, error, isDisabled }),
          isFocused && (error ? styles.invalidFocusRing : styles.focusRing),
        ]}
      >
        {renderAdornment(leading)}
        <TextFieldInput
          ref={ref}
          aria-label={getAccessibleLabel(label, cell)}
          placeholderTextColor={colors.placeholder}
          onKeyPress={cell ? handleCellKey : undefined}
          // A phone's return key closes its keyboard. At a desk, Enter keeps the focus in the field.
          blurOnSubmit={cell || isWide ? false : undefined}
          onSubmitEditing={cell || props.multiline ? undefined : submitForm}
          {...inputProps}
          {...cellInputProps}
          autoFocus={props.autoFocus && allowsAutoFocus}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, isWide && styles.wideInput, props.multiline && styles.multilineInput, inputStyle]}
        />
        {renderAdornment(trailing)}
      </Input>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 6,
    fontFamily,
    fontSize: fontSizes.subtitle,
    fontVariant: ['tabular-nums'],
    color: colors.text,
    // The box draws the focus ring in place of the browser's outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  wideInput: { fontSize: fontSizes.body },
  multilineInput: { minHeight: 84, paddingVertical: 10, textAlignVertical: 'top' },
  focusRing: { boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidFocusRing: { boxShadow: `0 0 0 1px ${colors.danger}` },
});
