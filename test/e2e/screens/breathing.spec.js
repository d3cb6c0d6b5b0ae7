import { buildBreathingMonths, buildBreathingSession } from '../../support/breathingData';
import { buildProgress, buildProgressValue } from '../../support/xpeditionData';
import { test } from '../support/fixtures';

const SESSIONS = [
  buildBreathingSession({ feeling: 4 }),
  buildBreathingSession({ daysAgo: 1, patternId: 'breathing-box', durationSec: 80 }),
  buildBreathingSession({
    daysAgo: 102,
    patternId: 'breathing-four-seven-eight',
    durationSec: 95,
    feeling: 2,
  }),
];

async function openBreathingRoom(app) {
  await app.press('Explore', 'tab');
  await app.press(/^Breathing Room/);
}

test('Breathing Room', async ({ app, page }) => {
  await app.launch();
  await openBreathingRoom(app);
  await app.checkScreen('breathing-room');
  await page.getByText('Even one round counts').scrollIntoViewIfNeeded();
  await app.checkScreen('breathing-room-no-sessions');
});

test('Breathing Room with a caution and recent sessions', async ({ app, page }) => {
  await app.launch({ data: { breathingSessions: buildBreathingMonths(SESSIONS) } });
  await openBreathingRoom(app);
  await app.press(/^Box breathing/, 'radio');
  await app.checkScreen('breathing-room-caution');
  await page.getByText('Low', { exact: true }).scrollIntoViewIfNeeded();
  await app.checkScreen('breathing-room-sessions');
});

test('breathing session', async ({ app, page }) => {
  await app.launch({ data: { breathingChoice: { patternId: 'breathing-box', rounds: 20 } } });
  await openBreathingRoom(app);
  await app.press('Start');
  await app.checkScreen('breathing-session');
  await page.clock.fastForward(80_000);
  await app.press('Pause');
  await app.checkScreen('breathing-session-paused');
  await app.press('Stop');
  await app.checkScreen('breathing-summary');
  await app.press('Awful', 'radio');
  await app.checkScreen('breathing-summary-support');
});

test('breathing session with a caution', async ({ app }) => {
  const progress = buildProgress({ xpeditionId: 'xpedition-before-you-snap' });
  await app.launch({ data: { xpeditionProgress: buildProgressValue([progress]) } });
  await app.press(/^Before you snap/);
  await app.press(/^Box breathing/);
  await app.checkScreen('breathing-session-caution');
});
