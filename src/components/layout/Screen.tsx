import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsWide } from '../../hooks/useIsWide';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { HistorySheet, type RecordKey } from '../history/HistorySheet';
import { mergeClasses, tw } from '../tw';
import { AppBar, type AppBarProps } from './AppBar';
import { AppChromeContext, RecordPaneContext } from './contexts';

export interface ScreenProps extends AppBarProps {
  /** Fills the space between `header` and `footer`. Wrap it in ScrollBody unless it scrolls by itself. */
  children: ReactNode;
  /** Pinned under the app bar: a ContextStrip, SegmentedTabs or Banner. */
  header?: ReactNode;
  /** Pinned at the bottom: a TotalBar, BulkBar or ActionBar. */
  footer?: ReactNode;
  /** The query's `dataUpdatedAt`, which the offline banner shows. */
  dataUpdatedAt?: number;
  /** The record that the screen shows. Adds a History button, which opens its audit events. */
  history?: RecordKey | false;
}

/** The app bar, offline banner, safe areas and keyboard avoidance that every screen has. */
export function Screen({ children, header, footer, dataUpdatedAt, history, ...appBarProps }: ScreenProps) {
  const historySheet = useDisclosure();
  const historyAction = history && ({ label: 'History', icon: 'history', onPress: historySheet.open } as const);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { banner } = useContext(AppChromeContext);
  const isInPane = useContext(RecordPaneContext) !== null;
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined && !isWide;
  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-background`}>
      <AppBar {...appBarProps} actions={[...(appBarProps.actions ?? []), historyAction]} />
      {history && <HistorySheet record={history} subtitle={appBarProps.title} {...historySheet.props} />}
      {!isInPane && banner}
      {!isInPane && <OfflineBanner dataUpdatedAt={dataUpdatedAt} />}
      <View style={[tw`flex-1`, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {header}
        <View style={tw`flex-1`}>{children}</View>
        {footer}
      </View>
      {!hasTabBar && !isInPane && (
        <View style={[mergeClasses(Boolean(footer) && 'bg-surface'), { height: insets.bottom }]} />
      )}
    </KeyboardAvoidingView>
  );
}
