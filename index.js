// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { nativeServices } from './src/services/native/nativeServices';

// Babel replaces this with the variable's value at build time.
const apiBaseUrl = process.env.LEDGERSPAN_API_URL;

function Root() {
  return <App services={nativeServices} apiBaseUrl={apiBaseUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
