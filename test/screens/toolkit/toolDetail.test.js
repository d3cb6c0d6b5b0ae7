import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp } from '../../renderApp';
import { readStoredRecords } from '../../support/seedData';
import { buildToolkit } from '../../support/toolkitData';

async function openTool(settings) {
  const toolkit = buildToolkit({ backpackIds: ['tool-five-senses'] });
  const app = await renderApp({ settings, data: { toolkit } });
  await press('Five senses');
  return app;
}

/** Moves the clock without running timers, as when the operating system suspends the app. */
async function suspendApp(app, durationMs) {
  await app.changeAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await app.changeAppState('active');
}

test('a use logged by Done is shown after relaunch', async () => {
  const app = await openTool();
  await press('Done');

  await app.relaunch();
  await press('Five senses');

  expect(screen.getByText('Used once, today')).toBeOnTheScreen();
});

test('a double tap on Done logs one use', async () => {
  const { services } = await openTool();
  const button = screen.getByRole('button', { name: 'Done' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(readStoredRecords(services.storage, 'toolUses')[0].events).toHaveLength(1);
});

test('the timer counts the time in the background', async () => {
  const app = await openTool();
  await press('Start timer');
  await advanceTime(2000);

  await suspendApp(app, 60_000);

  expect(screen.getByText('1:58')).toBeOnTheScreen();
});

test('the timer does not count the time while paused', async () => {
  await openTool();
  await press('Start timer');
  await advanceTime(1000);
  await press('Pause timer');
  await advanceTime(5000);

  await press('Resume timer');
  await advanceTime(1000);

  expect(screen.getByText('2:58')).toBeOnTheScreen();
});

test('the screen stays awake until the timer ends', async () => {
  const app = await openTool();
  await press('Start timer');
  expect(app.services.keepAwake.isActive).toBe(true);

  await suspendApp(app, 180_000);

  expect(app.services.keepAwake.isActive).toBe(false);
});

test('a running timer does not keep the lock screen awake', async () => {
  const app = await openTool({ lockEnabled: true });
  await press('Start timer');
  app.services.authentication.result = 'cancelled';

  await suspendApp(app, 1000);

  expect(app.services.keepAwake.isActive).toBe(false);
});

test.each([
  [true, ['success']],
  [false, []],
])('with haptics %s, the end of the timer plays %j', async (haptics, expectedCues) => {
  const app = await openTool({ haptics });
  await press('Start timer');

  await suspendApp(app, 200_000);

  expect(screen.getByText('Time’s up')).toBeOnTheScreen();
  expect(app.services.haptics.playedCues).toEqual(expectedCues);
});
