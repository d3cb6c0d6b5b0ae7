import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createSampleEntries } from '../../dev/sampleData/entries';
import { PROMPTS } from '../../src/data/content';
import { createFakeServices } from '../fakes';
import { createFakeLocale } from '../fakes/locale';
import { enterText, press, renderApp } from '../renderApp';
import { DAY_MS, NOW_MS, readStoredRecords } from '../support/seedData';
import { pressAfterDelay } from './pressAfterDelay';

function findShownPrompt() {
  return PROMPTS.find((prompt) => screen.queryByText(prompt.body));
}

async function openCrisisHelp(regionCode) {
  const services = createFakeServices({ locale: createFakeLocale({ regionCode }) });
  const app = await renderApp({ services });
  await press('Need help now?');
  return app;
}

describe('introduction', () => {
  test('says what Tarn is, that writing stays on the phone and that it is not therapy', async () => {
    await renderApp({ isFirstRun: true });
    expect(screen.getByText('Welcome to Tarn')).toBeOnTheScreen();
    await pressAfterDelay('Next');
    expect(screen.getByText('Your words stay with you')).toBeOnTheScreen();
    await pressAfterDelay('Next');
    expect(screen.getByText('Tarn isn’t therapy')).toBeOnTheScreen();
    await pressAfterDelay('Start');
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  test('a swipe selects the page', async () => {
    await renderApp({ isFirstRun: true });
    fireEvent(screen.getByText('Welcome to Tarn'), 'momentumScrollEnd', {
      nativeEvent: { contentOffset: { x: 390 }, layoutMeasurement: { width: 390 } },
    });
    expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
  });

  test('does not return after Skip and a relaunch', async () => {
    const app = await renderApp({ isFirstRun: true });
    await press('Skip');
    await app.relaunch();
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  test('opens Crisis Help in one tap', async () => {
    await renderApp({ isFirstRun: true });
    await press('Need help now?');
    expect(screen.getByText('Call 988')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('keeps the prompt through the day and a relaunch', async () => {
    const app = await renderApp();
    const morningPrompt = findShownPrompt();
    jest.setSystemTime(NOW_MS + DAY_MS / 2);
    await app.relaunch();
    expect(screen.getByText(morningPrompt.body)).toBeOnTheScreen();
  });

  test('shows another prompt when the app returns on the next day', async () => {
    const app = await renderApp();
    const firstPrompt = findShownPrompt();
    await app.changeAppState('background');
    jest.setSystemTime(NOW_MS + DAY_MS);
    await app.changeAppState('active');
    expect(findShownPrompt().id).not.toBe(firstPrompt.id);
  });

  test('"Write" opens the editor on the prompt', async () => {
    await renderApp();
    const prompt = findShownPrompt();
    await press('Write');
    expect(screen.getByRole('heading', { name: prompt.body })).toBeOnTheScreen();
  });

  test('reads no entry or sketch and lists no keys at launch', async () => {
    const journal = createSampleEntries({ count: 3, nowMs: NOW_MS });
    const { services } = await renderApp({ data: { journal } });
    const recordReads = services.storage.calls.filter(
      ({ method, keys }) => method === 'getAllKeys' || /:(journal|sketch\w*):/.test(keys[0]),
    );
    expect(recordReads).toEqual([]);
  });
});

describe('Crisis Help', () => {
  test("dials the line of the device's region", async () => {
    const { services } = await openCrisisHelp('GB');
    await press(/^Call 116 123/);
    expect(services.links.openedUrls).toEqual(['tel:116123']);
  });

  test('starts a text with its keyword', async () => {
    const { services } = await openCrisisHelp('US');
    await press(/^Text HOME to 741741/);
    const expectedUrl = Platform.OS === 'ios' ? 'sms:741741&body=HOME' : 'sms:741741?body=HOME';
    expect(services.links.openedUrls).toEqual([expectedUrl]);
  });

  test.each(['BR', null])('falls back to the directory for the region %s', async (regionCode) => {
    await openCrisisHelp(regionCode);
    expect(screen.getByText('Call your local emergency number')).toBeOnTheScreen();
    expect(screen.getByText(/findahelpline\.com/)).toBeOnTheScreen();
  });

  test('remembers a chosen region', async () => {
    const app = await openCrisisHelp('US');
    await press(/^Region/);
    await press('Australia', 'radio');
    await app.relaunch();
    await press('Need help now?');
    expect(screen.getByText('Call 13 11 14')).toBeOnTheScreen();
  });

  test('keeps the number readable when the device cannot dial', async () => {
    const { services } = await openCrisisHelp('US');
    services.links.canOpenUrls = false;
    await press(/^Call 988/);
    expect(screen.getByText('This device couldn’t open that')).toBeOnTheScreen();
    expect(screen.getByText('Call 988')).toBeOnTheScreen();
  });
});

describe('error screen', () => {
  async function crashEditor() {
    const app = await renderApp();
    const { locale } = app.services;
    const { uses24HourClock } = locale;
    await press('Free write');
    // React logs each error that a boundary catches.
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    locale.uses24HourClock = () => {
      throw new Error('Injected render failure.');
    };
    await enterText('Entry text', 'Written before the crash');
    locale.uses24HourClock = uses24HourClock;
    errorLog.mockRestore();
    return app;
  }

  test('the draft that was open is saved', async () => {
    const { services } = await crashEditor();
    expect(readStoredRecords(services.storage, 'journal')).toMatchObject([
      { text: 'Written before the crash' },
    ]);
  });

  test('"Try again" returns to Home', async () => {
    await crashEditor();
    await press('Try again');
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  test('opens Crisis Help in one tap', async () => {
    await crashEditor();
    await press('Need help now?');
    expect(screen.getByText('Call 988')).toBeOnTheScreen();
  });
});
