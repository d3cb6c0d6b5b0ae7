import { test as base, expect } from '@playwright/test';

import { createSeedPairs, NOW_MS } from '../../support/seedData';
import { findSeriousViolations } from './accessibility';
import { captureVariants, emulatePhone } from './screenshots';

const TRANSITION_DELAY_MS = 400;

function createApp(page, devTools, projectName) {
  const relaunch = () => page.evaluate(() => window.tarnDev.relaunch());

  return {
    /** Remounts the app, so that it picks up changes to `window.tarnDev.services` and storage. */
    relaunch,

    /** Opens the preview at the time `nowMs`; `seed` is as `createSeedPairs` describes. */
    async launch({ nowMs = NOW_MS, ...seed } = {}) {
      await page.clock.setSystemTime(nowMs);
      await page.goto('/');
      await page.getByRole('button', { name: 'Skip' }).waitFor();
      await page.evaluate(
        (pairs) => window.tarnDev.services.storage.multiSet(pairs),
        createSeedPairs(seed),
      );
      await relaunch();
    },

    /** Clicks the control with the accessible name `name` (an exact string or a RegExp). */
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).click(),

    setFailure: (name, isEnabled = true) =>
      page.evaluate((values) => window.tarnDev.setFailure(...values), [name, isEnabled]),

    /** Asserts that the current screen is accessible; the screenshots project also captures it. */
    async checkScreen(name) {
      await page.waitForTimeout(TRANSITION_DELAY_MS);
      if (projectName === 'screenshots') await captureVariants(page, devTools, name);
      expect.soft(await findSeriousViolations(page), name).toEqual([]);
    },
  };
}

export const test = base.extend({
  async app({ page }, runTest, testInfo) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    const devTools = await page.context().newCDPSession(page);
    await emulatePhone(page, devTools);
    await runTest(createApp(page, devTools, testInfo.project.name));
    expect(errors).toEqual([]);
  },
});

export { expect };
