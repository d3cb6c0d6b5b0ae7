import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, press, renderApp } from '../../renderApp';
import { buildBreathingMonths, buildBreathingSession } from '../../support/breathingData';

async function openBreathingRoom() {
  await press('Explore', 'tab');
  await press(/^Breathing Room/);
}

async function stepRounds(actionName) {
  const slider = screen.getByRole('adjustable', { name: 'Rounds' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

function buildData(sessions) {
  return { breathingSessions: buildBreathingMonths(sessions) };
}

describe('Breathing Room', () => {
  test('acceptance check 1: runs on a fresh install, offline', async () => {
    const { services } = await renderApp();
    services.network.setOnline(false);
    await openBreathingRoom();
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
    await press('Start');
    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
    expect(screen.getByText('Round 1 of 5')).toBeOnTheScreen();
  });

  test('shows the caution when a pattern with holds is selected', async () => {
    await renderApp();
    await openBreathingRoom();
    await press(/^4-7-8/, 'radio');
    expect(screen.getByText(/stop if you get dizzy/)).toBeOnTheScreen();
  });

  test('remembers the pattern and the rounds, and shows their total time', async () => {
    const app = await renderApp();
    await openBreathingRoom();
    await press(/^Box breathing/, 'radio');
    await stepRounds('increment');
    await app.relaunch();
    await openBreathingRoom();
    expect(screen.getByRole('radio', { name: /^Box breathing/ })).toBeChecked();
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '6 rounds, 1 min 36 sec',
    });
  });

  test('does not step below one round', async () => {
    await renderApp({ data: { breathingChoice: { patternId: 'breathing-even', rounds: 1 } } });
    await openBreathingRoom();
    await stepRounds('decrement');
    expect(screen.getByText('1 round')).toBeOnTheScreen();
  });

  test('lists a session as soon as it ends, with its rating', async () => {
    await renderApp({ data: { breathingChoice: { patternId: 'breathing-even', rounds: 1 } } });
    await openBreathingRoom();
    await press('Start');
    await advanceTime(10_000);
    await press('Great', 'radio');
    await press('Done');
    expect(screen.getByText('10 sec · Today')).toBeOnTheScreen();
    expect(screen.getByText('Great')).toBeOnTheScreen();
  });

  test('opens after a content update removed the stored pattern', async () => {
    const patternId = 'breathing-removed';
    const sessionData = buildData([buildBreathingSession({ patternId })]);
    await renderApp({ data: { ...sessionData, breathingChoice: { patternId, rounds: 5 } } });
    await openBreathingRoom();
    expect(screen.getByRole('radio', { name: /^Even breathing/ })).toBeChecked();
    expect(screen.getByText('50 sec · Today')).toBeOnTheScreen();
  });

  test('offers Retry instead of the empty state after a failed read', async () => {
    const { services } = await renderApp({ data: buildData([buildBreathingSession()]) });
    services.storage.failCalls(['getAllKeys']);
    await openBreathingRoom();
    expect(screen.queryByText('No sessions yet')).toBeNull();
    services.storage.stopFailing();
    await press('Retry');
    expect(screen.getByText('50 sec · Today')).toBeOnTheScreen();
  });
});
