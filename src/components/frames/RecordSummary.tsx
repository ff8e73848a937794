import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { FactGrid, renderText } from '../primitives/FactList';
import { Text } from '../primitives/Text';
import { mergeClasses, tw } from '../tw';

/** What fits a small phone at the display size with enlarged text. */
const MAX_DISPLAY_FIGURE_LENGTH = 15;

interface RecordSummaryProps {
  /** The record's formatted amount, shown large. */
  figure?: ReactNode;
  title?: string;
  /** Usually a status Badge. */
  badge?: ReactNode;
  facts?: ComponentProps<typeof FactGrid>['facts'];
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
            ? renderText(figure, {
                variant:
                  typeof figure === 'string' && figure.length > MAX_DISPLAY_FIGURE_LENGTH && !isWide
                    ? 'headline'
                    : 'display',
              })
            : renderText(title, { variant: 'headline', style: tw`shrink` })}
          {badge}
        </View>
        {figure && title ? <Text variant="subtitle">{title}</Text> : null}
      </View>
      {facts && <FactGrid facts={facts} />}
      {children}
    </View>
  );
}
