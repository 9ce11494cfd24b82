import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, Platform } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { systemClock } from './src/services/Clock';
import { AndroidDateField } from './src/services/native/AndroidDateField';
import { healthConnectSource } from './src/services/native/healthConnectSource';
import { healthKitSource } from './src/services/native/healthKitSource';
import { IosDateField } from './src/services/native/IosDateField';
import { nativeFileTransfer } from './src/services/native/nativeFileTransfer';
import { nativeHaptics } from './src/services/native/nativeHaptics';
import { openNativeRepo } from './src/services/native/openNativeRepo';
import { Preferences } from './src/services/Preferences';

const isIos = Platform.OS === 'ios';

/** @type {import('./src/services/Services').Services} */
const services = {
  openRepo: openNativeRepo,
  clock: systemClock,
  files: nativeFileTransfer,
  haptics: nativeHaptics,
  health: isIos ? healthKitSource : healthConnectSource,
  preferences: new Preferences(AsyncStorage),
  DateField: isIos ? IosDateField : AndroidDateField,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
