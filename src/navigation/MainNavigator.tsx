import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Activity } from 'react';
import { Platform, View } from 'react-native';
import { tw } from '../components';
import { AppFrame } from './AppFrame';
import { ROUTE_NAMES, ROUTES } from './routes';
import { RouteScreen } from './RouteScreen';
import { getRouteName, getSectionScreenName } from './sections';
import { TabBar } from './TabBar';
import { useVisibleMenu } from './visibleMenu';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

// The browser gets a history entry only when the tab history grows, so there it must keep repeated visits.
const TAB_BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history';

function SectionStack({ route }: { route: { name: string } }) {
  const isFocused = useIsFocused();
  return (
    // The role must not depend on the focus: on the web it selects the element, and another element remounts the stack.
    <View role="main" style={tw`flex-1`}>
      <Stack.Navigator
        initialRouteName={getRouteName(route.name)}
        screenOptions={{ headerShown: false }}
        // A hidden section keeps its state but stops its queries, which refetch when it is shown again.
        screenLayout={({ children }) => <Activity mode={isFocused ? 'visible' : 'hidden'}>{children}</Activity>}
      >
        {ROUTE_NAMES.map(name => (
          <Stack.Screen key={name} name={name} component={RouteScreen} options={{ title: ROUTES[name].title }} />
        ))}
      </Stack.Navigator>
    </View>
  );
}

export function MainNavigator() {
  const { sections } = useVisibleMenu();
  return (
    <Tabs.Navigator
      backBehavior={TAB_BACK_BEHAVIOR}
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => <TabBar state={state} navigation={navigation} />}
      layout={({ state, navigation, children }) => (
        <AppFrame state={state} navigation={navigation}>
          {children}
        </AppFrame>
      )}
    >
      {sections.map(section => (
        <Tabs.Screen key={section} name={getSectionScreenName(section)} component={SectionStack} />
      ))}
    </Tabs.Navigator>
  );
}
