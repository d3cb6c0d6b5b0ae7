import {
  buildCustomTool,
  buildFullToolkit,
  buildToolkit,
  buildToolUse,
  buildToolUseMonths,
} from '../../support/toolkitData';
import { test } from '../support/fixtures';

const CUSTOM_TOOL = buildCustomTool({
  title: 'Tea on the back step with the neighbour’s cat, phone inside',
});
const BACKPACK_IDS = ['tool-five-senses', 'tool-kind-voice', 'tool-after-a-nightmare'];
const DATA = {
  toolkit: buildToolkit({ backpackIds: [...BACKPACK_IDS, CUSTOM_TOOL.id, 'tool-one-song'] }),
  customTools: [CUSTOM_TOOL],
  toolUses: buildToolUseMonths([buildToolUse({ daysAgo: 2 }), buildToolUse({ daysAgo: 20 })]),
};

async function openToolkit(app) {
  await app.press('Explore', 'tab');
  await app.press(/^Self-Care Toolkit/);
}

test('empty toolkit and custom tool form', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('button', { name: 'Browse tools' }).scrollIntoViewIfNeeded();
  await app.checkScreen('home-backpack-empty');
  await app.press('See all Backpack tools');
  await app.checkScreen('backpack-empty');
  await app.press('Browse tools');
  await app.press('My toolkit', 'tab');
  await app.checkScreen('toolkit-mine-empty');
  await app.press('Add a custom tool');
  await page.getByLabel('Title').fill(`${CUSTOM_TOOL.title} again`);
  await app.press('Save tool');
  await app.checkScreen('custom-tool-errors');
  await app.press('Go back');
  await app.checkScreen('custom-tool-discard');
});

test('Backpack and tool detail', async ({ app, page }) => {
  await app.launch({ data: DATA });
  await page.getByRole('button', { name: 'Five senses' }).scrollIntoViewIfNeeded();
  await app.checkScreen('home-backpack');
  await app.press('See all Backpack tools');
  await app.checkScreen('backpack');
  await app.press(/^Five senses,/);
  await app.checkScreen('tool-detail');
  await app.press('Start timer');
  await page.clock.fastForward(70_000);
  await app.press('Remove Five senses from Backpack');
  await app.checkScreen('tool-timer-running');
  await page.clock.fastForward(120_000);
  await app.checkScreen('tool-timer-ended');
});

test('My toolkit and a custom tool', async ({ app }) => {
  await app.launch({ data: DATA });
  await openToolkit(app);
  await app.press('My toolkit', 'tab');
  await app.checkScreen('toolkit-mine');
  await app.press(/^Tea on the back step/);
  await app.checkScreen('custom-tool-detail');
  await app.press('More options');
  await app.checkScreen('custom-tool-menu');
  await app.press('Delete tool');
  await app.checkScreen('custom-tool-delete');
});

test('catalogue and a failed read', async ({ app }) => {
  await app.launch();
  await openToolkit(app);
  await app.checkScreen('toolkit-catalogue');
  await app.setFailure('readFailure');
  await app.press('My toolkit', 'tab');
  await app.checkScreen('toolkit-load-error');
});

test('full Backpack', async ({ app }) => {
  await app.launch({ data: { toolkit: buildFullToolkit() } });
  await openToolkit(app);
  await app.press('Add Five senses to Backpack');
  await app.checkScreen('toolkit-backpack-full');
});
