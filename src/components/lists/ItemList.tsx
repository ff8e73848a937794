import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import type { Selection } from '../../hooks/useSelection';
import { ListSkeleton } from '../feedback/Skeleton';
import { useRefreshControl } from '../layout/ScrollBody';
import { Button } from '../primitives/Button';
import { Checkbox } from '../primitives/Checkbox';
import type { ActionList } from '../sheets/ActionMenu';
import { mergeClasses, tw } from '../tw';
import type { Column } from './columns';
import type { ListQuery } from './listQuery';
import { ListSectionHeader } from './ListRow';
import { ControlSpacer, RowMenuButton } from './RowMenuButton';
import { ColumnRow, TableHeader, type Sorting } from './Table';
import { useRowFocusReturn } from './useRowFocusReturn';

export interface ItemState {
  /** Opens the item, beside the list or on its own screen. */
  onPress: (() => void) | undefined;
  isOpen: boolean;
}

export interface ItemOptions<TItem> {
  getKey: (item: TItem) => string;
  /** Replaces the dense row, for example with a card. With `columns`, a wide screen still shows the table. */
  renderItem?: (item: TItem, state: ItemState) => ReactElement;
  /** Starts a captioned group wherever the title changes. */
  getSectionTitle?: (item: TItem) => string;
  /** Indents the item's title, for a hierarchy. */
  getIndentLevel?: (item: TItem) => number;
  /** Adds checkboxes. Put a BulkBar in `footer`. */
  selection?: Selection;
  isSelectable?: (item: TItem) => boolean;
  /** Adds a menu button to each row. */
  getItemActions?: (item: TItem) => ActionList;
  /** Names the item for its checkbox and menu. Defaults to the text of the title column. */
  getItemLabel?: (item: TItem) => string;
  /** Scrolls with the rows, above them. */
  listHeader?: ReactNode;
}

interface ItemListProps<TItem> extends ItemOptions<TItem> {
  query: ListQuery<TItem>;
  items: readonly TItem[];
  columns: readonly Column<TItem>[];
  sorting: Sorting;
  isTable: boolean;
  openKey: string | undefined;
  onPressItem: ((item: TItem) => void) | undefined;
}

function getLabel<TItem>({ getItemLabel, columns }: ItemListProps<TItem>, item: TItem): string {
  const title = getItemLabel?.(item) ?? columns.find(column => column.slot === 'title')?.render(item);
  return typeof title === 'string' ? title : 'this row';
}

function Item<TItem>({ list, item, index }: { list: ItemListProps<TItem>; item: TItem; index: number }) {
  const { items, columns, isTable, selection, renderItem, getSectionTitle, getItemActions, onPressItem } = list;
  const key = list.getKey(item);
  const isOpen = key === list.openKey;
  const rowRef = useRowFocusReturn(key, list.openKey);
  const isChecked = selection?.keys.has(key) ?? false;
  const onPress = onPressItem && (() => onPressItem(item));
  const sectionTitle = getSectionTitle?.(item);
  const startsSection = index === 0 || getSectionTitle?.(items[index - 1]) !== sectionTitle;
  const checkbox =
    list.isSelectable?.(item) === false ? (
      <ControlSpacer />
    ) : (
      <Checkbox
        isLabelHidden
        label={`Select ${getLabel(list, item)}`}
        value={isChecked}
        onChange={() => selection?.toggleKey(key)}
      />
    );
  return (
    // FlashList ignores a height change of 1 px, so without the padding a row could cover the divider above it.
    <View ref={rowRef} style={mergeClasses('pt-px', isTable && 'mx-6 border-l border-r border-border')}>
      {sectionTitle !== undefined && startsSection && <ListSectionHeader title={sectionTitle} />}
      {renderItem && !isTable ? (
        renderItem(item, { onPress, isOpen })
      ) : (
        <ColumnRow
          {...{ columns, item, isTable, onPress }}
          indentLevel={list.getIndentLevel?.(item)}
          isHighlighted={isOpen || isChecked}
          leadingControl={selection && checkbox}
          trailingControl={
            getItemActions && <RowMenuButton key={key} title={getLabel(list, item)} actions={getItemActions(item)} />
          }
        />
      )}
    </View>
  );
}

