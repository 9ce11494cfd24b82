import { listDatesAcross, loadRecordSet } from '../../db/queries';
import type { Repo } from '../../db/Repo';
import { buildLogItems, type LogItem } from '../../domain/logItems';
import { ENTRY_COLLECTIONS, type EntryCollection } from '../../domain/records';
import { addDays, type IsoDate } from '../../utils/dates';

export type LogFilter = EntryCollection | 'all';

export interface LogPage {
  items: LogItem[];
  /** The last date of the next, older page. Undefined on the final page. */
  nextDate?: IsoDate;
}

const DAYS_PER_PAGE = 21;

/** Loads the latest `DAYS_PER_PAGE` days with entries, up to `lastDate` or else without a bound. */
export async function loadLogPage(
  repo: Repo,
  filter: LogFilter,
  lastDate: IsoDate | null,
): Promise<LogPage> {
  const collections = filter === 'all' ? ENTRY_COLLECTIONS : [filter];
  const to = lastDate ?? undefined;
  const dates = await listDatesAcross(repo, collections, {
    to,
    order: 'descending',
    limit: DAYS_PER_PAGE + 1,
  });
  const nextDate = dates[DAYS_PER_PAGE];
  const from = nextDate && addDays(nextDate, 1);
  return { items: buildLogItems(await loadRecordSet(repo, { from, to }, collections)), nextDate };
}
