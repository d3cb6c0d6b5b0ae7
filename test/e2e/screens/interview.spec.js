import { buildInterviewResult } from '../../support/interviewData';
import { test } from '../support/fixtures';

const QUESTION_COUNT = 10;

const RESULTS = [
  buildInterviewResult({ daysAgo: 2, topic: 'relationships' }),
  buildInterviewResult({ daysAgo: 9, topic: 'trauma' }),
  buildInterviewResult({ daysAgo: 40, topic: null }),
];

function chooseFirstOption(page) {
  return page.getByRole('radio').or(page.getByRole('checkbox')).first().click();
}

test('Self-Interview questions and a new result', async ({ app, page }) => {
  await app.launch();
  await app.press(/^Not sure where to start/);
  await app.checkScreen('interview-start');
  await app.press('Start');
  await app.checkScreen('interview-single-choice');
  await chooseFirstOption(page);
  await app.press('Next');
  await chooseFirstOption(page);
  await app.checkScreen('interview-multiple-choice');
  await app.press('Close');
  await app.checkScreen('interview-leave');
  await app.press('Keep going');
  for (let index = 2; index < QUESTION_COUNT; index += 1) {
    await app.press('Next');
    await chooseFirstOption(page);
  }
  await app.press('See result');
  await app.checkScreen('interview-result');
  await page.getByText('a counsellor or a doctor').scrollIntoViewIfNeeded();
  await app.checkScreen('interview-result-items');
  await app.press('Discard');
  await app.checkScreen('interview-discard');
});

test('Self-Interview history', async ({ app }) => {
  await app.launch({ data: { interviewResults: RESULTS } });
  await app.press(/^Not sure where to start/);
  await app.checkScreen('interview-history');
  await app.press(/^Nothing stood out/);
  await app.checkScreen('interview-result-zero');
  await app.press('Go back');
  await app.press(/^Relationships/);
  await app.checkScreen('interview-result-saved');
  await app.press('Delete result');
  await app.checkScreen('interview-delete');
});
