import fc from 'fast-check';
import { DEFAULT_TIME_ZONE, setTimeZone } from './timeZones';

const DEVICE_LOCALE = 'en-GB';

fc.configureGlobal({ seed: 20270110 });

// Dates follow the device's locale, so the tests fix it instead of inheriting the computer's.
Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
  constructor(locales = DEVICE_LOCALE, options) {
    super(locales, options);
  }
};

setTimeZone(DEFAULT_TIME_ZONE);
afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
