import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, WRITE_METHODS } from '../../fakes';
import { advanceTime, press, renderApp } from '../../renderApp';
import { buildCustomTool, buildFullToolkit, buildToolkit } from '../../support/toolkitData';

const EMPTY_TEXT = 'Add tools you like with the ♡ button.';
const BACKPACK_IDS = ['tool-five-senses', 'tool-drop-anchor', 'tool-make-it-last'];
const TITLE_PATTERN = /^(Five senses|Drop anchor|Make it last|One song|Slow walk|Tea on the step)$/;

function getToolTitles() {
  return screen.queryAllByText(TITLE_PATTERN).map((text) => text.props.children);
}

async function fireRowEvent(title, eventName, event) {
  fireEvent(screen.getByText(title), eventName, event);
  await advanceTime();
}

function runRowAction(title, actionName) {
  return fireRowEvent(title, 'accessibilityAction', { nativeEvent: { actionName } });
}

async function openBackpack() {
  const app = await renderApp({ data: { toolkit: buildToolkit({ backpackIds: BACKPACK_IDS }) } });
  await press('See all Backpack tools');
  return app;
}

async function openToolkit(data) {
  const app = await renderApp({ data });
  await press('Explore', 'tab');
  await press(/^Self-Care Toolkit/);
  return app;
}

test('acceptance check 1: a fresh install has an empty Backpack', async () => {
  await renderApp();

  await press('See all Backpack tools');

  expect(screen.getByText('Your Backpack is empty')).toBeOnTheScreen();
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('acceptance check 5: a tool dragged to the top is first on Home after relaunch', async () => {
  const app = await renderApp();
  await press('Browse tools');
  await press('Add Five senses to Backpack');
  await press('Add Drop anchor to Backpack');
  await press('Add Make it last to Backpack');
  await press(/^Your Backpack/);
  await fireRowEvent('Make it last', 'dragEnd', { from: 2, to: 0 });

  await app.relaunch();

  expect(getToolTitles()).toEqual(['Make it last', 'Five senses', 'Drop anchor']);
});

test('acceptance check 6: a 31st tool is refused and the count stays 30', async () => {
  await openToolkit({ toolkit: buildFullToolkit() });

  await press('Add Five senses to Backpack');

  expect(screen.getByText('Backpack is full — remove one first.')).toBeOnTheScreen();
  expect(screen.getByText('30 of 30 tools')).toBeOnTheScreen();
});

test('regression case 20: an order set by accessibility actions persists', async () => {
  const app = await openBackpack();
  await runRowAction('Make it last', 'moveUp');
  await runRowAction('Five senses', 'moveDown');

  await app.relaunch();

  expect(getToolTitles()).toEqual(['Make it last', 'Five senses', 'Drop anchor']);
});

test('Undo returns a swiped tool to its position', async () => {
  await openBackpack();
  await fireRowEvent('Drop anchor', 'swipeableOpen');
  expect(getToolTitles()).toEqual(['Five senses', 'Make it last']);

  await press('Undo');

  expect(getToolTitles()).toEqual(['Five senses', 'Drop anchor', 'Make it last']);
});

test('un-hearting keeps the tool in My toolkit', async () => {
  await openToolkit();
  await press('Add Five senses to Backpack');
  await press('Remove Five senses from Backpack');

  await press('My toolkit', 'tab');

  expect(screen.getByLabelText('Add Five senses to Backpack')).toBeOnTheScreen();
});

test('removal from My toolkit also removes the tool from the Backpack', async () => {
  const app = await openToolkit({ toolkit: buildToolkit({ backpackIds: ['tool-five-senses'] }) });
  await press('My toolkit', 'tab');
  await runRowAction('Five senses', 'remove');

  await app.relaunch();

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('a topic chip filters the catalogue', async () => {
  await openToolkit();

  await press('Happiness', 'radio');

  expect(screen.getByText('Make it last')).toBeOnTheScreen();
  expect(screen.queryByText('Five senses')).toBeNull();
});

test('an id without a record does not occupy the last Backpack slot', async () => {
  const backpackIds = [...buildFullToolkit().backpackIds.slice(1), 'missing'];
  await openToolkit({ toolkit: buildToolkit({ backpackIds }) });

  await press('Add Five senses to Backpack');

  expect(screen.getByLabelText('Remove Five senses from Backpack')).toBeOnTheScreen();
});

test('Retry saves a Backpack change after a failed write', async () => {
  const app = await openBackpack();
  app.services.storage.failCalls(WRITE_METHODS);
  await press('Remove Five senses from Backpack');
  app.services.storage.stopFailing();

  await press('Retry saving');
  await app.relaunch();

  expect(getToolTitles()).toEqual(['Drop anchor', 'Make it last']);
});

describe('Home', () => {
  const customTool = buildCustomTool();

  test('shows the first four tools, custom ones included', async () => {
    const toolkit = buildToolkit({
      backpackIds: [customTool.id, ...BACKPACK_IDS, 'tool-one-song'],
    });

    await renderApp({ data: { toolkit, customTools: [customTool] } });

    expect(getToolTitles()).toEqual([
      customTool.title,
      'Five senses',
      'Drop anchor',
      'Make it last',
    ]);
  });

  test('lists no storage keys when the first four tools are bundled', async () => {
    const toolkit = buildToolkit({
      backpackIds: [...BACKPACK_IDS, 'tool-one-song', customTool.id],
    });

    const { services } = await renderApp({ data: { toolkit, customTools: [customTool] } });

    expect(services.storage.calls.map(({ method }) => method)).not.toContain('getAllKeys');
  });

  test('does not show a failed read as an empty Backpack', async () => {
    const services = createFakeServices();
    services.storage.failWhen(({ keys }) => keys.includes('tarn:toolkit'));

    await renderApp({ services });

    expect(screen.getByText('Some of your tools couldn’t be loaded.')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });
});
