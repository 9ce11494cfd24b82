import type { Page } from '@playwright/test';
import { expect, openTab, pressButton, selectChoice, test } from './fixtures';

async function openInsights(page: Page, dataSet: string) {
  await page.goto(`/?data=${dataSet}&today=2027-01-10&persist=off`);
  await openTab(page, 'Insights');
}

function getCards(page: Page) {
  return page.getByRole('button', { name: /Weeks with/ });
}

test('tapping a point of the scatter names its week', async ({ page }) => {
  // Ten years of points leave none of the chart's centre empty.
  await openInsights(page, 'ten-years');
  await getCards(page).first().click();

  await page.getByRole('img', { name: /^Scatter of/ }).click();

  await expect(page.getByText(/^Week of .+ · adherence \d+%$/)).toBeVisible();
  await expect(page.getByText(/^Waist the following week: [+−]?[\d.]+ cm$/)).toBeVisible();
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
