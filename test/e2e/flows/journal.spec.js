import { expect, test } from '../support/fixtures';

async function writeEntry(app, page, text) {
  await app.press('Free write');
  await page.getByLabel('Entry text').fill(text);
  await page.getByText('Saved on this phone').waitFor();
}

async function reloadJournal(app, page) {
  await page.reload();
  await app.press('Journal');
}

test('acceptance check 7: an entry survives a reload, and is gone once deleted', async ({
  app,
  page,
}) => {
  await app.launch();
  await writeEntry(app, page, 'Still here after a reload');
  await reloadJournal(app, page);
  await page.getByRole('button', { name: /^Free write, Still here after a reload/ }).click();
  await app.press('More options');
  await app.press('Delete entry');
  await app.press('Delete');
  await expect(page.getByText('No entries yet — pick a prompt.')).toBeVisible();
  await reloadJournal(app, page);
  await expect(page.getByText('No entries yet — pick a prompt.')).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`regression case 11: the mood choices are in the viewport (motion: ${reducedMotion})`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.launch();
    await app.press('Free write');
    await page.getByLabel('Entry text').fill('Mid-sentence');
    await app.press('Add mood');
    await expect(page.getByRole('radiogroup', { name: 'Mood' })).toBeInViewport({ ratio: 1 });
  });
}

// Los Angeles moves its clocks forward on 14 March 2027.
test('regression case 12: an entry from Auckland keeps its date in Los Angeles', async ({
  app,
  page,
}) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await app.launch({ nowMs: Date.parse('2027-03-14T09:00:00+13:00') });
  await writeEntry(app, page, 'At the airport');
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.clock.setSystemTime(Date.parse('2027-03-15T12:00:00-07:00'));
  await reloadJournal(app, page);
  await expect(page.getByRole('button', { name: /^Free write.*Sun 14 March/ })).toBeVisible();
  await app.press('Calendar', 'tab');
  await expect(page.getByRole('button', { name: /^Sunday 14 March, 1 entry/ })).toBeVisible();
});
