import { memo, useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useDisplayFormats } from '../../utils/displayFormats';
import { GridCellContext, type Focusable, type GridCell } from '../fields/GridCellContext';
import { isRightAligned, type ColumnLayout } from '../lists/columns';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { tw } from '../tw';
import { GridBody } from './GridBody';
import { GridColumnView } from './GridColumnView';

export interface LineColumn extends ColumnLayout {
  /**
   * Renders the field of the line at `index`: a grid cell on a wide screen, a labelled field in the phone's sheet. A
   * browser ignores `position` inside a cell.
   */
  render: (index: number) => ReactNode;
  /** In the phone's sheet, shares a row with the neighboring half-width field. */
  isHalfWidth?: boolean;
}

interface GridNavigation {
  registerControl: (rowIndex: number, columnIndex: number, control: Focusable | null) => void;
  handleKey: (rowIndex: number, columnIndex: number, key: string) => void;
}

/** Up, Down and Enter move within a column. Enter on the last row adds a line, and a new line takes the focus. */
function useGridNavigation(rowCount: number, onAdd: () => void): GridNavigation {
  const controls = useRef(new Map<string, Focusable | null>());
  const latest = useRef({ rowCount, onAdd });
  useEffect(() => {
    if (rowCount === latest.current.rowCount + 1) {
      controls.current.get(`${rowCount - 1}:0`)?.focus();
    }
    latest.current = { rowCount, onAdd };
  });
  return useMemo(
    () => ({
      registerControl: (rowIndex, columnIndex, control) => {
        controls.current.set(`${rowIndex}:${columnIndex}`, control);
      },
      handleKey: (rowIndex, columnIndex, key) => {
        if (key === 'Enter' && rowIndex === latest.current.rowCount - 1) {
          latest.current.onAdd();
        } else if (key === 'Enter' || key === 'ArrowDown' || key === 'ArrowUp') {
          const control = controls.current.get(`${rowIndex + (key === 'ArrowUp' ? -1 : 1)}:${columnIndex}`);
          control?.focus();
          control?.select?.();
        }
      },
    }),
    [],
  );
}

interface CellProps {
  column: LineColumn;
  rowIndex: number;
  columnIndex: number;
  navigation: GridNavigation;
}

function Cell({ column, rowIndex, columnIndex, navigation }: CellProps) {
  const cell = useMemo<GridCell>(
    () => ({
      rowNumber: rowIndex + 1,
      registerControl: control => navigation.registerControl(rowIndex, columnIndex, control),
      handleKey: key => navigation.handleKey(rowIndex, columnIndex, key),
    }),
    [navigation, rowIndex, columnIndex],
  );
  return (
    <GridColumnView column={column} style={tw`min-h-9`}>
      <GridCellContext.Provider value={cell}>{column.render(rowIndex)}</GridCellContext.Provider>
    </GridColumnView>
  );
}

interface RowProps {
  columns: readonly LineColumn[];
  rowIndex: number;
  navigation: GridNavigation;
  canRemove: boolean;
  onRemove: (index: number) => void;
}

const Row = memo(function LineGridRow({ columns, rowIndex, navigation, canRemove, onRemove }: RowProps) {
  useDisplayFormats();
  const removeLine = useCallback(() => onRemove(rowIndex), [onRemove, rowIndex]);
  return (
    // Without the opaque background, Chromium gives each field a layer and compares them all on every keystroke.
    <View style={tw`flex-row items-start gap-1.5 bg-surface px-2 pb-0.5 pt-1`}>
      <Text variant="secondary" align="center" style={tw`w-7 pt-2.5`}>
        {rowIndex + 1}
      </Text>
      {columns.map((column, columnIndex) => (
        <Cell key={column.key} {...{ column, rowIndex, columnIndex, navigation }} />
      ))}
      <IconButton
        size="small"
        icon="trash-can-outline"
        color="textSecondary"
        label={`Remove line ${rowIndex + 1}`}
        isDisabled={!canRemove}
        onPress={removeLine}
      />
    </View>
  );
});

interface LineGridProps extends Pick<RowProps, 'columns' | 'canRemove' | 'onRemove'> {
  lineKeys: readonly string[];
  onAdd: () => void;
}

export function LineGrid({ columns, lineKeys, canRemove, onRemove, onAdd }: LineGridProps) {
  const navigation = useGridNavigation(lineKeys.length, onAdd);
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={tw`grow flex-col pb-1.5`}>
      <View style={tw`min-h-10 flex-row items-center gap-1.5 bg-primarySurface px-2`}>
        <View style={tw`w-7`} />
        {columns.map(column => (
          <GridColumnView key={column.key} column={column}>
            <Text
              variant="secondary"
              weight="medium"
              color="text"
              align={isRightAligned(column) ? 'right' : 'left'}
              style={tw`px-2`}
            >
              {column.title}
            </Text>
          </GridColumnView>
        ))}
        <View style={tw`w-9`} />
      </View>
      <GridBody>
        {lineKeys.map((key, rowIndex) => (
          <Row key={key} {...{ columns, rowIndex, navigation, canRemove, onRemove }} />
        ))}
      </GridBody>
    </ScrollView>
  );
}
