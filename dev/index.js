import 'react-native-get-random-values';
import { AppRegistry, Platform } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { nativeServices } from '../src/services/native/nativeServices';
import { DemoLogins } from './app/DemoLogins';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const host = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';
const apiBaseUrl = process.env.LEDGERSPAN_API_URL || `http://${host}:${process.env.API_PORT || 8080}`;
const mailUrl = `http://${host}:${process.env.MAIL_WEB_PORT || 1080}`;

function Root() {
  return <App services={nativeServices} apiBaseUrl={apiBaseUrl} signInFooter={<DemoLogins mailUrl={mailUrl} />} />;
}

AppRegistry.registerComponent(appName, () => Root);
