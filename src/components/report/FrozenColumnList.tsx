import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useState } from 'react';
import { Animated, View } from 'react-native';
import { tw } from '../tw';
import type { FrozenCellProps, FrozenColumnListProps } from './frozenColumnTypes';

const ScrollOffsetContext = createContext(new Animated.Value(0));

/** A virtualized list that scrolls both ways, while its header and each row's FrozenCell stay in view. */
export function FrozenColumnList<Item>(props: FrozenColumnListProps<Item>) {
  const [scrollOffset] = useState(() => new Animated.Value(0));
  return (
    <ScrollOffsetContext.Provider value={scrollOffset}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        contentContainerStyle={tw`grow`}
        aria-label={props.label}
        scrollEventThrottle={1}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollOffset } } }], {
          useNativeDriver: true,
          listener: props.onScroll,
        })}
      >
        <View style={[tw`grow`, { width: props.contentWidth }]}>
          {props.header}
          <FlashList
            data={props.items}
            keyExtractor={props.getKey}
            renderItem={({ item }) => props.renderItem(item)}
            ListFooterComponent={props.footer}
            refreshControl={props.refreshControl}
          />
        </View>
      </Animated.ScrollView>
    </ScrollOffsetContext.Provider>
  );
}

/** Moves with the sideways scroll on the native thread, so that it appears to stand still. */
export function FrozenCell({ style, ...props }: FrozenCellProps) {
  const translateX = useContext(ScrollOffsetContext);
  return <Animated.View {...props} style={[style, tw`z-10`, { transform: [{ translateX }] }]} />;
}
