import { buildSketch } from '../../support/sketchbookData';
import { enterCode, getShownCode, pickFile } from '../backupSteps';
import { expect, test } from '../support/fixtures';
import { drawStroke, loadImageUris } from '../support/sketchbook';

const PREVIEW_FILE_PATH_PATTERN = /^\/($|favicon\.ico$|_expo\/static\/|assets\/)/;
const IMAGE_TIMEOUT_MS = 15_000;

/** Returns an array that collects the URL of each request but the preview's files, and blocks it. */
async function recordOutgoingRequests(context, baseURL) {
  const urls = [];
  const isOutgoing = ({ origin, pathname }) =>
    origin !== baseURL || !PREVIEW_FILE_PATH_PATTERN.test(pathname);
  await context.route(isOutgoing, (route) => {
    urls.push(route.request().url());
    return route.abort();
  });
  await context.routeWebSocket(/./, (socket) => urls.push(socket.url()));
  return urls;
}

async function backUp(app, page) {
  await app.press(/^Back up,/);
  await app.press('Set up backup');
  const code = await getShownCode(page);
  await app.press('I’ve saved it');
  const download = page.waitForEvent('download');
  await enterCode(app, page, code);
  const path = await (await download).path();
  await app.press('Done');
  return { code, path };
}

async function deleteAllData(app) {
  await app.press('Delete all my data');
  await app.press('Continue');
  await app.press('Delete everything');
  await app.press('Skip');
}

async function restore(app, page, { code, path }) {
  await app.press(/^Restore,/);
  await pickFile(app, page, path);
  await enterCode(app, page, code);
  await app.press('Restore this backup');
  await app.press('Done');
}

async function openFromExplore(app, name) {
  await app.press('Explore', 'tab');
  await app.press(name);
}

async function waitForSketchImage(page) {
  await expect.poll(() => loadImageUris(page), { timeout: IMAGE_TIMEOUT_MS }).toHaveLength(1);
}

/** Each flow starts on Home. */
const FEATURE_FLOWS = {
  async writeEntry(app, page) {
    await app.press('Free write');
    await page.getByLabel('Entry text').fill('A private thought.');
    await page.getByText('Saved on this phone').waitFor();
  },

  async browseJournal(app) {
    await app.press('Journal');
    await app.press('Calendar', 'tab');
    await app.press('Insights', 'tab');
  },

  async completeXpeditionItems(app, page) {
    await app.press(/^Find an Xpedition/);
    await app.press(/^Steady before exams/);
    await app.press('Start');
    await page.getByText('Breathe in', { exact: true }).waitFor();
    await page.clock.fastForward('10:00');
    await app.press('Done');
    await app.press('Continue');
    await app.press('Mark practised');
  },

  async saveTool(app) {
    await app.press('Browse tools');
    await app.press('Add Five senses to Backpack');
    await app.press(/^Your Backpack/);
  },

  async searchContent(app, page) {
    await app.press('Explore', 'tab');
    await page.getByLabel('Search skills, tools, prompts').fill('night');
  },

  async drawSketch(app, page) {
    await openFromExplore(app, /^Sketchbook/);
    await app.press('New sketch');
    await drawStroke(page, [
      [0.1, 0.5],
      [0.9, 0.5],
    ]);
    await app.press('Save');
    await waitForSketchImage(page);
  },

  async answerInterviewQuestion(app, page) {
    await app.press(/^Not sure where to start/);
    await app.press('Start');
    await page.getByRole('radio').first().click();
    await app.press('Next');
  },

  openCrisisHelp: (app) => app.press('Need help now?'),

  async changeSettings(app, page) {
    await app.press('Settings');
    await app.press('Daily reminder', 'switch');
    await app.press('Lock Tarn', 'switch');
    await app.press(/^Export journal/);
    const download = page.waitForEvent('download');
    await app.press('Export as text');
    await download;
  },

  async moveData(app, page) {
    await app.press('Settings');
    const backup = await backUp(app, page);
    await deleteAllData(app);
    await app.press('Settings');
    await restore(app, page, backup);
  },
};

test('regression case 24: using everything but Chat makes no request', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const outgoingUrls = await recordOutgoingRequests(context, baseURL);
  await app.launch();
  for (const [name, runFlow] of Object.entries(FEATURE_FLOWS)) {
    await test.step(name, () => runFlow(app, page));
    await app.relaunch();
  }
  expect(outgoingUrls).toEqual([]);
});

test('regression case 24: the first request is the first chat message', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const outgoingUrls = await recordOutgoingRequests(context, baseURL);
  await app.launch({ settings: { hasChatConsent: true } });
  await app.press('Chat', 'tab');
  await page.getByRole('textbox', { name: 'Message' }).fill('Long day');
  expect(outgoingUrls).toEqual([]);
  await app.press('Send');
  await expect.poll(() => outgoingUrls).toEqual([expect.stringMatching(/\/chat$/)]);
});

test('regression case 18: a sketch restored after deleting all gets its PNG again', async ({
  app,
  page,
}) => {
  await app.launch({ data: { sketches: [buildSketch()] } });
  await openFromExplore(app, /^Sketchbook/);
  await waitForSketchImage(page);
  await app.relaunch();
  await FEATURE_FLOWS.moveData(app, page);
  expect(await loadImageUris(page)).toEqual([]);
  await app.press('Go back');
  await openFromExplore(app, /^Sketchbook/);
  await waitForSketchImage(page);
});
