import { test } from '../fixtures';
import { openScreenState, SCREEN_STATES } from '../screenStates';

for (const state of SCREEN_STATES) {
  test(state.name, async ({ page }, { project }) => {
    const { insets, units } = project.metadata;
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await openScreenState(page, state, units);

    await page.screenshot({ path: `screenshots/${project.name}/${state.name}.png` });
  });
}
