import { PROMPTS } from '../../src/data/content';
import { formatDay } from '../../src/domain/dates';
import {
  advanceRotation,
  getDailyPrompt,
  selectRandomPrompt,
} from '../../src/domain/promptSelection';
import { DAY_MS, NOW_MS } from '../support/seedData';

const GENERAL_PROMPT_COUNT = 140;
const RANDOM_VALUES = Array.from({ length: 200 }, (_, index) => index / 200);

function listDailyPrompts(visitCount, dayInterval = 1) {
  let rotation = { day: null, shownIds: [] };
  return Array.from({ length: visitCount }, (_, index) => {
    rotation = advanceRotation(rotation, formatDay(NOW_MS + index * dayInterval * DAY_MS));
    return getDailyPrompt(rotation);
  });
}

const isTraumaPrompt = (prompt) => prompt.topics.includes('trauma');

describe('daily prompt', () => {
  test.each([1, 7])('does not repeat within a cycle, with a visit every %i days', (dayInterval) => {
    const prompts = listDailyPrompts(GENERAL_PROMPT_COUNT, dayInterval);
    expect(new Set(prompts).size).toBe(GENERAL_PROMPT_COUNT);
  });

  test('starts a new cycle after every prompt was shown', () => {
    const prompts = listDailyPrompts(GENERAL_PROMPT_COUNT + 1);
    expect(prompts.at(-1)).toBe(prompts[0]);
  });

  test('is never a trauma prompt', () => {
    expect(listDailyPrompts(400).filter(isTraumaPrompt)).toEqual([]);
  });

  test('is replaced when a content update removed it', () => {
    const rotation = { day: '2027-01-10', shownIds: ['prompt-removed'] };
    expect(PROMPTS).toContain(getDailyPrompt(advanceRotation(rotation, '2027-01-10')));
  });
});

describe('selectRandomPrompt', () => {
  test('offers no trauma prompt without that topic', () => {
    const prompts = RANDOM_VALUES.map((randomValue) =>
      selectRandomPrompt({ topic: null, answeredIds: new Set(), randomValue }),
    );
    expect(prompts.filter(isTraumaPrompt)).toEqual([]);
  });

  test('prefers an unanswered prompt', () => {
    const [unansweredPrompt, ...answeredPrompts] = PROMPTS;
    const answeredIds = new Set(answeredPrompts.map((prompt) => prompt.id));
    expect(selectRandomPrompt({ topic: null, answeredIds, randomValue: 0.9 })).toBe(
      unansweredPrompt,
    );
  });

  test('still offers a prompt when all are answered', () => {
    const answeredIds = new Set(PROMPTS.map((prompt) => prompt.id));
    const prompt = selectRandomPrompt({ topic: 'fear', answeredIds, randomValue: 0.5 });
    expect(prompt.topics).toEqual(['fear']);
  });
});
