import * as v from 'valibot';
import { healthCoverageSchema } from '../domain/healthCache';
import {
  durationSchema,
  ratingSchema,
  timestampSchema,
  workoutTypeSchema,
} from '../domain/schemas';

/** The subset of AsyncStorage that preferences use. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const PREFERENCE_SCHEMAS = {
  lastWorkout: v.object({
    type: workoutTypeSchema,
    durationMin: v.nullable(durationSchema),
    effort: v.nullable(ratingSchema),
  }),
  lastExportAt: timestampSchema,
  healthCoverage: v.nullable(healthCoverageSchema),
};

type PreferenceKey = keyof typeof PREFERENCE_SCHEMAS;
export type PreferenceValue<K extends PreferenceKey> = v.InferOutput<
  (typeof PREFERENCE_SCHEMAS)[K]
>;

/** Small values that are not part of the user's records or of a backup. */
export class Preferences {
  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns null when `key` is unset or its stored value is invalid. */
  async get<K extends PreferenceKey>(key: K): Promise<PreferenceValue<K> | null> {
    const schema = v.pipe(v.string(), v.parseJson(), PREFERENCE_SCHEMAS[key]);
    const result = v.safeParse(schema, await this.storage.getItem(key));
    return result.success ? result.output : null;
  }

  set<K extends PreferenceKey>(key: K, value: PreferenceValue<K>): Promise<void> {
    return this.storage.setItem(key, JSON.stringify(value));
  }

  async clear(): Promise<void> {
    await Promise.all(Object.keys(PREFERENCE_SCHEMAS).map(key => this.storage.removeItem(key)));
  }
}
