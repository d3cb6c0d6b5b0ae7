import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { createFakeServices } from '../../fakes';
import { advanceTime, enterText, press, renderApp } from '../../renderApp';
import { holdPrompt } from '../../support/holdPrompt';

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const DRAFT = 'Nobody else should read this.';

function renderWithLock({ result = 'success', services = createFakeServices() } = {}) {
  services.authentication.result = result;
  return renderApp({ services, settings: { lockEnabled: true } });
}

/** Leaves the app, returns, and cancels the prompt. */
async function lockApp(app) {
  app.services.authentication.result = 'cancelled';
  await app.changeAppState('background');
  await app.changeAppState('active');
}

async function unlockApp(app) {
  app.services.authentication.result = 'success';
  await press('Unlock');
}

async function writeDraft() {
  await press('Free write');
  await enterText('Entry text', DRAFT);
}

/** Opens the error screen through a render error in Crisis Help. */
async function causeRenderError({ services }) {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getRegionCode = jest.spyOn(services.locale, 'getRegionCode').mockImplementation(() => {
    throw new Error('Injected render failure.');
  });
  await press('Need help now?');
  getRegionCode.mockRestore();
  consoleError.mockRestore();
}

function expectLocked() {
  expect(screen.getByText('Tarn is locked')).toBeOnTheScreen();
}

afterEach(() => jest.restoreAllMocks());

describe('lock', () => {
  test('regression case 14: a cancelled prompt at launch renders nothing behind the lock', async () => {
    await renderWithLock({ result: 'cancelled' });
    expectLocked();
    expect(screen.queryByText('Good morning', INCLUDE_HIDDEN)).toBeNull();
  });

  test('hides an open draft and its sheet, from screen readers too', async () => {
    const app = await renderWithLock();
    await writeDraft();
    await press('Add mood');
    await lockApp(app);
    expect(screen.getByDisplayValue(DRAFT, INCLUDE_HIDDEN)).not.toBeVisible();
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Need help now?',
      'Unlock',
    ]);
  });

  test('keeps an open draft', async () => {
    const app = await renderWithLock();
    await writeDraft();
    await lockApp(app);
    await unlockApp(app);
    expect(screen.getByDisplayValue(DRAFT)).toBeVisible();
  });

  test('dismisses the keyboard', async () => {
    const app = await renderWithLock();
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await lockApp(app);
    expect(dismiss).toHaveBeenCalled();
  });

  test.each(['success', 'cancelled'])(
    'regression case 15: app state changes during a prompt that ends in %s cause no second prompt',
    async (result) => {
      const services = createFakeServices();
      const finishPrompt = holdPrompt(services.authentication);
      const app = await renderApp({ services, settings: { lockEnabled: true } });
      for (const state of ['inactive', 'active', 'background']) await app.changeAppState(state);
      await act(async () => finishPrompt(result));
      await app.changeAppState('active');
      expect(services.authentication.promptMessages).toEqual(['Unlock Tarn']);
      expect(screen.queryByText('Good morning') !== null).toBe(result === 'success');
    },
  );

  test('regression case 16: a removed passcode is explained, and the data opens', async () => {
    const services = createFakeServices();
    services.authentication.hasDeviceSecurity = false;
    await renderWithLock({ services });
    expect(screen.getByText(/This phone no longer has a passcode/)).toBeOnTheScreen();
    await press('Continue');
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  test('keeps Crisis Help open, with no prompt, on return from a call', async () => {
    const app = await renderWithLock({ result: 'cancelled' });
    await press('Need help now?');
    await press(/^Call 988/);
    await lockApp(app);
    expect(screen.getByText('Call 988')).toBeOnTheScreen();
    expect(app.services.authentication.promptMessages).toHaveLength(1);
  });

  test('says why it is on when the settings are corrupt', async () => {
    const services = createFakeServices();
    services.authentication.result = 'cancelled';
    services.storage.values.set('tarn:settings', '{');
    await renderApp({ services, isFirstRun: true });
    expect(screen.getByText(/Your settings couldn’t be read/)).toBeOnTheScreen();
  });

  test('is in force after leaving the app from the error screen and retrying', async () => {
    const app = await renderWithLock();
    await causeRenderError(app);
    await lockApp(app);
    await press('Try again');
    expectLocked();
  });
});

if (Platform.OS === 'android') {
  describe('Back', () => {
    async function pressBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceTime();
    }

    test('regression case 14: pressing it twice and reopening leaves the app locked', async () => {
      const app = await renderWithLock({ result: 'cancelled' });
      await pressBack();
      await pressBack();
      await lockApp(app);
      expectLocked();
    });

    test('leaves the app, and does not reach a hidden screen or sheet', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      const app = await renderWithLock();
      await writeDraft();
      await press('Add mood');
      await lockApp(app);
      await pressBack();
      await unlockApp(app);
      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
    });

    test('returns from Crisis Help to the lock', async () => {
      const app = await renderWithLock();
      await writeDraft();
      await lockApp(app);
      await press('Need help now?');
      await pressBack();
      expectLocked();
    });
  });
}

describe('app switcher', () => {
  test('regression case 17: an opaque cover and the system hide a draft, with the lock off', async () => {
    const app = await renderApp();
    await writeDraft();
    await app.changeAppState('inactive');
    expect(screen.getByTestId('privacy-cover', INCLUDE_HIDDEN)).toBeOnTheScreen();
    expect(app.services.screenPrivacy.isEnabled).toBe(true);
  });

  test('the cover goes when the app is active again', async () => {
    const app = await renderApp();
    await app.changeAppState('background');
    await app.changeAppState('active');
    expect(screen.queryByTestId('privacy-cover', INCLUDE_HIDDEN)).toBeNull();
  });

  test('the cover also hides the error screen', async () => {
    const app = await renderApp();
    await causeRenderError(app);
    await app.changeAppState('inactive');
    expect(screen.getByTestId('privacy-cover', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});

describe('tapping the reminder', () => {
  const queryJournal = () => screen.queryByText('No entries yet — pick a prompt.', INCLUDE_HIDDEN);

  test('regression case 14: launches locked, and opens the Journal after the unlock', async () => {
    const services = createFakeServices();
    services.reminders.openNotification();
    const app = await renderWithLock({ services, result: 'cancelled' });
    expectLocked();
    await unlockApp(app);
    expect(queryJournal()).toBeVisible();
  });

  test('waits for the unlock in a running app', async () => {
    const app = await renderWithLock();
    await lockApp(app);
    act(() => app.services.reminders.openNotification());
    await advanceTime();
    expect(queryJournal()).toBeNull();
    await unlockApp(app);
    expect(queryJournal()).toBeVisible();
  });

  test('leaves an open draft in front', async () => {
    const app = await renderApp();
    await writeDraft();
    act(() => app.services.reminders.openNotification());
    await advanceTime();
    expect(screen.getByDisplayValue(DRAFT)).toBeVisible();
  });
});
