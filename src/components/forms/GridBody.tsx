import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Holds a LineGrid's rows. Only a browser needs styles that limit their layout and paint. */
export function GridBody({ children }: PropsWithChildren) {
  return <View>{children}</View>;
}
