import * as v from 'valibot';
import type { Repo } from '../src/db/Repo';
import {
  COLLECTIONS,
  createEmptyRecordSet,
  DEFAULT_SETTINGS,
  getRecordDate,
  UNIQUE_DATE_COLLECTIONS,
} from '../src/domain/records';
import { RECORD_SCHEMAS } from '../src/domain/schemas';

function createInitialState() {
  return { settings: DEFAULT_SETTINGS, records: createEmptyRecordSet(), healthDays: new Map() };
}

function isWithinBounds(date, { from = date, to = date } = {}) {
  return from <= date && date <= to;
}

function getSortKey(record) {
  return [getRecordDate(record), record.timestamp ?? record.createdAt, record.id].join('\0');
}

function compareRecords(first, second) {
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}

function applyCollectionChanges(collection, records, { clear = [], remove = {}, put = {} }) {
  const recordsById = new Map(clear.includes(collection) ? [] : records.map(r => [r.id, r]));
  remove[collection]?.forEach(id => recordsById.delete(id));
  for (const record of put[collection] ?? []) {
    const date = getRecordDate(record);
    const isDateTaken =
      UNIQUE_DATE_COLLECTIONS.includes(collection) &&
      [...recordsById.values()].some(
        other => other.id !== record.id && getRecordDate(other) === date,
      );
    if (isDateTaken) {
      throw new Error(`${collection} already has a record on ${date}.`);
    }
    recordsById.set(record.id, v.parse(RECORD_SCHEMAS[collection], record));
  }
  return [...recordsById.values()].sort(compareRecords);
}

/** A `Repo` that keeps its records in memory. It passes the same contract tests as SQLite. */
export class MemoryRepo implements Repo {
  /** When true, the next write rejects, changes nothing and resets this switch. */
  failNextWrite = false;

  private state = createInitialState();

  async getSettings() {
    return { ...this.state.settings };
  }

  async listRecords(collection, bounds) {
    return this.state.records[collection]
      .filter(record => isWithinBounds(getRecordDate(record), bounds))
      .map(record => ({ ...record }));
  }

  async listDates(collection, query) {
    const records = await this.listRecords(collection, query);
    const dates = [...new Set(records.map(getRecordDate))];
    return (query.order === 'ascending' ? dates : dates.reverse()).slice(0, query.limit);
  }

  async findLatestMeasurement(measure, { to, excludedId } = {}) {
    const measurements = await this.listRecords('measurements', { to });
    return measurements.findLast(item => item[measure] !== null && item.id !== excludedId) ?? null;
  }

  async write(changes) {
    const recordEntries = COLLECTIONS.map(collection => [
      collection,
      applyCollectionChanges(collection, this.state.records[collection], changes),
    ]);
    this.commit({
      records: Object.fromEntries(recordEntries),
      settings: { ...this.state.settings, ...changes.settings },
    });
  }

  async listHealthDays(bounds) {
    return [...this.state.healthDays.values()]
      .filter(day => isWithinBounds(day.date, bounds))
      .sort((first, second) => first.date.localeCompare(second.date));
  }

  async putHealthDays(days) {
    const entries = days.map(day => [day.date, { ...day }]);
    this.commit({ healthDays: new Map([...this.state.healthDays, ...entries]) });
  }

  async eraseAll() {
    this.commit(createInitialState());
  }

  private commit(changedState) {
    if (this.failNextWrite) {
      this.failNextWrite = false;
      throw new Error('The write failed because failNextWrite was set.');
    }
    this.state = { ...this.state, ...changedState };
  }
}
