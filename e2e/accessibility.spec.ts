import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../src/theme/layout';
import { expect, test } from './fixtures';
import { openScreenState, SCREEN_STATES } from './screenStates';

const CONTROL_SELECTOR = 'button, [role=button], [role=radio], [role=switch], [role=tab]';

test.use({ viewport: { width: 320, height: 568 } });

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function listSmallControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(control => control.checkVisibility())
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(control => `Small touch target: ${control.ariaLabel ?? control.textContent}`),
    MIN_TOUCH_SIZE,
  );
}

for (const state of SCREEN_STATES) {
  test(`${state.name} is accessible on the smallest phone`, async ({ page }) => {
    await openScreenState(page, state);

    expect([...(await listSeriousViolations(page)), ...(await listSmallControls(page))]).toEqual(
      [],
    );
  });
}
