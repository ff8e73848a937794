import { memo, useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useDisplayFormats } from '../../utils/displayFormats';
import { isDecimal } from '../../utils/money';
import { GridCellContext, type Focusable, type GridCell } from '../fields/GridCellContext';
import { isRightAligned, type ColumnLayout } from '../lists/columns';
import { estimateAmountWidth } from '../lists/figureColumns';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { tw } from '../tw';
import { offscreenRowStyle } from './offscreenRowStyle';

const MIN_FLEX_UNIT_WIDTH = 96;
/** A narrower right-aligned column holds a quantity or a percentage. */
const MIN_AMOUNT_COLUMN_WIDTH = 100;
const CELL_PADDING_WIDTH = 16;

export interface LineColumn extends ColumnLayout {
  /** Renders the field of the line at `index`: a grid cell on a wide screen, a labelled field in the phone's sheet. */
  render: (index: number) => ReactNode;
  /** In the phone's sheet, shares a row with the neighboring half-width field. */
  isHalfWidth?: boolean;
}

interface GridNavigation {
  registerControl: (rowIndex: number, columnIndex: number, control: Focusable | null) => void;
  handleKey: (rowIndex: number, columnIndex: number, key: string) => void;
}

/** The width of a cell that shows the longest number in `lines` whole. */
export function measureAmountCell(lines: readonly object[] = []): number {
  const numbers = lines.flatMap(Object.values).filter(value => typeof value === 'string' && isDecimal(value));
  return Math.max(MIN_AMOUNT_COLUMN_WIDTH, ...numbers.map(value => estimateAmountWidth(value) + CELL_PADDING_WIDTH));
}

export function widenAmountColumn(column: LineColumn, cellWidth: number): LineColumn {
  const { width = 0 } = column;
  const isTooNarrow = isRightAligned(column) && width >= MIN_AMOUNT_COLUMN_WIDTH && width < cellWidth;
  return isTooNarrow ? { ...column, width: cellWidth } : column;
}

function getColumnStyle({ width, flex = 1 }: ColumnLayout) {
  return width ? { width } : { flexGrow: flex, width: flex * MIN_FLEX_UNIT_WIDTH };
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
    <View style={[tw`min-h-9`, getColumnStyle(column)]}>
      <GridCellContext.Provider value={cell}>{column.render(rowIndex)}</GridCellContext.Provider>
    </View>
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
    <View style={[tw`flex-row items-start gap-1.5 bg-surface px-2 pb-0.5 pt-1`, offscreenRowStyle]}>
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
          <View key={column.key} style={getColumnStyle(column)}>
            <Text
              variant="secondary"
              weight="medium"
              color="text"
              align={isRightAligned(column) ? 'right' : 'left'}
              style={tw`px-2`}
            >
              {column.title}
            </Text>
          </View>
        ))}
        <View style={tw`w-9`} />
      </View>
      {lineKeys.map((key, rowIndex) => (
        <Row key={key} {...{ columns, rowIndex, navigation, canRemove, onRemove }} />
      ))}
    </ScrollView>
  );
}
