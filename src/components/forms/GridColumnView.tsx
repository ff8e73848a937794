import { createContext, useContext, type PropsWithChildren } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { isDecimal } from '../../utils/money';
import { isRightAligned, type ColumnLayout } from '../lists/columns';
import { estimateAmountWidth } from '../lists/figureColumns';

const MIN_FLEX_UNIT_WIDTH = 96;
/** A narrower right-aligned column holds a quantity or a percentage. */
const MIN_AMOUNT_COLUMN_WIDTH = 100;
const CELL_PADDING_WIDTH = 16;

const AmountCellWidthContext = createContext(MIN_AMOUNT_COLUMN_WIDTH);

/** The width of a cell that shows the longest number in `lines` whole. */
function measureAmountCell(lines: readonly object[] = []): number {
  const numbers = lines.flatMap(Object.values).filter(value => typeof value === 'string' && isDecimal(value));
  return Math.max(MIN_AMOUNT_COLUMN_WIDTH, ...numbers.map(value => estimateAmountWidth(value) + CELL_PADDING_WIDTH));
}

interface AmountCellWidthProviderProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  /** The field array of the lines. */
  name: FieldPath<TValues>;
}

/** Widens a grid's amount columns to its longest number. It waits for a pause in typing, since every row moves. */
export function AmountCellWidthProvider<TValues extends FieldValues, TOutput>(
  props: PropsWithChildren<AmountCellWidthProviderProps<TValues, TOutput>>,
) {
  const { control, name, children } = props;
  const width = useDebouncedValue(useWatch({ control, name, compute: measureAmountCell }));
  return <AmountCellWidthContext.Provider value={width}>{children}</AmountCellWidthContext.Provider>;
}

type StyledProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

function AmountColumnView({ minWidth, style, children }: StyledProps & { minWidth: number }) {
  return <View style={[style, { width: Math.max(minWidth, useContext(AmountCellWidthContext)) }]}>{children}</View>;
}

/** Gives a heading or a cell the width of its column. A change of that width does not render `children` again. */
export function GridColumnView({ column, style, children }: StyledProps & { column: ColumnLayout }) {
  const { width, flex = 1 } = column;
  if (width && width >= MIN_AMOUNT_COLUMN_WIDTH && isRightAligned(column)) {
    return (
      <AmountColumnView minWidth={width} style={style}>
        {children}
      </AmountColumnView>
    );
  }
  return (
    <View style={[style, width ? { width } : { flexGrow: flex, width: flex * MIN_FLEX_UNIT_WIDTH }]}>{children}</View>
  );
}
