import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsWide } from '../../hooks/useIsWide';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import type { Search } from '../../hooks/useSearch';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { ListSkeleton } from '../feedback/Skeleton';
import { SearchField } from '../fields/SearchField';
import { RecordPaneContext } from '../layout/contexts';
import { PanelFocusScope } from '../layout/PanelFocusScope';
import { Screen, type ScreenProps } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { fitsTable, getPresentColumns, type ColumnList } from '../lists/columns';
import { fitFigureColumns } from '../lists/figureColumns';
import { ItemList, type ItemOptions } from '../lists/ItemList';
import { getListItems, type ListQuery } from '../lists/listQuery';
import { SortSheet } from '../lists/SortSheet';
import { useSorting, type ServerSortProps } from '../lists/useSorting';
import { IconButton } from '../primitives/IconButton';
import { mergeClasses, tw } from '../tw';
import { getVisibleData, QueryBoundary, RefreshErrorBanner } from './QueryBoundary';

const TABLE_MARGIN = 48;

interface RecordPane {
  /** The key of the open item. Keep it in the route's parameters, so that it survives a reload. */
  openKey: string | undefined;
  onChange: (key: string | undefined) => void;
  /** Usually the same DetailScreen that a phone navigates to. */
  render: (key: string) => ReactNode;
}

export interface ListScreenProps<TItem>
  extends Omit<ScreenProps, 'children' | 'dataUpdatedAt'>,
    ItemOptions<TItem>,
    ServerSortProps {
  query: ListQuery<TItem>;
  columns?: ColumnList<TItem>;
  /** Replaces the query's items, for a list that is filtered or arranged on the device. */
  items?: readonly TItem[];
  onPressItem?: (item: TItem) => void;
  /** On a wide screen, opens an item beside the list in place of `onPressItem`. */
  recordPane?: RecordPane;
  empty: EmptyStateProps;
  /** From `useSearch`. */
  search?: Search;
  searchPlaceholder?: string;
  /** Set while filters apply: an empty result then reads "No results" and offers to clear them. */
  onClearFilters?: (() => void) | false;
  /** For a footer that means something without rows, such as a closing balance. */
  keepsFooterWhenEmpty?: boolean;
  /** Sheets and dialogs that belong to the screen. */
  children?: ReactNode;
}

function describeEmptyList<TItem>({ empty, search, onClearFilters }: ListScreenProps<TItem>): EmptyStateProps {
  if (!search?.term && !onClearFilters) {
    return empty;
  }
  const clearCriteria = () => {
    search?.setText('');
    if (onClearFilters) {
      onClearFilters();
    }
  };
  return {
    icon: 'magnify',
    tone: 'neutral',
    title: 'No results',
    message: search?.term ? `Nothing matches “${search.term}”.` : 'Nothing matches these filters.',
    action: { label: onClearFilters ? 'Clear filters' : 'Show all', variant: 'secondary', onPress: clearCriteria },
  };
}

interface ListToolbarProps {
  search: Search | undefined;
  placeholder: string | undefined;
  onPressSort: (() => void) | undefined;
  isTable: boolean;
  /** The list has a wide screen to itself. */
  isFullWidth: boolean;
}

function ListToolbar({ search, placeholder, onPressSort, isTable, isFullWidth }: ListToolbarProps) {
  if (!search) {
    return null;
  }
  return (
    <View
      style={mergeClasses(
        'flex-row items-center gap-1',
        isTable ? 'px-6 pt-4' : 'border-b border-border bg-surface px-4 py-2',
        isFullWidth && 'px-6',
        onPressSort && 'pr-1.5',
      )}
    >
      <SearchField
        placeholder={placeholder}
        value={search.text}
        onChangeText={search.setText}
        style={mergeClasses('flex-1', isFullWidth && 'max-w-96')}
      />
      {onPressSort && <IconButton icon="sort" label="Sort" onPress={onPressSort} />}
    </View>
  );
}

