import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Text>Ledgerspan</Text>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
