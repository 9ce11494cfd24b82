/** Every screen, sheet and prompt. The screenshot run and the accessibility run both visit these. */
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { importFile, openTab, pressButton, selectChoice } from './fixtures';

type Step = (page: Page) => Promise<unknown>;

export interface ScreenState {
  name: string;
  query: string;
  steps: Step[];
}

const NOW = new Date('2027-01-10T20:15:00Z');
const SETTLE_MS = 700;
const LONG_FILE_NAME = 'body_composition_export_2016-01-01_to_2027-01-09_all_devices (copy 2).csv';

const visitTab =
  (name: string): Step =>
  page =>
    openTab(page, name);
const press =
  (name: string | RegExp): Step =>
  page =>
    pressButton(page, name);
const choose =
  (name: string | RegExp): Step =>
  page =>
    selectChoice(page, name);
const fill =
  (label: string, text: string): Step =>
  page =>
    page.getByLabel(label, { exact: true }).fill(text);
const pressFirst =
  (name: RegExp): Step =>
  page =>
    page.getByRole('button', { name }).first().click();
const waitForText =
  (text: RegExp): Step =>
  page =>
    page.getByText(text).first().waitFor();
const toggleOverlay: Step = page => page.getByRole('switch').click();
const scrollToEnd: Step = page =>
  page.getByRole('button', { name: /^Week by week/ }).scrollIntoViewIfNeeded();

function importText(name: string, text: string): Step {
  return async page => {
    await openTab(page, 'Settings');
    await importFile(page, name, text);
  };
}

