import { FlatList, View, type ViewStyle } from 'react-native';
import type { FrozenCellProps, FrozenColumnListProps } from './frozenColumnTypes';

// CSS that react-native-web passes through, but that React Native's types lack.
const scrollBothWaysStyle = { overflowX: 'auto', flexGrow: 0 } as ViewStyle;
const stickyLeftStyle = { position: 'sticky', left: 0, zIndex: 1 } as unknown as ViewStyle;

/** A browser scrolls one element both ways and pins cells itself; following its scroll events would lag. */
export function FrozenColumnList<Item>(props: FrozenColumnListProps<Item>) {
  return (
    <FlatList
      role="table"
      aria-label={props.label}
      tabIndex={0}
      data={props.items}
      keyExtractor={props.getKey}
      renderItem={({ item }) => props.renderItem(item)}
      initialNumToRender={30}
      windowSize={7}
      ListHeaderComponent={props.header}
      stickyHeaderIndices={[0]}
      ListFooterComponent={props.footer}
      onScroll={props.onScroll}
      style={scrollBothWaysStyle}
      contentContainerStyle={{ minWidth: props.contentWidth }}
    />
  );
}

export function FrozenCell({ style, ...props }: FrozenCellProps) {
  return <View {...props} style={[style, stickyLeftStyle]} />;
}
