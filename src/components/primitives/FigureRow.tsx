import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { tw } from '../tw';

interface FigureRowProps {
  figure: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A label with a figure at its right. A figure that would leave the label under 112 px moves to the next line. */
export function FigureRow({ figure, style, children }: PropsWithChildren<FigureRowProps>) {
  return (
    <View style={[tw`flex-row flex-wrap items-start justify-end gap-x-3`, style]}>
      <View style={tw`w-28 grow`}>{children}</View>
      {figure}
    </View>
  );
}
