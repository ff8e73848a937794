import { useState, type PropsWithChildren } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { useGutter, useIsWide } from '../../hooks/useIsWide';
import { mergeClasses, tw } from '../tw';

/** A pull-to-refresh control that spins only for the user's own pull, not for background refetches. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  const refreshData = () => {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}

export interface ScrollBodyProps {
  onRefresh?: () => Promise<unknown>;
  /** Set to false when the children run edge to edge. */
  isPadded?: boolean;
  /** Limits the content to a readable column on a wide screen. */
  isNarrow?: boolean;
}

/** Scrolling content with the screen's gutter and an even gap between children. */
export function ScrollBody({ children, onRefresh, isPadded = true, isNarrow }: PropsWithChildren<ScrollBodyProps>) {
  const gutter = useGutter();
  const isWide = useIsWide();
  return (
    <ScrollView
      style={tw`flex-1`}
      contentContainerStyle={[tw`grow`, isPadded && { paddingHorizontal: gutter, paddingVertical: gutter - 4 }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      tabIndex={0}
    >
      <View
        style={[
          mergeClasses('w-full grow self-center', isPadded && (isWide ? 'gap-4' : 'gap-3')),
          isNarrow && { maxWidth: sizes.contentMaxWidth },
        ]}
      >
        {children}
      </View>
    </ScrollView>
  );
}
