import type { ComponentType } from 'react';
import type { Repo } from '../db/Repo';
import type { Clock } from './Clock';
import type { DateFieldProps } from './DateField';
import type { FileTransfer } from './FileTransfer';
import type { Haptics } from './Haptics';
import type { HealthSource } from './HealthSource';
import type { Preferences } from './Preferences';

/** Everything that `App` needs from its platform. Each entry point supplies its own. */
export interface Services {
  /** Opens and migrates the database. It may be called again after it rejects. */
  openRepo(): Promise<Repo>;
  clock: Clock;
  files: FileTransfer;
  haptics: Haptics;
  health: HealthSource;
  preferences: Preferences;
  DateField: ComponentType<DateFieldProps>;
}
