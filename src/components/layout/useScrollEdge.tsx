import { useState } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { shadows } from '../../constants/theme';
import { tw } from '../tw';

/** Less hidden content than this is only padding. */
const MIN_HIDDEN_WIDTH = 12;

const edgeStyle = [
  tw`absolute inset-y-0 right-0 w-6`,
  { boxShadow: shadows.scrollEdge, pointerEvents: 'none' } as const,
];

/**
 * A shadow for the right edge of a horizontal scroll view's parent, shown until the end is reached. `overflowWidth` is
 * the content's width minus the view's.
 */
export function useScrollEdge(overflowWidth: number) {
  const [isAtEnd, setIsAtEnd] = useState(false);
  return {
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsAtEnd(overflowWidth > MIN_HIDDEN_WIDTH && overflowWidth - nativeEvent.contentOffset.x <= MIN_HIDDEN_WIDTH),
    scrollEdge: overflowWidth > MIN_HIDDEN_WIDTH && !isAtEnd && <View style={edgeStyle} />,
  };
}
