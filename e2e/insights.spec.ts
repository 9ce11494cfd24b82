import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, openTab, pressButton, selectChoice, test } from './fixtures';

const FINDING_CARDS = 'button:has(svg):not([aria-label])';
const SHEET_CONTENT = '[role="dialog"] > *';

async function openInsights(page: Page, dataSet: string) {
  await page.goto(`/?data=${dataSet}&today=2027-01-10&persist=off`);
  await openTab(page, 'Insights');
}

function getCards(page: Page) {
  return page.getByRole('button', { name: /Weeks with/ });
}

async function listSeriousViolations(page: Page, selector: string) {
  const { violations } = await new AxeBuilder({ page }).include(selector).analyze();
  return violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
}

test('tapping a point of the scatter names its week', async ({ page }) => {
  // Ten years of points leave none of the chart's centre empty.
  await openInsights(page, 'ten-years');
  await getCards(page).first().click();

  await page.getByRole('img', { name: /^Scatter of/ }).click();

  await expect(page.getByText(/^Week of .+ · adherence \d+%$/)).toBeVisible();
  await expect(page.getByText(/^Waist [+−]?[\d.]+ cm the following week$/)).toBeVisible();
});

test('the table of ten years mounts only some of its weeks', async ({ page }) => {
  await openInsights(page, 'ten-years');
  await getCards(page).first().click();

  await pressButton(page, 'Show the weeks');

  await expect(page.getByRole('listitem').first()).toBeVisible();
  expect(await page.getByRole('listitem').count()).toBeLessThan(200);
});

test('a period recomputes the findings', async ({ page }) => {
  await openInsights(page, 'ten-years');

  await selectChoice(page, '26w');

  await expect(getCards(page).first()).toContainText('n = 26 weeks');
});

test('the cards and the sheet have no serious accessibility violation', async ({ page }) => {
  await openInsights(page, 'demo');
  await expect(getCards(page).first()).toBeVisible();
  expect(await listSeriousViolations(page, FINDING_CARDS)).toEqual([]);

  await getCards(page).first().click();
  expect(await listSeriousViolations(page, SHEET_CONTENT)).toEqual([]);

  await pressButton(page, 'Show the weeks');
  expect(await listSeriousViolations(page, SHEET_CONTENT)).toEqual([]);
});
