import type { PlaywrightTestConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 5174);
const ORIGIN = `http://127.0.0.1:${PORT}`;

/** Runs specs on a phone-sized Chromium. A preview already serving `PREVIEW_PORT` is reused. */
export function createPreviewConfig(): PlaywrightTestConfig {
  return {
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    fullyParallel: true,
    workers: 2,
    webServer: {
      command: `npm run dev -- --port ${PORT}`,
      url: `${ORIGIN}/app.js`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
    use: {
      baseURL: ORIGIN,
      actionTimeout: 30_000,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      launchOptions: getChromiumLaunchOptions(),
    },
  };
}
