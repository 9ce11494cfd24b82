import { defineConfig } from '@playwright/test';
import { createPreviewConfig } from './e2e/previewConfig';

export default defineConfig(createPreviewConfig(), {
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
});
