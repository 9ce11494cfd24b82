import { test as base, expect, type Page } from '@playwright/test';

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('console', message => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', error => problems.push(String(error)));
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        problems.push(`Request to another origin: ${request.url()}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function selectChoice(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Presses the screen's import button, and answers the file chooser with `text`. */
export async function importFile(page: Page, name: string, text: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Import/),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export { expect };
