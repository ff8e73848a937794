import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { GridCell } from './GridCellContext';

export interface ControlledText {
  value: string;
  onChangeText: (text: string) => void;
}

export type CellInputProps = Pick<TextInputProps, 'value' | 'onChangeText'> & { ref: Ref<TextInput> };

/** The props that connect a text input to its grid cell, or null outside a grid. */
export function useCellInput(cell: GridCell | null, { value, onChangeText }: ControlledText): CellInputProps | null {
  return cell && { ref: cell.registerControl, value, onChangeText };
}
