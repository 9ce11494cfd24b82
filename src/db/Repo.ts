import type { Measure } from '../domain/measures';
import type {
  ChangeSet,
  Collection,
  HealthDaily,
  Measurement,
  RecordOf,
  Settings,
} from '../domain/records';
import type { DateRange, IsoDate } from '../utils/dates';

/** Inclusive bounds. An omitted bound is open. */
export type DateBounds = Partial<DateRange>;

export interface DateQuery extends DateBounds {
  order: 'ascending' | 'descending';
  limit: number;
}

export interface LatestMeasurementQuery {
  to?: IsoDate;
  excludedId?: string;
}

/**
 * Stores and fetches records. It holds no calculation. A failed operation rejects and leaves the
 * stored data unchanged.
 */
export interface Repo {
  getSettings(): Promise<Settings>;

  /** Returns records ordered by date, then by `timestamp` (or else `createdAt`), then by id. */
  listRecords<C extends Collection>(collection: C, bounds?: DateBounds): Promise<RecordOf<C>[]>;

  /** Returns up to `query.limit` distinct dates on which `collection` has a record. */
  listDates(collection: Collection, query: DateQuery): Promise<IsoDate[]>;

  /** Returns the last measurement, in `listRecords` order, that has a value for `measure`. */
  findLatestMeasurement(
    measure: Measure,
    query?: LatestMeasurementQuery,
  ): Promise<Measurement | null>;

  /** Applies `changes` in one transaction. Rejects when a record violates a constraint. */
  write(changes: ChangeSet): Promise<void>;

  /** Returns cached days in date order. */
  listHealthDays(bounds?: DateBounds): Promise<HealthDaily[]>;

  /** Inserts each day, or overwrites the cached day with the same date. */
  putHealthDays(days: readonly HealthDaily[]): Promise<void>;

  /** Empties every table and restores the default settings, in one transaction. */
  eraseAll(): Promise<void>;
}
