import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { CONTENT_ITEMS } from '../../../src/data/content';
import { buildEntry } from '../../support/seedData';
import { expect, test } from '../support/fixtures';

const START_TIMEOUT_MS = 120_000;

function waitUntilReady(child) {
  return new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      if (chunk.includes('The chat backend is ready.')) resolve();
    });
    child.on('exit', (code) => reject(new Error(`The chat backend exited with code ${code}.`)));
  });
}

let backend;
let backendExit;

test.beforeAll(async () => {
  test.setTimeout(START_TIMEOUT_MS);
  backend = spawn(process.execPath, ['test/emulators/serve.js'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  backendExit = once(backend, 'exit');
  await waitUntilReady(backend);
});

test.afterAll(async () => {
  backend.kill('SIGTERM');
  await backendExit;
});

test('a message reaches the stub model through the client, emulator and function', async ({
  app,
  page,
}) => {
  await app.launch({ data: { journal: [buildEntry({ text: 'A private entry' })] } });
  await app.press('Chat', 'tab');
  await app.press('I feel anxious');
  const pendingRequest = page.waitForRequest(/\/demo-tarn\/us-central1\/chat$/);
  await app.press('Agree and send');

  const request = await pendingRequest;
  expect(request.postDataJSON()).toEqual({
    data: {
      messages: [{ role: 'user', text: 'I feel anxious' }],
      knownIds: CONTENT_ITEMS.map(({ id }) => id),
    },
  });
  const headerNames = Object.keys(await request.allHeaders());
  expect(headerNames.filter((name) => /authorization|cookie|firebase/.test(name))).toEqual([]);

  await expect(page.getByText(/Scripted reply/)).toBeVisible({ timeout: 20_000 });
  await app.press(/, Tool/);
  await expect(page.getByRole('button', { name: 'Done', exact: true })).toBeVisible();
});
