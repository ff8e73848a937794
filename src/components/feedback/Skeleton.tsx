import type { PropsWithChildren } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useGutter } from '../../hooks/useIsWide';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { Card } from '../primitives/Card';
import { tw } from '../tw';
import { PulsingView } from './PulsingView';

const TITLE_WIDTHS = ['46%', '62%', '38%', '54%'] as const;

/** A gray block that stands for content that is loading. */
export function Skeleton({ width = '100%', height = 12 }: { width?: DimensionValue; height?: number }) {
  return <View style={[tw`rounded-input bg-border`, { width, height }]} />;
}

/** Pulses the skeletons inside it and announces them once. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const isMotionReduced = useReducedMotion();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={tw`shrink overflow-hidden`}>
      {isMotionReduced ? children : <PulsingView>{children}</PulsingView>}
    </View>
  );
}

function SkeletonLines({ index }: { index: number }) {
  return (
    <View style={tw`gap-2.5`}>
      <View style={tw`flex-row justify-between`}>
        <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
        <Skeleton width={72} height={14} />
      </View>
      <Skeleton width="30%" height={10} />
    </View>
  );
}

export function ListSkeleton({ rowCount = 8 }: { rowCount?: number }) {
  const gutter = useGutter();
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[tw`border-b border-border bg-surface py-3.5`, { paddingHorizontal: gutter }]}>
          <SkeletonLines index={index} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function CardSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <SkeletonGroup>
      <View style={tw`gap-3`}>
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index} style={tw`gap-5 p-4`}>
            <SkeletonLines index={index} />
            <SkeletonLines index={index + 1} />
          </Card>
        ))}
      </View>
    </SkeletonGroup>
  );
}
