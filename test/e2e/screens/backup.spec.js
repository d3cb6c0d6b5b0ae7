import { Buffer } from 'node:buffer';

import { buildEntry } from '../../support/seedData';
import { enterCode, getShownCode, pickFile } from '../backupSteps';
import { expect, test } from '../support/fixtures';

const ENTRIES = [1, 2, 3, 4, 5, 6].map((daysAgo) =>
  buildEntry({ daysAgo, text: 'Walked home the long way. Cold hands, clear head.' }),
);

async function openSettings(app, seed) {
  await app.launch(seed);
  await app.press('Settings');
}

test('backup and restore', async ({ app, page }) => {
  await app.launch({ data: { journal: ENTRIES } });
  await app.press('Journal');
  await app.checkScreen('backup-suggestion');
  await app.press('Back up');
  await app.checkScreen('backup');
  await app.press('Set up backup');
  await app.checkScreen('backup-code');
  const code = await getShownCode(page);
  await app.press('I’ve saved it');
  await enterCode(app, page, code.slice(0, 12));
  await app.checkScreen('backup-code-check');
  const download = page.waitForEvent('download');
  await enterCode(app, page, code);
  const backupPath = await (await download).path();
  await app.checkScreen('backup-saved');

  await page.evaluate(async () => {
    const { storage } = window.tarnDev.services;
    await storage.multiRemove(await storage.getAllKeys());
  });
  await openSettings(app, { data: { journal: [ENTRIES[0], { ...ENTRIES[1], text: 'Edited' }] } });
  await app.press(/^Restore,/);
  await app.checkScreen('restore');
  await pickFile(app, page, { name: 'a.txt', mimeType: 'text/plain', buffer: Buffer.from('Hi') });
  await app.checkScreen('restore-refused');
  await pickFile(app, page, backupPath);
  await enterCode(app, page, 'AAAAA '.repeat(6));
  await app.checkScreen('restore-wrong-code');
  await enterCode(app, page, code);
  await app.checkScreen('restore-preview');
  await app.press('Restore this backup');
  await expect(page.getByText('4 items added')).toBeVisible();
  await app.checkScreen('restore-finished');
  await app.press('Done');
  await page.getByRole('button', { name: /^Export journal/ }).scrollIntoViewIfNeeded();
  await app.checkScreen('settings-backup');
  await app.press(/^Recovery code,/);
  await app.checkScreen('recovery-code');
});

test('backup progress and failure', async ({ app, page }) => {
  const backup = { recoveryCode: 'A'.repeat(30), lastBackupAt: null, isSuggestionDismissed: true };
  await openSettings(app, { data: { journal: ENTRIES, backup } });
  await page.evaluate(() => {
    window.tarnDev.services.backupFiles.writeFile = () =>
      new Promise((resolve, reject) => {
        window.failWrite = () => reject(new Error('Injected write failure.'));
      });
  });
  await app.press(/^Back up,/);
  await app.press('Back up now');
  await app.checkScreen('backup-progress');
  await page.evaluate(() => window.failWrite());
  await app.checkScreen('backup-failed');
});

test('failed reads', async ({ app, page }) => {
  await app.launch();
  await page.getByText('Good morning').waitFor();
  await app.setFailure('readFailure');
  await app.press('Settings');
  await app.press(/^Back up/);
  await app.checkScreen('backup-load-error');
  await app.press('Go back');
  await app.press(/^Export journal/);
  await app.checkScreen('export-load-error');
});

test('empty export', async ({ app }) => {
  await openSettings(app);
  await app.press(/^Export journal/);
  await app.checkScreen('export-empty');
});

test('readable export', async ({ app }) => {
  await openSettings(app, { data: { journal: ENTRIES } });
  await app.press(/^Export journal/);
  await app.checkScreen('export');
});
