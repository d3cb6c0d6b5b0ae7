import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes';
import { advanceTime, enterText, press, renderApp } from '../../renderApp';
import { buildBreathingMonths, buildBreathingSession } from '../../support/breathingData';
import { buildChatMessage, buildChatUsage } from '../../support/chatData';
import { buildInterviewResult } from '../../support/interviewData';
import { buildEntry } from '../../support/seedData';
import { buildSketch } from '../../support/sketchbookData';
import { buildPractice, buildPracticeValue } from '../../support/skillData';
import { buildCustomTool, buildToolkit, buildToolUse } from '../../support/toolkitData';
import { buildProgress, buildProgressValue } from '../../support/xpeditionData';

const DOUBLE_TAP_GUARD_MS = 1000;

const sketch = buildSketch();
const toolUse = buildToolUse();
const data = {
  journal: [buildEntry({ text: 'A private thought.' })],
  sketches: [sketch],
  chat: [buildChatMessage()],
  chatUsage: buildChatUsage({ sendCount: 1 }),
  interviewResults: [buildInterviewResult()],
  toolkit: buildToolkit({ backpackIds: ['tool-five-senses'] }),
  customTools: [buildCustomTool()],
  toolUses: [{ id: toolUse.at.slice(0, 7), events: [toolUse], updatedAt: toolUse.at }],
  breathingSessions: buildBreathingMonths([buildBreathingSession()]),
  backup: { recoveryCode: null, lastBackupAt: toolUse.at, isSuggestionDismissed: true },
  skillPractice: buildPracticeValue([buildPractice()]),
  xpeditionProgress: buildProgressValue([buildProgress()]),
};

async function openSettingsWithData() {
  const services = createFakeServices();
  services.sketchStore.files.set(sketch.id, 'cG5n');
  services.sharing.temporaryFileNames.push('journal.txt');
  services.reminders.scheduledReminder = { hour: 8, minute: 0 };
  const app = await renderApp({
    services,
    data,
    settings: { lockEnabled: true, reminderTime: '08:00' },
  });
  await press('Settings');
  return app;
}

async function confirmDeletion() {
  await press('Delete all my data');
  await press('Continue');
  await advanceTime(DOUBLE_TAP_GUARD_MS);
  await press('Delete everything');
}

async function expectLockedAfterRelaunch(app) {
  app.services.authentication.result = 'cancelled';
  await app.relaunch();
  expect(screen.getByText('Tarn is locked')).toBeOnTheScreen();
}

describe('Delete all my data', () => {
  test('acceptance check 12: confirming twice removes every key, file and reminder', async () => {
    const { services } = await openSettingsWithData();
    await confirmDeletion();
    await advanceTime(60_000);
    expect({
      keys: [...services.storage.values.keys()],
      sketchFileCount: services.sketchStore.files.size,
      temporaryFileNames: services.sharing.temporaryFileNames,
      scheduledReminder: services.reminders.scheduledReminder,
    }).toEqual({ keys: [], sketchFileCount: 0, temporaryFileNames: [], scheduledReminder: null });
  });

  test('acceptance check 12: the app returns to first run with every list empty', async () => {
    await openSettingsWithData();
    await confirmDeletion();
    await press('Skip');
    expect(screen.getByText('Add tools you like with the ♡ button.')).toBeOnTheScreen();
    expect(screen.getByText('Find an Xpedition')).toBeOnTheScreen();
    await press(/^Not sure where to start/);
    expect(screen.getByText('Results you save will be kept here.')).toBeOnTheScreen();
    await press('Go back');
    await press('Chat', 'tab');
    expect(screen.queryByText('Long day')).toBeNull();
    await press('Explore', 'tab');
    await press(/^Journal,/);
    expect(screen.getByText('No entries yet — pick a prompt.')).toBeOnTheScreen();
    await press('Go back');
    await press(/^Sketchbook,/);
    expect(screen.getByText('No sketches yet')).toBeOnTheScreen();
    await press('Go back');
    await press(/^Self-Care Toolkit,/);
    await press('My toolkit', 'tab');
    expect(screen.getByText('Build your own toolkit')).toBeOnTheScreen();
  });

  test('a chat reply that arrives afterwards is not stored', async () => {
    const { services } = await renderApp({ settings: { hasChatConsent: true } });
    let sendReply;
    services.chat.respond = () =>
      new Promise((resolve) => {
        sendReply = resolve;
      });
    await press('Chat', 'tab');
    await enterText('Message', 'Are you there?');
    await press('Send');
    await press('Home', 'tab');
    await press('Settings');
    await confirmDeletion();
    sendReply({ reply: 'I am here.', cardIds: [] });
    await advanceTime();
    expect(services.storage.values.size).toBe(0);
  });

  test('needs authentication while the lock is on', async () => {
    const { services } = await openSettingsWithData();
    services.authentication.result = 'cancelled';
    await press('Delete all my data');
    expect(screen.queryByText('Delete all your data?')).toBeNull();
  });

  test('a double tap does not pass both confirmations', async () => {
    await openSettingsWithData();
    await press('Delete all my data');
    await press('Continue');
    await press('Delete everything');
    expect(screen.getByText('This can’t be undone')).toBeOnTheScreen();
  });

  test('declining the second confirmation removes nothing', async () => {
    const { services } = await openSettingsWithData();
    const storedValues = new Map(services.storage.values);
    await press('Delete all my data');
    await press('Continue');
    await press('Keep my data');
    expect(services.storage.values).toEqual(storedValues);
  });

  test.each([
    ['reminders', 'cancel'],
    ['sharing', 'removeTemporaryFiles'],
    ['sketchStore', 'removeAll'],
  ])('a failure of %s.%s is reported and leaves the lock on', async (serviceName, method) => {
    const app = await openSettingsWithData();
    app.services[serviceName][method] = () => Promise.reject(new Error('Injected failure.'));
    await confirmDeletion();
    expect(screen.getByText('Not everything was deleted')).toBeOnTheScreen();
    await expectLockedAfterRelaunch(app);
  });

  test('a failure to remove the records leaves the lock on', async () => {
    const app = await openSettingsWithData();
    app.services.storage.failCalls(['multiRemove']);
    await confirmDeletion();
    await expectLockedAfterRelaunch(app);
  });

  test('can be retried after a failure', async () => {
    const { services } = await openSettingsWithData();
    services.storage.failCalls(['multiRemove']);
    await confirmDeletion();
    services.storage.stopFailing();
    await press('Try again');
    expect(services.storage.values.size).toBe(0);
  });
});