function ListTableHeader<TItem>({ list }: { list: ItemListProps<TItem> }) {
  const { items, columns, sorting, selection, isSelectable, getKey, getItemActions } = list;
  const selectableKeys = items.filter(item => isSelectable?.(item) ?? true).map(getKey);
  const checkedCount = selectableKeys.filter(key => selection?.keys.has(key)).length;
  const checkbox = selection && (
    <Checkbox
      isLabelHidden
      label="Select all"
      value={checkedCount > 0 && (checkedCount === selectableKeys.length || 'mixed')}
      onChange={isChecked => selection.setKeys(isChecked ? selectableKeys : [])}
    />
  );
  return (
    <TableHeader
      columns={columns}
      sorting={sorting}
      leadingControl={checkbox}
      trailingControl={getItemActions && <ControlSpacer />}
      style={tw`mx-6 mt-4 rounded-t-card border border-border`}
    />
  );
}

function ListFooter<TItem>({ query, isTable }: Pick<ItemListProps<TItem>, 'query' | 'isTable'>) {
  return (
    <View style={mergeClasses('pb-4', isTable && 'mx-6')}>
      {query.isFetchingNextPage && <ListSkeleton rowCount={2} />}
      {query.hasNextPage && !query.isFetchingNextPage && (
        <Button
          label="Load more"
          variant="text"
          needsConnection
          onPress={() => query.fetchNextPage?.()}
          style={tw`mt-2 self-center`}
        />
      )}
    </View>
  );
}

/**
 * The screen renders for each refetch and each typed character. The rows follow in the background, so that they delay
 * neither, except that a checkbox changes at once. So does the number of rows: FlashList keeps the indexes of a
 * background render that React discards, and would then read past the end of the previous items.
 */
function useRows<TItem>(props: ItemListProps<TItem>) {
  const deferredProps = useDeferredValue(props);
  const canDefer =
    deferredProps.items.length === props.items.length && deferredProps.selection?.keys === props.selection?.keys;
  const list = canDefer ? deferredProps : props;
  const renderItem = useCallback<ListRenderItem<TItem>>(
    ({ item, index }) => <Item list={list} item={item} index={index} />,
    [list],
  );
  return { data: list.items, keyExtractor: list.getKey, renderItem };
}

/** The virtualized rows of a ListScreen, with paging and pull to refresh. */
export function ItemList<TItem>(props: ItemListProps<TItem>) {
  const { query, isTable, listHeader } = props;
  const rows = useRows(props);
  // The pinned header takes the width of the scrolling content, which a classic scroll bar narrows.
  const content = useMeasuredWidth();
  const hasPinnedHeader = isTable && !listHeader;
  const loadNextPage = () => {
    if (query.hasNextPage && query.fetchStatus === 'idle' && !query.isFetchNextPageError) {
      query.fetchNextPage?.();
    }
  };
  return (
    <View style={tw`flex-1`}>
      {hasPinnedHeader && (
        <View style={[tw`max-w-full`, content.width > 0 && { width: content.width }]}>
          <ListTableHeader list={props} />
        </View>
      )}
      <FlashList
        {...rows}
        ListHeaderComponent={
          <View onLayout={content.onLayout} style={tw`-mt-px pt-px`}>
            {listHeader}
            {isTable && !hasPinnedHeader && <ListTableHeader list={props} />}
          </View>
        }
        ListFooterComponent={<ListFooter query={query} isTable={isTable} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        // The default keeps the first visible row in position, which hides a row that was just added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={useRefreshControl(query.refetch)}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
    </View>
  );
}
