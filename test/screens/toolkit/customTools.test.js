import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, READ_METHODS, WRITE_METHODS } from '../../fakes';
import { advanceTime, enterText, press, renderApp } from '../../renderApp';
import { readStoredRecords } from '../../support/seedData';
import { buildCustomTool, buildToolkit } from '../../support/toolkitData';

const TOOL = buildCustomTool({ steps: '# Not a heading\n**Not bold**' });

async function openMyToolkit(options) {
  const app = await renderApp(options);
  await press('Browse tools');
  await press('My toolkit', 'tab');
  return app;
}

async function fillNewTool() {
  const app = await openMyToolkit();
  await press('Add a custom tool');
  await enterText('Title', 'Feed the ducks');
  await enterText('Steps', 'Bring oats.');
  return app;
}

async function openStoredTool() {
  const toolkit = buildToolkit({ backpackIds: [TOOL.id] });
  const app = await renderApp({ data: { toolkit, customTools: [TOOL] } });
  await press(TOOL.title);
  return app;
}

async function chooseMenuItem(label) {
  await press('More options');
  await press(label);
}

function readTools({ services }) {
  return readStoredRecords(services.storage, 'customTools');
}

test('a new tool appears in My toolkit', async () => {
  await fillNewTool();

  await press('Save tool');

  expect(screen.getByLabelText('Feed the ducks, Your own tool')).toBeOnTheScreen();
});

test('a double tap on Save stores one tool', async () => {
  const app = await fillNewTool();
  const button = screen.getByRole('button', { name: 'Save tool' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(readTools(app)).toMatchObject([{ title: 'Feed the ducks', steps: 'Bring oats.' }]);
});

test('invalid fields show their errors and are not saved', async () => {
  const app = await fillNewTool();
  await enterText('Title', 'a'.repeat(62));
  await enterText('Steps', ' ');

  await press('Save tool');

  expect(screen.getByText('Keep it to 60 characters. That’s 2 too many.')).toBeOnTheScreen();
  expect(screen.getByText('Write at least one step.')).toBeOnTheScreen();
  expect(readTools(app)).toEqual([]);
});

test('leaving with unsaved text asks first', async () => {
  await fillNewTool();

  await press('Go back');
  await press('Keep editing');

  expect(screen.getByDisplayValue('Bring oats.')).toBeOnTheScreen();
});

test('Retry stores a new tool after a failed write', async () => {
  const app = await fillNewTool();
  app.services.storage.failCalls(WRITE_METHODS);
  await press('Save tool');
  app.services.storage.stopFailing();

  await press('Retry saving');

  expect(readTools(app)).toMatchObject([{ steps: 'Bring oats.' }]);
});

test('steps are shown as typed, not as markdown', async () => {
  await openStoredTool();

  expect(screen.getByText(TOOL.steps)).toBeOnTheScreen();
});

test('an edit replaces the stored tool', async () => {
  const app = await openStoredTool();
  await chooseMenuItem('Edit tool');
  await enterText('Steps', 'Take a blanket.');

  await press('Save tool');

  expect(screen.getByText('Take a blanket.')).toBeOnTheScreen();
  expect(readTools(app)).toMatchObject([{ id: TOOL.id, steps: 'Take a blanket.' }]);
});

test('a confirmed deletion removes the tool from storage and the Backpack', async () => {
  const app = await openStoredTool();
  await chooseMenuItem('Delete tool');

  await press('Delete');

  expect(readTools(app)).toEqual([]);
  expect(screen.getByText('Add tools you like with the ♡ button.')).toBeOnTheScreen();
});

test('Undo restores a deleted tool to storage and the Backpack', async () => {
  const app = await openStoredTool();
  await chooseMenuItem('Delete tool');
  await press('Delete');

  await press('Undo');
  await app.relaunch();

  expect(screen.getByText(TOOL.title)).toBeOnTheScreen();
});

test('a swipe deletes nothing when the question is cancelled', async () => {
  const app = await openMyToolkit({ data: { customTools: [TOOL] } });
  fireEvent(screen.getByText(TOOL.title), 'swipeableOpen');

  await press('Cancel');

  expect(readTools(app)).toEqual([TOOL]);
});

test('unreadable records are reported and hide no other tool', async () => {
  const services = createFakeServices();
  services.storage.values.set('tarn:customTools:a', '{');
  services.storage.values.set('tarn:customTools:b', JSON.stringify({ version: 2, data: {} }));

  await openMyToolkit({ services, data: { customTools: [TOOL] } });

  expect(screen.getByText(/1 custom tool couldn’t be read. Update Tarn/)).toBeOnTheScreen();
  expect(screen.getByText(TOOL.title)).toBeOnTheScreen();
});

test('Retry loads the tools after a failed read', async () => {
  const { services } = await renderApp({ data: { customTools: [TOOL] } });
  services.storage.failCalls(READ_METHODS);
  await press('Browse tools');
  await press('My toolkit', 'tab');
  services.storage.stopFailing();

  await press('Retry');

  expect(screen.getByText(TOOL.title)).toBeOnTheScreen();
});
