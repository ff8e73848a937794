import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card, SectionHeading, Text, tw, type IconName } from '../../../components';

/** A titled card of edge-to-edge rows. */
export function RowsCard(props: PropsWithChildren<{ title: string; icon: IconName; description?: string }>) {
  return (
    <Card isPadded={false} style={tw`gap-0 overflow-hidden`}>
      <View style={tw`border-b border-border px-4 py-3`}>
        <SectionHeading title={props.title} icon={props.icon} />
        {props.description && <Text variant="secondary">{props.description}</Text>}
      </View>
      {/* The negative margin hides the last row's divider. */}
      <View style={tw`-mb-px`}>{props.children}</View>
    </Card>
  );
}
