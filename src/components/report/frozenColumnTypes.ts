import type { ReactElement, ReactNode } from 'react';
import type { RefreshControlProps, ScrollViewProps, StyleProp, ViewProps, ViewStyle } from 'react-native';

export interface FrozenColumnListProps<Item> {
  label: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Stays at the top while the items scroll. */
  header: ReactElement;
  footer?: ReactElement;
  /** The least width of a row. The list scrolls sideways when it is narrower. */
  contentWidth: number;
  onScroll?: ScrollViewProps['onScroll'];
  refreshControl?: ReactElement<RefreshControlProps>;
}

export interface FrozenCellProps {
  role?: ViewProps['role'];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
