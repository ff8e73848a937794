import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { OptionRow } from '../sheets/OptionRow';
import { Sheet } from '../sheets/Sheet';
import type { SheetVisibility } from '../sheets/sheetTypes';
import { getNextSort, type ColumnLayout, type Sort } from './columns';

interface SortSheetProps extends SheetVisibility {
  columns: readonly ColumnLayout[];
  sort: Sort | undefined;
  onSortChange: (sort: Sort) => void;
}

/** Chooses the column to sort by. Choosing the current column reverses the order. */
export function SortSheet({ columns, sort, onSortChange, isOpen, onClose }: SortSheetProps) {
  const isAscending = sort?.direction === 'asc';
  const direction = (
    <>
      <Text variant="secondary">{isAscending ? 'Ascending' : 'Descending'}</Text>
      <Icon name={isAscending ? 'arrow-up' : 'arrow-down'} />
    </>
  );
  return (
    <Sheet title="Sort by" isOpen={isOpen} onClose={onClose} isPadded={false} width={380}>
      {columns.map(column => (
        <OptionRow
          key={column.key}
          label={column.title}
          color={column.key === sort?.key ? 'primary' : undefined}
          trailing={column.key === sort?.key && direction}
          onPress={() => {
            onSortChange(getNextSort(column, sort));
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
