import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { CONTAINER_OPTIONS } from './containerOptions';

const Stack = createNativeStackNavigator();

/** Holds a screen that comes before the books. It leaves the URL alone, so that a link opens after signing in. */
export function StartNavigator({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <NavigationContainer {...CONTAINER_OPTIONS}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start" options={{ title }}>
          {() => children}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
