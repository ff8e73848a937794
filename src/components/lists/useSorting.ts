import { useState } from 'react';
import { sortItems, type Column, type Sort } from './columns';
import type { Sorting } from './Table';

export interface ServerSortProps {
  /** With `onSortChange`, the server sorts. Without, columns that have `getSortValue` sort on the device. */
  sort?: Sort;
  onSortChange?: (sort: Sort) => void;
}

/** `isComplete` says that `items` holds every page. Sorting a part of a list on the device would mislead. */
export function useSorting<TItem>(
  items: readonly TItem[],
  columns: readonly Column<TItem>[],
  { sort, onSortChange, isComplete }: ServerSortProps & { isComplete: boolean },
): { items: readonly TItem[]; sorting: Sorting } {
  const [localSort, setLocalSort] = useState<Sort>();
  if (onSortChange) {
    const sortableKeys = columns.filter(column => column.isSortable).map(column => column.key);
    return { items, sorting: { sort, onSortChange, sortableKeys } };
  }
  const localColumns = isComplete ? columns.filter(column => column.getSortValue) : [];
  return {
    items: sortItems(items, localColumns, localSort),
    sorting: { sort: localSort, onSortChange: setLocalSort, sortableKeys: localColumns.map(column => column.key) },
  };
}
