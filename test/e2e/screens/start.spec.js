import { NOW_MS } from '../../support/seedData';
import { test } from '../support/fixtures';

const HOUR_MS = 3_600_000;

test('introduction', async ({ app }) => {
  await app.launch({ isFirstRun: true });
  await app.checkScreen('introduction-1');
  await app.press('Next');
  await app.checkScreen('introduction-2');
  await app.press('Next');
  await app.checkScreen('introduction-3');
});

test('Home', async ({ app }) => {
  await app.launch();
  await app.checkScreen('home-first-run');
});

test('Home at night', async ({ app }) => {
  await app.launch({ nowMs: NOW_MS + 13 * HOUR_MS });
  await app.checkScreen('home-night');
});

test('Crisis Help', async ({ app, page }) => {
  await app.launch();
  await app.press('Need help now?');
  await app.checkScreen('crisis-help');
  await page.evaluate(() => {
    window.tarnDev.services.links.openUrl = () => Promise.reject(new Error('No dialler.'));
  });
  await app.press(/^Call 988/);
  await app.checkScreen('crisis-cannot-dial');
  await app.press('OK');
  await app.press(/^Region/);
  await app.checkScreen('crisis-region-picker');
  await app.press('Somewhere else', 'radio');
  await app.checkScreen('crisis-other-region');
});

test('error screen', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => {
    window.tarnDev.services.locale.getRegionCode = () => {
      throw new Error('Injected render failure.');
    };
  });
  await app.press('Need help now?');
  await app.checkScreen('error');
});
