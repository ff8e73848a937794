import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { TotalBar } from '../layout/TotalBar';
import { tw } from '../tw';
import { fitsTable, getPresentColumns, type ColumnList } from './columns';
import { fitFigureColumns } from './figureColumns';
import { ColumnRow, TableHeader, TableTotalRow } from './Table';
import { useSorting, type ServerSortProps } from './useSorting';

interface DataTableProps<TItem> extends ServerSortProps {
  items: readonly TItem[];
  columns: ColumnList<TItem>;
  getKey: (item: TItem, index: number) => string;
  onPressItem?: (item: TItem) => void;
  /** Limits `onPressItem` to some rows. */
  isPressable?: (item: TItem) => boolean;
  /** Formatted text for the navy last row, by column key. Dense rows show those of the title and amount columns. */
  totals?: Record<string, string>;
}

/** A short list inside a scrolling screen: a table where it fits, otherwise dense rows. It is not virtualized. */
export function DataTable<TItem>(props: DataTableProps<TItem>) {
  const { getKey, onPressItem, isPressable = () => true, totals } = props;
  const columns = fitFigureColumns(getPresentColumns(props.columns), props.items, totals);
  const { width, onLayout } = useMeasuredWidth();
  const isTable = useIsWide() && fitsTable(columns, width);
  const { items, sorting } = useSorting(props.items, columns, { ...props, isComplete: true });
  const getSlotTotal = (slot: string) =>
    columns
      .filter(column => column.slot === slot)
      .map(column => totals?.[column.key])
      .find(Boolean);
  return (
    <View onLayout={onLayout} style={tw`overflow-hidden rounded-card border border-border bg-surface`}>
      {/* The negative margin hides the last row's divider. */}
      <View style={tw`-mb-px`}>
        {isTable && <TableHeader columns={columns} sorting={sorting} />}
        {items.map((item, index) => (
          <ColumnRow
            key={getKey(item, index)}
            {...{ columns, item, isTable }}
            onPress={onPressItem && isPressable(item) ? () => onPressItem(item) : undefined}
          />
        ))}
        {totals && isTable && <TableTotalRow columns={columns} totals={totals} />}
        {totals && !isTable && <TotalBar label={getSlotTotal('title') ?? 'Total'} value={getSlotTotal('amount')} />}
      </View>
    </View>
  );
}