function importFixture(path: string, name = path.replace(/.*\//, '')): Step {
  return importText(name, readFileSync(`test/fixtures/${path}`, 'utf8'));
}

function defineState(name: string, query: string, ...steps: Step[]): ScreenState {
  return { name, query, steps };
}

const DATA_SETS = ['empty', 'one-entry', 'sparse', 'demo', 'ten-years', 'extremes'];
const openMeasurementSheet = press('Log measurement');

const TAB_STATES = ['Today', 'Log', 'Trends', 'Insights'].flatMap(name => [
  ...DATA_SETS.map(data =>
    defineState(`${name.toLowerCase()}-${data}`, `data=${data}`, visitTab(name)),
  ),
  defineState(`${name.toLowerCase()}-loading`, 'data=empty&fault=read-hangs', visitTab(name)),
  defineState(`${name.toLowerCase()}-error`, 'data=empty&fault=read-fails', visitTab(name)),
]);

const STARTUP_STATES = [
  defineState('start-first-launch', 'data=first-launch'),
  defineState('start-loading', 'fault=open-hangs'),
  defineState('start-error', 'fault=open-fails'),
  defineState('start-newer-version', 'fault=newer-version'),
];

const ENTRY_STATES = [
  defineState(
    'entry-measurement',
    'data=demo',
    openMeasurementSheet,
    fill('Weight', '82.4'),
    press('Next'),
  ),
  defineState('entry-range-error', 'data=demo', openMeasurementSheet, fill('Waist', '250')),
  defineState(
    'entry-note',
    'data=demo',
    openMeasurementSheet,
    press('Add note'),
    fill('Note', 'Fasted'),
  ),
  defineState(
    'entry-weight-jump',
    'data=demo',
    openMeasurementSheet,
    fill('Weight', '120'),
    press('Save'),
  ),
  defineState(
    'entry-same-day',
    'data=one-entry',
    openMeasurementSheet,
    fill('Waist', '60'),
    press('Save'),
  ),
  defineState('entry-discard', 'data=demo', openMeasurementSheet, press('8'), page =>
    page.keyboard.press('Escape'),
  ),
  defineState('entry-meal', 'data=demo', press('Log meal')),
  defineState(
    'entry-date',
    'data=demo',
    press('Log meal'),
    press(/change date/),
    choose('Yesterday'),
  ),
  defineState(
    'entry-save-failed',
    'data=demo&fault=write-fails',
    press('Log meal'),
    press('On plan'),
  ),
  defineState('entry-workout', 'data=demo', press('Log workout')),
  defineState('entry-mood', 'data=demo', press('Log mood'), choose('Good'), choose('2, Mild')),
  defineState(
    'entry-mood-replace',
    'data=extremes',
    press('Log mood'),
    choose('Good'),
    press('Save'),
  ),
  defineState(
    'edit-measurement',
    'data=extremes',
    visitTab('Log'),
    choose('Body'),
    pressFirst(/Measurement ·/),
  ),
  defineState('edit-meal', 'data=extremes', visitTab('Log'), pressFirst(/^(On|Off) plan/)),
  defineState(
    'edit-workout',
    'data=extremes',
    visitTab('Log'),
    choose('Workouts'),
    pressFirst(/^Conditioning/),
  ),
  defineState('log-undo', 'data=demo', visitTab('Log'), pressFirst(/^On plan/), press('Delete')),
  defineState(
    'log-jump',
    'data=demo',
    visitTab('Log'),
    press('Jump to date'),
    choose('4 weeks ago'),
  ),
  defineState(
    'log-jumped',
    'data=demo',
    visitTab('Log'),
    press('Jump to date'),
    choose('4 weeks ago'),
    press('Show entries'),
  ),
];

const ANALYSIS_STATES = [
  defineState('trends-4w', 'data=demo', visitTab('Trends'), choose('4w')),
  defineState(
    'trends-all',
    'data=ten-years',
    visitTab('Trends'),
    choose('All'),
    waitForText(/^Each bar/),
  ),
  defineState('trends-cursor', 'data=demo', visitTab('Trends'), page =>
    page.getByRole('img', { name: /^Recomposition chart/ }).click(),
  ),
  defineState('trends-body', 'data=demo', visitTab('Trends'), scrollToEnd),
  defineState('trends-weeks', 'data=demo', visitTab('Trends'), press(/^Week by week/)),
  ...['granted', 'denied', 'empty', 'slow'].map(health =>
    defineState(
      `trends-health-${health}`,
      `data=demo&health=${health}`,
      visitTab('Trends'),
      toggleOverlay,
    ),
  ),
  defineState('phases-empty', 'data=sparse', visitTab('Trends'), press('Phases')),
  defineState('phases-list', 'data=ten-years', visitTab('Trends'), press('Phases')),
  defineState(
    'phases-edit',
    'data=demo',
    visitTab('Trends'),
    press('Phases'),
    pressFirst(/^Edit /),
  ),
  defineState('insights-detail', 'data=demo', visitTab('Insights'), pressFirst(/Weeks with/)),
  defineState(
    'insights-weeks',
    'data=demo',
    visitTab('Insights'),
    pressFirst(/Weeks with/),
    press('Show the weeks'),
  ),
];

const DATA_STATES = [
  defineState('settings', 'data=demo', visitTab('Settings')),
  defineState(
    'settings-health-denied',
    'data=demo&health=denied',
    visitTab('Settings'),
    toggleOverlay,
  ),
  defineState('settings-health-unavailable', 'data=demo&health=unavailable', visitTab('Settings')),
  defineState('settings-about', 'data=demo', visitTab('Settings'), press('About')),
  defineState('settings-delete-all', 'data=demo', visitTab('Settings'), press('Delete all data')),
  defineState('import-backup', 'data=demo', importFixture('reference/20-weeks-backup.json')),
  defineState(
    'import-backup-error',
    'data=demo',
    importText('backup.json', '{"app":"beltline",\n"schemaVersion":1}'),
  ),
  defineState('import-zip', 'data=demo', importText('export.zip', 'PK\x03\x04')),
  defineState('import-csv', 'data=demo', importFixture('csv/withings.csv', LONG_FILE_NAME)),
  defineState(
    'import-csv-rows',
    'data=demo',
    importFixture('csv/withings.csv'),
    press(/can't be read/),
  ),
  defineState(
    'import-csv-field',
    'data=demo',
    importFixture('csv/withings.csv'),
    pressFirst(/^Weight/),
  ),
  defineState(
    'import-csv-result',
    'data=demo',
    importFixture('csv/withings.csv'),
    press(/^Import \d/),
  ),
  defineState(
    'import-csv-question',
    'data=demo',
    importFixture('csv/spreadsheet-ambiguous-dates.csv'),
  ),
  defineState('import-csv-columns', 'data=demo', importFixture('csv/spreadsheet-no-header.csv')),
  defineState('import-csv-workouts', 'data=demo', importFixture('csv/hevy-workouts.csv')),
];

export const SCREEN_STATES = [
  ...STARTUP_STATES,
  ...TAB_STATES,
  ...ENTRY_STATES,
  ...ANALYSIS_STATES,
  ...DATA_STATES,
];

/** Brings `page` to `state` at a fixed time, and waits for its animations to end. */
export async function openScreenState(page: Page, state: ScreenState, units = 'metric') {
  await page.clock.setSystemTime(NOW);
  await page.goto(`/?${state.query}&units=${units}&persist=off`);
  await page.getByText('Loading Beltline').waitFor({ state: 'hidden' });
  if (state.query.includes('data=')) {
    await page.getByLabel('Opening Beltline').waitFor({ state: 'hidden' });
  }
  for (const step of state.steps) {
    await step(page);
  }
  await page.waitForTimeout(SETTLE_MS);
}
