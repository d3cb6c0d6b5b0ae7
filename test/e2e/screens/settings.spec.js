import { test } from '../support/fixtures';

function setAuthenticationResult(page, result) {
  return page.evaluate((nextResult) => {
    window.tarnDev.services.authentication.authenticate = async () => nextResult;
  }, result);
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('Settings', async ({ app, page }) => {
  await app.launch();
  await app.press('Settings');
  await app.checkScreen('settings');
  await app.press('Daily reminder', 'switch');
  await app.press(/^Time/);
  await app.checkScreen('settings-reminder-time');
  await app.press('Save');
  await app.press(/^Appearance/);
  await app.checkScreen('settings-appearance');
  await app.press('Same as my phone', 'radio');

  await app.setFailure('permissionDenied');
  await page.evaluate(() => {
    window.tarnDev.services.authentication.canAuthenticate = async () => false;
  });
  await app.relaunch();
  await app.press('Settings');
  await app.checkScreen('settings-unavailable');
  await app.press(/^Your privacy/);
  await app.checkScreen('settings-privacy');
  await app.press('Go back');
  await app.press(/^About Tarn/);
  await app.checkScreen('settings-about');
});

test('Delete all my data', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => {
    window.tarnDev.services.sketchStore.removeAll = () =>
      new Promise((resolve, reject) => {
        window.failDeletion = () => reject(new Error('Injected removal failure.'));
      });
  });
  await app.press('Settings');
  await app.press('Delete all my data');
  await app.checkScreen('delete-first');
  await app.press('Continue');
  await page.getByRole('button', { name: 'Delete everything', disabled: false }).waitFor();
  await app.checkScreen('delete-final');
  await app.press('Delete everything');
  await app.checkScreen('delete-progress');
  await page.evaluate(() => window.failDeletion());
  await app.checkScreen('delete-failed');
});

test('lock', async ({ app, page }) => {
  await app.launch({ settings: { lockEnabled: true } });
  await page.getByText('Good morning').waitFor();
  await setAuthenticationResult(page, 'cancelled');
  await setVisibility(page, 'hidden');
  await app.checkScreen('lock-cover');
  await setVisibility(page, 'visible');
  await app.checkScreen('lock');
  await setAuthenticationResult(page, 'failed');
  await app.press('Unlock');
  await app.checkScreen('lock-failed');
  await setAuthenticationResult(page, 'unavailable');
  await app.press('Unlock');
  await app.checkScreen('lock-unavailable');
});
