import { test } from '../support/fixtures';

const TEXT =
  'The group project. I keep rereading the chat like it will change if I look hard enough.\n\n' +
  'I did my part. I can leave it until after lunch and go outside for a bit.';

async function openPicker(app) {
  await app.launch();
  await app.press('Journal');
  await app.press('Pick a prompt');
}

test('editor', async ({ app, page }) => {
  await app.launch();
  await app.press('Write');
  await app.press('Stuck? Try a starter');
  await app.checkScreen('editor-starters');
  await app.press('Hide starters');
  await page.getByLabel('Entry text').fill(TEXT);
  await app.press('Add mood');
  await app.checkScreen('editor-mood');
  await app.press('Good', 'radio');
  await page.getByText('Saved on this phone').waitFor();
  await app.checkScreen('editor');
  await app.press('More options');
  await app.checkScreen('editor-menu');
  await app.press('Change date');
  await app.checkScreen('editor-date');
  await app.press('Cancel');
  await app.press('More options');
  await app.press('Delete entry');
  await app.checkScreen('editor-delete');
  await app.press('Delete');
  await app.checkScreen('editor-delete-undo');
});

test('editor failures', async ({ app, page }) => {
  await app.launch();
  await app.press('Free write');
  await app.setFailure('storageFull');
  await page.getByLabel('Entry text').fill(TEXT.repeat(120));
  await page.getByLabel('Entry text').fill(TEXT.repeat(130));
  await page.getByText('Not saved').waitFor();
  await app.checkScreen('editor-limit-not-saved');
  await app.press('Done');
  await app.checkScreen('editor-leave-unsaved');
  await app.press('Leave anyway');
  await app.checkScreen('home-not-saved');
});

test('prompt picker', async ({ app }) => {
  await openPicker(app);
  await app.checkScreen('prompt-picker');
  await app.press('See all guided journals');
  await app.checkScreen('guided-list');
});

test('guided journal', async ({ app, page }) => {
  await openPicker(app);
  await app.press(/^Three good things/);
  await app.checkScreen('guided-introduction');
  await app.press('Start');
  await page.getByLabel('Entry text').fill('Toast at the right shade.');
  await app.press('Next');
  await page.getByLabel('Entry text').fill('A seat on the bus, by the window.');
  await app.checkScreen('guided-step');
  await app.press('Next');
  await app.press('Finish');
  await app.press('Good', 'radio');
  await app.checkScreen('guided-completion');
  await app.press('Read my answers');
  await app.checkScreen('guided-review');
});
