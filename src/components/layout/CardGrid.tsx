import { Children, isValidElement, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { useGutter, useIsWide } from '../../hooks/useIsWide';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { tw } from '../tw';
import { IsGridItemContext } from './contexts';

interface CardGridProps {
  /** About 150 for KPI tiles, 100 for stat tiles and 400 for charts. It grows with the system's text size. */
  minItemWidth?: number;
  maxColumnCount?: number;
}

/** Lays its children out in equal columns, as many as fit. Cards in one row have the same height. */
export function CardGrid({ children, minItemWidth = 320, maxColumnCount = 6 }: PropsWithChildren<CardGridProps>) {
  const isWide = useIsWide();
  const window = useWindowDimensions();
  const estimatedWidth = window.width - 2 * useGutter() - (isWide ? sizes.sidebarWidth : 0);
  const { width, onLayout } = useMeasuredWidth();
  const items = Children.toArray(children);
  const gap = isWide ? 16 : 12;
  const fittingCount = Math.floor(((width || estimatedWidth) + gap) / (minItemWidth * window.fontScale + gap));
  const rowCount = Math.ceil(items.length / Math.max(1, Math.min(fittingCount, maxColumnCount)));
  const columnCount = Math.ceil(items.length / rowCount);
  // The basis is just too wide for one more column; growing then fills each row exactly, including the last.
  const itemStyle = { flexGrow: 1, flexBasis: `${100 / (columnCount + 1) + 0.1}%`, minWidth: 0 } as const;
  return (
    <View onLayout={onLayout} style={[tw`flex-row flex-wrap`, { gap }]}>
      {items.map((item, index) => (
        <View key={isValidElement(item) ? item.key : index} style={itemStyle}>
          <IsGridItemContext.Provider value>{item}</IsGridItemContext.Provider>
        </View>
      ))}
    </View>
  );
}
