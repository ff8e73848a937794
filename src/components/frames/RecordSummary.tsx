import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { FactList, renderText } from '../primitives/FactList';
import { Text } from '../primitives/Text';
import { mergeClasses, tw } from '../tw';

interface RecordSummaryProps {
  /** The record's formatted amount, shown large. */
  figure?: ReactNode;
  title?: string;
  /** Usually a status Badge. */
  badge?: ReactNode;
  facts?: ComponentProps<typeof FactList>['facts'];
}

/** The first child of a DetailScreen: a white band on a phone and a card on a wide screen. */
export function RecordSummary({ figure, title, badge, facts, children }: PropsWithChildren<RecordSummaryProps>) {
  const isWide = useIsWide();
  return (
    <View
      style={mergeClasses(
        'gap-2 border-border bg-surface p-4',
        isWide ? 'rounded-card border p-5' : '-mx-4 -mt-3 border-b',
      )}
    >
      <View>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
          {figure
            ? renderText(figure, { variant: 'display' })
            : renderText(title, { variant: 'headline', style: tw`shrink` })}
          {badge}
        </View>
        {figure && title ? <Text variant="subtitle">{title}</Text> : null}
      </View>
      {facts && <FactList facts={facts} />}
      {children}
    </View>
  );
}
