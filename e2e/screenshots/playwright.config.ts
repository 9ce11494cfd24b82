import { defineConfig } from '@playwright/test';
import { createPreviewConfig } from '../previewConfig';

const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
];

export default defineConfig(createPreviewConfig(), {
  outputDir: '../../test-results',
  projects: PHONES.flatMap(({ viewport, insets }) =>
    ['metric', 'imperial'].map(units => ({
      name: `${viewport.width}-${units}`,
      use: { viewport, deviceScaleFactor: 2 },
      metadata: { insets, units },
    })),
  ),
});
