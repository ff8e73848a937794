import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card, tw } from '../../components';

/** A card of edge-to-edge rows that fills the height of its column. */
export function RowsCard({ children }: PropsWithChildren) {
  return (
    <Card isPadded={false} style={tw`grow`}>
      {/* The negative margin hides the last row's divider. */}
      <View style={tw`-mb-px grow`}>{children}</View>
    </Card>
  );
}
