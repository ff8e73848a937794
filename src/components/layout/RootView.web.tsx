import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { tw } from '../tw';

/** In a browser only the bottom sheet uses Gesture Handler, and it has a gesture root of its own. */
export function RootView({ children }: PropsWithChildren) {
  return <View style={tw`flex-1`}>{children}</View>;
}
