import { Platform } from 'react-native';
import type { HealthOverlayStatus } from './useHealthOverlay';

export type HealthRowVariant = 'settings' | 'chart';

const LOADING_MESSAGE = 'Reading health data…';

const UNAVAILABLE_MESSAGE = Platform.select({
  android: 'Health Connect is missing on this phone or needs an update.',
  default: "Health data isn't available on this device.",
});

export const DENIED_MESSAGE = 'Access denied — change in system settings.';

/** iOS reports a denial as empty data, so the message says where access is shown. */
export const EMPTY_MESSAGE = Platform.select({
  ios: "If you expected some, open Health, tap your picture, then Apps, and check Beltline's access.",
  default: "If you expected some, check Beltline's access and that another app records it.",
});

/** The line under the row's title. */
export const SUBTITLES: Record<HealthRowVariant, Record<HealthOverlayStatus, string>> = {
  settings: {
    unavailable: UNAVAILABLE_MESSAGE,
    denied: 'Read only',
    off: 'Read only',
    loading: LOADING_MESSAGE,
    empty: 'No health data found',
    ready: 'Read only',
  },
  chart: {
    unavailable: UNAVAILABLE_MESSAGE,
    denied: 'Hidden without access',
    off: 'Off, so exercise minutes and active energy are hidden.',
    loading: LOADING_MESSAGE,
    empty: 'No health data found',
    ready: 'No health data in this range',
  },
};
