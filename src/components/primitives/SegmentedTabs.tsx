import { ScrollView, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { formatNumber } from '../../utils/money';
import { useScrollEdge } from '../layout/useScrollEdge';
import { mergeClasses, tw } from '../tw';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<TValue extends string> {
  tabs: readonly { value: TValue; label: string; count?: number }[];
  value: TValue;
  onChange: (value: TValue) => void;
  /** A rounded control for use inside content. The default is a strip that runs edge to edge. */
  isInset?: boolean;
}

export function SegmentedTabs<TValue extends string>({ tabs, value, onChange, isInset }: SegmentedTabsProps<TValue>) {
  const isWide = useIsWide();
  const fillsWidth = isInset || !isWide;
  const [frame, content] = [useMeasuredWidth(), useMeasuredWidth()];
  const { onScroll, scrollEdge } = useScrollEdge(frame.width && content.width - frame.width);
  return (
    <View onLayout={frame.onLayout} style={mergeClasses('bg-primarySurface', isInset && 'rounded-card')}>
      <ScrollView
        horizontal
        onScroll={onScroll}
        scrollEventThrottle={100}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={tw`grow`}
      >
        <View
          role="tablist"
          onLayout={content.onLayout}
          style={mergeClasses('grow flex-row gap-1 px-3 py-2', isWide && 'px-6', isInset && 'p-1')}
        >
          {tabs.map(tab => {
            const isSelected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                hitSlop={{ top: 4, bottom: 4 }}
                highlight={isSelected ? 'opacity' : 'light'}
                style={mergeClasses(
                  'min-h-9 items-center justify-center rounded-input px-4',
                  fillsWidth && 'grow px-3',
                  isSelected && 'bg-primary',
                )}
              >
                <Text
                  variant={isWide ? 'body' : 'secondary'}
                  weight={isSelected ? 'medium' : 'regular'}
                  color={isSelected ? 'onPrimary' : 'text'}
                >
                  {tab.count ? `${tab.label} (${formatNumber(tab.count)})` : tab.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
      {scrollEdge}
    </View>
  );
}
