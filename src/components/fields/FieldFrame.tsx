import { useContext, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../primitives/Text';
import { mergeClasses, tw } from '../tw';
import { GridCellContext } from './GridCellContext';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  placeholder?: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FieldBoxState {
  isCell: boolean;
  isFocused: boolean;
  error?: string;
  isDisabled?: boolean;
}

/** The bordered box that text inputs and picker triggers share. */
export function getFieldBoxStyle({ isCell, isFocused, error, isDisabled }: FieldBoxState) {
  return mergeClasses(
    'min-h-11 flex-row items-center gap-2 rounded-input border border-inputBorder bg-surface px-3',
    isCell && 'min-h-9 gap-1 border-border px-2',
    isDisabled && 'border-border bg-neutralSurface',
    isFocused && 'border-primary',
    error && 'border-danger',
  );
}

/** Places a label above a control and its error or hint below. */
export function FieldFrame(props: PropsWithChildren<FieldProps>) {
  const { label, isLabelHidden, hint, error, isOptional, style, children } = props;
  const isCell = useContext(GridCellContext) !== null;
  return (
    <View style={[tw`gap-1`, style]}>
      {!isCell && !isLabelHidden && <Text variant="secondary">{isOptional ? `${label} (optional)` : label}</Text>}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant={isCell ? 'caption' : 'secondary'} color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant={isCell ? 'caption' : 'secondary'}>{hint}</Text> : null}
    </View>
  );
}
