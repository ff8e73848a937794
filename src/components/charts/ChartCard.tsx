import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '../primitives/Card';
import { SectionHeading, type SectionHeadingProps } from '../primitives/SectionHeading';
import { Text } from '../primitives/Text';

export function ChartCard({
  children,
  description,
  ...headingProps
}: PropsWithChildren<SectionHeadingProps & { description?: string }>) {
  return (
    <Card>
      <View>
        <SectionHeading {...headingProps} />
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {children}
    </Card>
  );
}
