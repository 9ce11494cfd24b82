import type { HealthReading } from '../domain/healthCache';
import type { IsoDate } from '../utils/dates';

/** Read-only access to the phone's health store. */
export interface HealthSource {
  isAvailable(): Promise<boolean>;
  /** Shows the system's permission prompt. iOS does not reveal a denial and reports `granted`. */
  requestAccess(): Promise<'granted' | 'denied'>;
  /** Reports the current access without showing a prompt. */
  hasAccess(): Promise<boolean>;
  /** Returns totals per local day, from `from` to `to` inclusive. Days without data are omitted. */
  readDaily(from: IsoDate, to: IsoDate): Promise<HealthReading[]>;
  /** Opens the system screen on which the user can change access. */
  openSettings(): Promise<void>;
}
