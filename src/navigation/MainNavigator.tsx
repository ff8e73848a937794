import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { AppFrame } from './AppFrame';
import { ROUTE_NAMES, ROUTES } from './routes';
import { RouteScreen } from './RouteScreen';
import { getRouteName, getSectionScreenName } from './sections';
import { ScreenActivity, SectionSwitcher, SectionView } from './sectionViews';
import { TabBar } from './TabBar';
import { useEarlySectionSwitch } from './useEarlySectionSwitch';
import type { TabLayoutProps } from './useSectionControls';
import { useVisibleMenu } from './visibleMenu';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

// The browser gets a history entry only when the tab history grows, so there it must keep repeated visits.
const TAB_BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history';

function renderScreenLayout({ children }: PropsWithChildren) {
  return <ScreenActivity>{children}</ScreenActivity>;
}

function SectionStack({ route }: { route: { name: string } }) {
  return (
    <SectionView>
      <Stack.Navigator
        initialRouteName={getRouteName(route.name)}
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        {ROUTE_NAMES.map(name => (
          <Stack.Screen key={name} name={name} component={RouteScreen} options={{ title: ROUTES[name].title }} />
        ))}
      </Stack.Navigator>
    </SectionView>
  );
}

function TabLayout(navigatorProps: TabLayoutProps) {
  const props = useEarlySectionSwitch(navigatorProps);
  return (
    <AppFrame state={props.state} navigation={props.navigation}>
      <SectionSwitcher {...props} />
    </AppFrame>
  );
}

export function MainNavigator() {
  const { sections } = useVisibleMenu();
  return (
    <Tabs.Navigator
      backBehavior={TAB_BACK_BEHAVIOR}
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => <TabBar state={state} navigation={navigation} />}
      layout={props => <TabLayout {...props} />}
    >
      {sections.map(section => (
        <Tabs.Screen key={section} name={getSectionScreenName(section)} component={SectionStack} />
      ))}
    </Tabs.Navigator>
  );
}
