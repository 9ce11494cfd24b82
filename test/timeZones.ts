export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/** Zones west and east of UTC, with northern and southern DST, and with a half-hour offset. */
export const TIME_ZONES = [
  DEFAULT_TIME_ZONE,
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Asia/Kolkata',
];

/** Sets the device's time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  globalThis.setTimeZone(timeZone);
}