function RecordPaneView({ pane: { render, onChange }, openKey }: { pane: RecordPane; openKey: string }) {
  const context = useMemo(() => ({ close: () => onChange(undefined) }), [onChange]);
  return (
    <View key={openKey} style={tw`flex-3 border-l border-border`}>
      <RecordPaneContext.Provider value={context}>
        <PanelFocusScope onClose={context.close}>{render(openKey)}</PanelFocusScope>
      </RecordPaneContext.Provider>
    </View>
  );
}

/** Unchecks items that have left the list, so that a bulk action never reaches a row that the user cannot see. */
function useSelectionPruning<TItem>({ selection, getKey }: ListScreenProps<TItem>, items: readonly TItem[]) {
  useEffect(() => {
    if (selection && selection.keys.size > 0) {
      const listedKeys = items.map(getKey).filter(key => selection.keys.has(key));
      if (listedKeys.length < selection.keys.size) {
        selection.setKeys(listedKeys);
      }
    }
  }, [selection, getKey, items]);
}

function useListLayout<TItem>(props: ListScreenProps<TItem>) {
  const { query, recordPane, getKey } = props;
  const isWide = useIsWide();
  const { width, onLayout } = useMeasuredWidth();
  const loadedItems = useMemo(() => props.items ?? getListItems(query.data), [props.items, query.data]);
  const columns = fitFigureColumns(getPresentColumns(props.columns), isWide ? loadedItems : []);
  const { items, sorting } = useSorting(loadedItems, columns, { ...props, isComplete: !query.hasNextPage });
  const pane = isWide ? recordPane : undefined;
  const openKey = pane?.openKey;
  const isTable =
    isWide && openKey === undefined && columns.length > 0 && fitsTable(columns, width && width - TABLE_MARGIN);
  const onPressItem = pane ? (item: TItem) => pane.onChange(getKey(item)) : props.onPressItem;
  return { pane, onLayout, list: { items, columns, sorting, isTable, openKey, onPressItem } };
}

/** A searchable, paged list with every state: dense rows on a phone, and a sortable table on a wide screen. */
export function ListScreen<TItem>(props: ListScreenProps<TItem>) {
  const { query, search, header, footer, actions = [] } = props;
  const { pane, onLayout, list } = useListLayout(props);
  const { items, columns, sorting, isTable, openKey } = list;
  useSelectionPruning(props, items);
  const isFullWidth = useIsWide() && openKey === undefined;
  const sortSheet = useDisclosure();
  const hasItems = getVisibleData(query) !== undefined && items.length > 0;
  const isFirstUse = query.data !== undefined && !hasItems && !search?.text && !props.onClearFilters;
  const offersSort = hasItems && !isTable && sorting.sortableKeys.length > 0;
  return (
    <Screen
      {...props}
      actions={[...actions, offersSort && !search && { icon: 'sort', label: 'Sort', onPress: sortSheet.open }]}
      dataUpdatedAt={query.dataUpdatedAt}
      header={
        <>
          <RefreshErrorBanner query={query} />
          {header}
        </>
      }
      footer={(hasItems || props.keepsFooterWhenEmpty) && openKey === undefined && footer}
    >
      <View onLayout={onLayout} style={tw`flex-1 flex-row`}>
        <View style={tw`flex-2`}>
          <ListToolbar
            search={isFirstUse ? undefined : search}
            placeholder={props.searchPlaceholder}
            onPressSort={offersSort ? sortSheet.open : undefined}
            isTable={isTable}
            isFullWidth={isFullWidth}
          />
          {hasItems ? (
            <ItemList {...props} {...list} />
          ) : (
            <ScrollBody isPadded={false} onRefresh={query.refetch}>
              <QueryBoundary
                query={query}
                skeleton={
                  <View style={isTable && tw`mx-6 mt-4 overflow-hidden rounded-card border border-border`}>
                    <ListSkeleton />
                  </View>
                }
              >
                {() => <EmptyState {...describeEmptyList(props)} />}
              </QueryBoundary>
            </ScrollBody>
          )}
          {hasItems && openKey !== undefined && footer}
        </View>
        {pane && openKey !== undefined && <RecordPaneView pane={pane} openKey={openKey} />}
      </View>
      <SortSheet
        {...sorting}
        columns={columns.filter(column => sorting.sortableKeys.includes(column.key))}
        {...sortSheet.props}
      />
      {props.children}
    </Screen>
  );
}
