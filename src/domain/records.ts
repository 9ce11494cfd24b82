import { nanoid } from 'nanoid/non-secure';
import type { InferOutput } from 'valibot';
import type { IsoDate } from '../utils/dates';
import { getTimestampDate, type Timestamp } from '../utils/timestamps';
import type { UnitSettings } from '../utils/units';
import type { RATINGS, RECORD_SCHEMAS } from './schemas';

/** The user's record collections. Each is a database table and a key of the backup file. */
export const COLLECTIONS = ['measurements', 'meals', 'workouts', 'moods', 'phases'] as const;
export type Collection = (typeof COLLECTIONS)[number];

/** The collections that the Log lists. A phase is a label, not an entry. */
export const ENTRY_COLLECTIONS = ['measurements', 'meals', 'workouts', 'moods'] as const;
export type EntryCollection = (typeof ENTRY_COLLECTIONS)[number];

/** The collections that hold at most one record per date. */
export const UNIQUE_DATE_COLLECTIONS: readonly Collection[] = ['moods', 'phases'];

export type RecordOf<C extends Collection> = InferOutput<(typeof RECORD_SCHEMAS)[C]>;
export type AnyRecord = RecordOf<Collection>;
export type RecordSet = { [C in Collection]: RecordOf<C>[] };

/** A record together with the name of its collection. */
export type TaggedRecord<C extends Collection = Collection> = {
  [K in C]: { collection: K; record: RecordOf<K> };
}[C];

/** A record that the Log lists. */
export type Entry = TaggedRecord<EntryCollection>;

export type Measurement = RecordOf<'measurements'>;
export type Meal = RecordOf<'meals'>;
export type Workout = RecordOf<'workouts'>;
export type Mood = RecordOf<'moods'>;
export type Phase = RecordOf<'phases'>;

export type MealSlot = NonNullable<Meal['slot']>;
export type WorkoutType = Workout['type'];
export type PhaseKind = Phase['kind'];
export type Rating = (typeof RATINGS)[number];

export interface RecordMetadata {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** The fields of a record that the user enters. */
export type RecordFields<R extends RecordMetadata> = Omit<R, keyof RecordMetadata>;

export interface Settings extends UnitSettings {
  healthOverlay: boolean;
  onboarded: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  weightUnit: 'kg',
  lengthUnit: 'cm',
  healthOverlay: false,
  onboarded: false,
};

/** One cached day of the phone's health store. Null means unknown, never zero. */
export interface HealthDaily {
  date: IsoDate;
  exerciseMin: number | null;
  activeEnergyKcal: number | null;
  fetchedAt: Timestamp;
}

/** Changes that are applied atomically, in the order of these fields. */
export interface ChangeSet {
  /** Collections to empty. */
  clear?: readonly Collection[];
  /** Ids to delete. An unknown id is ignored. */
  remove?: { [C in Collection]?: readonly string[] };
  /** Records to insert, or to overwrite when their id exists. */
  put?: Partial<RecordSet>;
  settings?: Partial<Settings>;
}

export function createEmptyRecordSet(): RecordSet {
  return { measurements: [], meals: [], workouts: [], moods: [], phases: [] };
}

/** Returns the metadata of a new record or, given `existing`, of its next revision. */
export function createMetadata(now: Date, existing?: RecordMetadata): RecordMetadata {
  const updatedAt = now.toISOString();
  return { id: existing?.id ?? nanoid(), createdAt: existing?.createdAt ?? updatedAt, updatedAt };
}

export function getRecordDate(record: AnyRecord): IsoDate {
  if ('timestamp' in record) {
    return getTimestampDate(record.timestamp);
  }
  return 'date' in record ? record.date : record.startDate;
}
