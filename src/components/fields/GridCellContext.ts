import { createContext } from 'react';

export interface Focusable {
  focus: () => void;
  /** Present on a browser's text input. */
  select?: () => void;
}

export interface GridCell {
  /** Distinguishes the field's accessible name from the same field in other rows. */
  rowNumber: number;
  registerControl: (control: Focusable | null) => void;
  handleKey: (key: string) => void;
}

/** Set around a field in a LineEditor grid, where it drops its label and border and joins arrow-key navigation. */
export const GridCellContext = createContext<GridCell | null>(null);

export function getAccessibleLabel(label: string, cell: GridCell | null): string {
  return cell ? `${label}, line ${cell.rowNumber}` : label;
}
