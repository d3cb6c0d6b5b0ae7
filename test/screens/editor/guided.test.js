import { screen } from '@testing-library/react-native';

import { getContentItem } from '../../../src/data/content';
import { press, renderApp } from '../../renderApp';
import { buildEntry } from '../../support/seedData';
import { pressAfterDelay } from '../pressAfterDelay';
import {
  getInput,
  openFromJournal,
  openStoredEntry,
  readEntries,
  selectMenuItem,
  typeText,
} from './helpers';

const GUIDE = getContentItem('guided-three-good-things');
const QUESTIONS = GUIDE.steps.map((step) => step.question);

function buildGuidedEntry(texts, fields) {
  const answers = QUESTIONS.map((question, index) => ({ question, text: texts[index] ?? '' }));
  return buildEntry({ prompt: GUIDE, answers, ...fields });
}

async function openIntroduction(journal = []) {
  const app = await renderApp({ data: { journal } });
  await press('Journal');
  await press(journal.length > 0 ? 'New entry' : 'Pick a prompt');
  await press(/^Three good things, 3 steps/);
  return app;
}

describe('guided journal', () => {
  test('explains why it helps before the first step', async () => {
    await openIntroduction();
    expect(screen.getByText(GUIDE.body)).toBeOnTheScreen();
  });

  test('stores the answers, a skipped step and the mood', async () => {
    const app = await openIntroduction();
    await press('Start');
    await typeText('Toast');
    await pressAfterDelay('Next');
    await pressAfterDelay('Skip');
    await typeText('A walk');
    await pressAfterDelay('Finish');
    await pressAfterDelay('Good', 'radio');
    await press('Done');
    const { answers } = buildGuidedEntry(['Toast', '', 'A walk']);
    expect(readEntries(app)).toMatchObject([{ answers, mood: 4, isComplete: true }]);
  });

  test('a double tap on Next advances one step', async () => {
    await openStoredEntry(buildGuidedEntry(['Toast']));
    await pressAfterDelay('Next');
    await press('Skip');
    expect(screen.getByText(QUESTIONS[1])).toBeOnTheScreen();
  });

  test('a double tap on Finish stays on the completion screen', async () => {
    await openStoredEntry(buildGuidedEntry(['Toast'], { stepIndex: 2 }));
    await pressAfterDelay('Finish');
    await press('Done');
    expect(screen.getByText('Time well spent')).toBeOnTheScreen();
  });

  test('an unfinished entry can be deleted from its menu', async () => {
    const app = await openStoredEntry(buildGuidedEntry(['Toast']));
    await selectMenuItem('Delete entry');
    await press('Delete');
    expect(readEntries(app)).toEqual([]);
  });

  test('Back shows the earlier answer', async () => {
    await openStoredEntry(buildGuidedEntry(['Toast'], { stepIndex: 1 }));
    await pressAfterDelay('Back');
    expect(getInput()).toHaveDisplayValue('Toast');
  });

  test('resumes at the step where it was left, after a relaunch', async () => {
    const app = await openStoredEntry(buildGuidedEntry(['Toast']));
    await pressAfterDelay('Next');
    await typeText('Half a thou');
    await press('Close');
    await app.relaunch();
    await openFromJournal(buildGuidedEntry([]));
    expect(screen.getByText(QUESTIONS[1])).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('Half a thou');
  });

  test('the introduction offers to continue an unfinished entry', async () => {
    await openIntroduction([buildGuidedEntry(['Toast', 'The bus'], { stepIndex: 1 })]);
    await press('Continue from step 2');
    expect(getInput()).toHaveDisplayValue('The bus');
  });

  test('leaves no record when every step is skipped', async () => {
    const app = await openIntroduction();
    for (const label of ['Start', 'Skip', 'Skip', 'Finish', 'Done']) await pressAfterDelay(label);
    expect(readEntries(app)).toEqual([]);
  });

  test('an answer of a finished entry can be edited', async () => {
    await openStoredEntry(buildGuidedEntry(['Toast'], { isComplete: true, stepIndex: 2 }));
    await press(`Edit answer: ${QUESTIONS[0]}`);
    await typeText('Toast and jam');
    await press('Back to my answers');
    expect(screen.getByText('Toast and jam')).toBeOnTheScreen();
  });

  test('the limit covers all answers together', async () => {
    await openStoredEntry(buildGuidedEntry(['a'.repeat(19_995)], { stepIndex: 1 }));
    await typeText('six ch');
    expect(screen.getByText(/up to 20,000 characters/)).toBeOnTheScreen();
  });

  test('opens with its own questions after its journal left the content', async () => {
    const entry = buildGuidedEntry(['Toast'], { promptId: 'guided-removed' });
    await openStoredEntry(entry);
    expect(screen.getByText(QUESTIONS[0])).toBeOnTheScreen();
  });
});
