import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, press, renderApp } from '../../renderApp';
import { DAY_MS, NOW_MS, readStoredRecords } from '../../support/seedData';
import { buildProgress, buildProgressValue } from '../../support/xpeditionData';

/** Advances one second at a time, so that each phase renders. */
async function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index += 1) await advanceTime(1000);
}

async function startBoxBreathing() {
  const breathingChoice = { patternId: 'breathing-box', rounds: 2 };
  const app = await renderApp({ data: { breathingChoice } });
  await press('Explore', 'tab');
  await press(/^Breathing Room/);
  await press('Start');
  return app;
}

async function startFromHome() {
  const app = await renderApp();
  await press('Breathe');
  return app;
}

async function startWhileRestricted() {
  await renderApp({ isFirstRun: true });
  await press('Need help now?');
  await press(/^Breathe while you wait/);
}

async function startBoxBreathingInXpedition() {
  const progress = buildProgress({ xpeditionId: 'xpedition-before-you-snap' });
  await renderApp({ data: { xpeditionProgress: buildProgressValue([progress]) } });
  await press(/^Before you snap/);
  await press(/^Box breathing/);
}

function readSessions({ services }) {
  return readStoredRecords(services.storage, 'breathingSessions').flatMap(({ events }) => events);
}

describe('a running session', () => {
  test('acceptance check 8: two rounds of box breathing run for 32 s with phase labels', async () => {
    await startBoxBreathing();
    const roundLabels = ['Breathe in', 'Hold', 'Breathe out', 'Hold'];
    for (const label of [...roundLabels, ...roundLabels]) {
      await advanceTime(3999);
      expect(screen.getByText(label)).toBeOnTheScreen();
      await advanceTime(1);
    }
    expect(screen.getByRole('heading', { name: '32 sec' })).toBeOnTheScreen();
  });

  test('acceptance check 8: backgrounding pauses it, and Resume continues mid-phase', async () => {
    const app = await startBoxBreathing();
    await advanceTime(2500);
    await app.changeAppState('background');
    await advanceTime(60_000);
    await app.changeAppState('active');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    await press('Resume');
    await advanceTime(1499);
    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText('Hold')).toBeOnTheScreen();
  });

  test('regression case 23: inhale, hold and exhale each have their own haptic cue', async () => {
    const { services } = await startBoxBreathing();
    await advanceSeconds(8);
    expect(services.haptics.playedCues).toEqual(['inhale', 'hold', 'exhale']);
  });

  test('plays no haptic cue after haptics are switched off', async () => {
    const { services } = await startFromHome();
    await press('Haptics', 'switch');
    await advanceTime(5000);
    expect(services.haptics.playedCues).toEqual(['inhale']);
  });

  test('announces each phase to screen readers', async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    await startFromHome();
    await advanceSeconds(6);
    const announcements = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(announcements).toEqual(['Breathe in', 'Breathe out']);
  });

  test('keeps the screen awake only while it runs', async () => {
    const { services } = await startFromHome();
    expect(services.keepAwake.isActive).toBe(true);
    await press('Pause');
    expect(services.keepAwake.isActive).toBe(false);
    await press('Resume');
    await press('Close');
    expect(services.keepAwake.isActive).toBe(false);
  });

  test('ignores a clock that is set backwards', async () => {
    await startFromHome();
    jest.setSystemTime(NOW_MS - DAY_MS);
    await advanceTime(5000);
    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  });

  test('pauses when Crisis Help opens', async () => {
    await startFromHome();
    await press('Need help now?');
    await press('Close');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});

describe('the end of a session', () => {
  test('Stop in the first round leaves without a record', async () => {
    const app = await startFromHome();
    await press('Stop');
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
    expect(readSessions(app)).toEqual([]);
  });

  test('Stop in a later round records the completed rounds, with the rating', async () => {
    const app = await startFromHome();
    await advanceTime(12_000);
    await press('Stop');
    await press('Good', 'radio');
    expect(readSessions(app)).toMatchObject([
      { patternId: 'breathing-even', rounds: 1, durationSec: 12, feeling: 4 },
    ]);
  });

  test('the lowest rating offers a grounding tool and Crisis Help', async () => {
    await startFromHome();
    await advanceTime(10_000);
    await press('Stop');
    await press('Awful', 'radio');
    expect(screen.getByRole('button', { name: /^Five senses/ })).toBeOnTheScreen();
    await press(/^Crisis Help/);
    expect(screen.getByText('Call 988')).toBeOnTheScreen();
  });

  test('a failed write is reported, and Retry stores the session', async () => {
    const app = await startFromHome();
    app.services.storage.failCalls(['setItem']);
    await advanceTime(10_000);
    await press('Stop');
    app.services.storage.stopFailing();
    await press('Retry saving');
    expect(readSessions(app)).toHaveLength(1);
  });
});

describe('a session in an Xpedition', () => {
  test('shows the caution of a pattern with holds', async () => {
    await startBoxBreathingInXpedition();
    expect(screen.getByText(/can make you dizzy/)).toBeOnTheScreen();
  });

  test('ticks the item after the last round, also after a switch to even breathing', async () => {
    await startBoxBreathingInXpedition();
    await press('Switch to even breathing');
    await advanceTime(50_000);
    await press('Done');
    expect(screen.getByRole('button', { name: /^Box breathing.*Done$/ })).toBeOnTheScreen();
  });

  test('does not tick the item on Stop', async () => {
    await startBoxBreathingInXpedition();
    await advanceTime(16_000);
    await press('Stop');
    await press('Done');
    expect(screen.getByText('0 of 8 done')).toBeOnTheScreen();
  });
});

describe('a restricted session', () => {
  test('offers no tool and ends back on Crisis Help', async () => {
    await startWhileRestricted();
    await advanceTime(50_000);
    await press('Awful', 'radio');
    expect(screen.queryByRole('button', { name: /^Five senses/ })).toBeNull();
    await press('Done');
    expect(screen.getByText('Call 988')).toBeOnTheScreen();
  });

  test('returns to the Crisis Help screen that opened it', async () => {
    await startWhileRestricted();
    await press('Need help now?');
    await press('Close');
    expect(screen.getByText('Welcome to Tarn')).toBeOnTheScreen();
  });
});
