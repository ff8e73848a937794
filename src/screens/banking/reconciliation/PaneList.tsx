import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  getListItems,
  ListSkeleton,
  QueryBoundary,
  ScrollBody,
  tw,
  useRefreshControl,
  type EmptyStateProps,
} from '../../../components';
import type { ListQuery } from '../../../components/lists/listQuery';

interface PaneListProps<TItem> {
  query: ListQuery<TItem>;
  renderItem: (item: TItem, index: number) => ReactElement;
  empty: EmptyStateProps;
  /** Kept in view. */
  activeIndex?: number;
}

/** One side's paged lines, with every state. */
export function PaneList<TItem extends { id: string }>({
  query,
  renderItem,
  empty,
  activeIndex,
}: PaneListProps<TItem>) {
  const list = useRef<FlashListRef<TItem>>(null);
  const refreshControl = useRefreshControl(query.refetch);
  const items = getListItems(query.data);
  useEffect(() => {
    if (activeIndex !== undefined) {
      void list.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5 });
    }
  }, [activeIndex]);

  if (items.length === 0) {
    return (
      <ScrollBody isPadded={false} onRefresh={query.refetch}>
        <QueryBoundary isCompact query={query} skeleton={<ListSkeleton />} empty={empty} isEmpty={() => true}>
          {() => null}
        </QueryBoundary>
      </ScrollBody>
    );
  }
  return (
    <View style={tw`flex-1`}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rowCount={2} /> : <View style={tw`h-3`} />}
        onEndReached={() => query.hasNextPage && query.fetchStatus === 'idle' && query.fetchNextPage?.()}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        tabIndex={0}
      />
    </View>
  );
}
