import { FakeHealthSource } from '../../../dev/services/FakeHealthSource';
import { buildHealthDay, TODAY } from '../../../test/builders';
import { createSqlRepo } from '../../../test/database';
import { createMemoryStorage } from '../../../test/services';
import { Preferences } from '../Preferences';
import { syncHealthCache } from '../syncHealthCache';

const RECENT_RANGE = ['2026-12-14', TODAY];
const NEWER_CHUNK = ['2026-06-15', '2026-12-13'];
const OLDER_CHUNK = ['2026-03-30', '2026-06-14'];

async function createFixture() {
  const repo = await createSqlRepo();
  await repo.write({ settings: { healthOverlay: true } });
  const health = new FakeHealthSource();
  const services = {
    health,
    clock: { getNow: () => new Date(`${TODAY}T09:00:00`) },
    preferences: new Preferences(createMemoryStorage()),
  };
  const controller = new AbortController();
  const onCacheChange = jest.fn();
  const readDaily = jest.spyOn(health, 'readDaily');

  function runSync(firstEntryDate = '2026-04-01') {
    readDaily.mockClear();
    onCacheChange.mockClear();
    const { signal } = controller;
    return syncHealthCache({ repo, services, firstEntryDate, signal, onCacheChange });
  }

  /** Runs `action` while the read of `range` is in flight, the next time that it is read. */
  function interruptRead([interruptedFrom], action) {
    readDaily.mockImplementation(async (from, to) => {
      if (from === interruptedFrom) {
        readDaily.mockImplementation(FakeHealthSource.prototype.readDaily);
        await action();
      }
      return FakeHealthSource.prototype.readDaily.call(health, from, to);
    });
  }

  return { repo, ...services, controller, onCacheChange, readDaily, runSync, interruptRead };
}

function throwQuotaError() {
  throw new Error('Quota exceeded');
}

test('reads the recent days first, then the history in chunks', async () => {
  const { readDaily, runSync } = await createFixture();

  await runSync();

  expect(readDaily.mock.calls).toEqual([RECENT_RANGE, NEWER_CHUNK, OLDER_CHUNK]);
});

test('caches every day from the week of the first entry to today', async () => {
  const { repo, health, runSync } = await createFixture();

  await runSync();

  expect(await repo.listHealthDays()).toMatchObject(await health.readDaily('2026-03-30', TODAY));
});

test.each(['granted', 'empty'])('a second sync reads only the recent days (%s)', async mode => {
  const { health, readDaily, runSync } = await createFixture();
  health.mode = mode;
  await runSync();

  await runSync();

  expect(readDaily.mock.calls).toEqual([RECENT_RANGE]);
});

test('an earlier first entry adds only the days before the cached history', async () => {
  const { readDaily, runSync } = await createFixture();
  await runSync();

  await runSync('2026-03-04');

  expect(readDaily.mock.calls).toEqual([RECENT_RANGE, ['2026-03-02', '2026-03-29']]);
});

test('history that read as empty is read again once data appears', async () => {
  const { health, readDaily, runSync } = await createFixture();
  health.mode = 'empty';
  await runSync();
  health.mode = 'granted';

  await runSync();

  expect(readDaily.mock.calls).toEqual([RECENT_RANGE, NEWER_CHUNK, OLDER_CHUNK]);
});

test('reports one change for the recent days and one for ten years of history', async () => {
  const { onCacheChange, runSync } = await createFixture();

  await runSync('2017-01-10');

  expect(onCacheChange).toHaveBeenCalledTimes(2);
});

test('reports no change when the store has nothing new', async () => {
  const { onCacheChange, runSync } = await createFixture();
  await runSync();

  await runSync();

  expect(onCacheChange).not.toHaveBeenCalled();
});

test('an empty read erases nothing', async () => {
  const { repo, health, runSync } = await createFixture();
  await repo.putHealthDays([buildHealthDay()]);
  health.mode = 'empty';

  await runSync();

  expect(await repo.listHealthDays()).toEqual([buildHealthDay()]);
});

test('a failed read erases nothing', async () => {
  const { repo, runSync, interruptRead } = await createFixture();
  await repo.putHealthDays([buildHealthDay()]);
  interruptRead(RECENT_RANGE, throwQuotaError);

  await expect(runSync()).rejects.toThrow('Quota exceeded');

  expect(await repo.listHealthDays()).toEqual([buildHealthDay()]);
});

test.each([
  ['granted', true],
  ['empty', false],
])('in mode %s, the result for recent data is %s', async (mode, hasRecentData) => {
  const { health, runSync } = await createFixture();
  health.mode = mode;

  expect(await runSync()).toBe(hasRecentData);
});

test('a failed back-fill reports the chunks that it stored', async () => {
  const { onCacheChange, runSync, interruptRead } = await createFixture();
  interruptRead(OLDER_CHUNK, throwQuotaError);

  await runSync();

  expect(onCacheChange).toHaveBeenCalledTimes(2);
});

test('the sync after a failed back-fill resumes at the failed chunk', async () => {
  const { readDaily, runSync, interruptRead } = await createFixture();
  interruptRead(OLDER_CHUNK, throwQuotaError);
  await runSync();

  await runSync();

  expect(readDaily.mock.calls).toEqual([RECENT_RANGE, OLDER_CHUNK]);
});

test('a range whose write failed stays unread', async () => {
  const { repo, preferences, runSync } = await createFixture();
  jest.spyOn(repo, 'putHealthDays').mockRejectedValueOnce(new Error('Disk full'));

  await expect(runSync()).rejects.toThrow('Disk full');

  expect(await preferences.get('healthCoverage')).toBeNull();
});

test.each([
  ['Delete all', ({ repo }) => repo.eraseAll()],
  ['the overlay is turned off', ({ repo }) => repo.write({ settings: { healthOverlay: false } })],
  ['the signal is aborted', ({ controller }) => controller.abort()],
])('a read that finishes after %s writes nothing', async (_event, interrupt) => {
  const fixture = await createFixture();
  fixture.interruptRead(RECENT_RANGE, () => interrupt(fixture));

  await expect(fixture.runSync()).rejects.toThrow('cancelled');

  expect(await fixture.repo.listHealthDays()).toEqual([]);
  expect(await fixture.preferences.get('healthCoverage')).toBeNull();
});
