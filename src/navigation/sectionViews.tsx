import { useIsFocused } from '@react-navigation/native';
import { Activity, createContext, useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { tw } from '../components';
import type { TabLayoutProps } from './useSectionControls';

const IsSectionActiveContext = createContext(true);

/** Shows the focused section and the tab bar. On a phone, that is the tab navigator's own view. */
export function SectionSwitcher({ children }: TabLayoutProps) {
  return children;
}

/** Goes around a section's stack. */
export function SectionView({ children }: PropsWithChildren) {
  return (
    <View role="main" style={tw`flex-1`}>
      <IsSectionActiveContext.Provider value={useIsFocused()}>{children}</IsSectionActiveContext.Provider>
    </View>
  );
}

/** Goes around each screen. In a hidden section it keeps its state and stops its queries, which refetch when shown. */
export function ScreenActivity({ children }: PropsWithChildren) {
  return <Activity mode={useContext(IsSectionActiveContext) ? 'visible' : 'hidden'}>{children}</Activity>;
}
