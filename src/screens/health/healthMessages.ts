import { Platform } from 'react-native';
import type { HealthOverlayStatus } from './useHealthOverlay';

export type HealthRowVariant = 'settings' | 'chart';

const LOADING_MESSAGE = 'Reading health data…';
const EMPTY_MESSAGE = 'No recent data';

const UNAVAILABLE_MESSAGE = Platform.select({
  android: 'Health Connect is missing or needs an update',
  default: 'Not available on this device',
});

export const DENIED_MESSAGE = 'Access denied — change in system settings.';

/** iOS reports a denial as empty data, so the hint says where access is shown. */
export const EMPTY_HINT = Platform.select({
  ios: "If you expected some, open Health, tap your picture, then Apps, and check Beltline's access.",
  default:
    "If you expected some, check Beltline's access and that another app records your activity.",
});

/** The line under the row's title. */
export const SUBTITLES: Record<HealthRowVariant, Record<HealthOverlayStatus, string>> = {
  settings: {
    unavailable: UNAVAILABLE_MESSAGE,
    denied: 'Read only',
    off: 'Read only',
    loading: LOADING_MESSAGE,
    empty: EMPTY_MESSAGE,
    ready: 'Read only',
  },
  chart: {
    unavailable: UNAVAILABLE_MESSAGE,
    denied: 'Hidden without access',
    off: 'Exercise and active energy are hidden',
    loading: LOADING_MESSAGE,
    empty: EMPTY_MESSAGE,
    ready: 'Nothing recorded in this range',
  },
};
