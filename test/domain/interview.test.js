import * as fc from 'fast-check';

import { getContentItem, INTERVIEW_QUESTIONS } from '../../src/data/content';
import {
  createResult,
  getRecommendedItems,
  getRecommendedXpedition,
  getTopTopics,
  isValidResult,
  toggleOption,
} from '../../src/domain/interview';
import { TOPICS } from '../../src/domain/topics';
import { buildInterviewResult } from '../support/interviewData';
import { NOW_MS } from '../support/seedData';

const SINGLE_CHOICE_QUESTION = INTERVIEW_QUESTIONS.find(({ multi }) => !multi);
const MULTIPLE_CHOICE_QUESTION = INTERVIEW_QUESTIONS.find(({ multi }) => multi);
const ZERO_WEIGHT_INDEX = MULTIPLE_CHOICE_QUESTION.options.length - 1;

function createAnswerArbitrary({ id, multi, options }) {
  const optionIdx = fc.subarray([...options.keys()], { maxLength: multi ? options.length : 1 });
  return fc.record({ questionId: fc.constant(id), optionIdx });
}

// A subset of the questions also reaches results in which only one topic scores.
const scoredResultArbitrary = fc
  .subarray(INTERVIEW_QUESTIONS)
  .chain((questions) => fc.tuple(...questions.map(createAnswerArbitrary)))
  .map((answers) => createResult({ id: 'result', nowMs: NOW_MS, answers }))
  .filter(({ topicScores }) => Object.values(topicScores).some((score) => score > 0));

describe('scoring', () => {
  test('sums the weights of the chosen options', () => {
    const answers = [
      { questionId: 'question-recent-mood', optionIdx: [1] },
      { questionId: 'question-body-signals', optionIdx: [0, 3] },
    ];
    const { topicScores } = createResult({ id: 'result', nowMs: NOW_MS, answers });
    expect(topicScores).toMatchObject({ sadness: 5, anxiety: 2, happiness: 1, fear: 0 });
  });

  test('ranks the two highest scores', () => {
    expect(getTopTopics({ anxiety: 1, anger: 4, bestSelf: 7 })).toEqual(['bestSelf', 'anger']);
  });

  test('breaks ties by the fixed topic order', () => {
    expect(getTopTopics({ trauma: 3, sadness: 3, fear: 3 })).toEqual(['fear', 'sadness']);
  });

  test('omits a topic that scored zero', () => {
    expect(getTopTopics({ anxiety: 0, anger: 2 })).toEqual(['anger']);
  });

  test.each(TOPICS)('%s can come first, with an Xpedition on that topic', (topic) => {
    const result = buildInterviewResult({ topic });
    expect(getTopTopics(result.topicScores)[0]).toBe(topic);
    expect(getRecommendedXpedition(result).topic).toBe(topic);
  });

  test('all-zero scores have no topic and recommend the Best self Xpedition', () => {
    const result = buildInterviewResult({ topic: null });
    expect(getTopTopics(result.topicScores)).toEqual([]);
    expect(getRecommendedXpedition(result).id).toBe('xpedition-best-self');
  });
});

describe('recommendations for arbitrary answers with a non-zero score', () => {
  function assertProperty(assertResult) {
    const property = fc.property(scoredResultArbitrary, (result) => {
      const items = result.recommendedIds.map(getContentItem);
      assertResult({ result, items, topics: getTopTopics(result.topicScores) });
    });
    fc.assert(property, { seed: 20270110, numRuns: 300 });
  }

  test('are 3 to 6 distinct items', () => {
    assertProperty(({ items }) => {
      expect(new Set(items).size).toBe(items.length);
      expect(items.length).toBeGreaterThanOrEqual(3);
      expect(items.length).toBeLessThanOrEqual(6);
    });
  });

  test('come from the top topic first, then from the second', () => {
    assertProperty(({ items, topics }) => {
      const itemTopics = items.map((item) => item.topics[0]);
      expect(itemTopics.filter((topic, index) => topic !== itemTopics[index - 1])).toEqual(topics);
    });
  });

  test('include a tool and a prompt', () => {
    assertProperty(({ items }) => {
      expect(items.map(({ type }) => type)).toEqual(expect.arrayContaining(['tool', 'prompt']));
    });
  });

  test('include a trauma item only when trauma is a top topic', () => {
    assertProperty(({ items, topics }) => {
      expect(items.some((item) => item.topics.includes('trauma'))).toBe(topics.includes('trauma'));
    });
  });

  test('make a valid record', () => {
    assertProperty(({ result }) => expect(isValidResult(result)).toBe(true));
  });
});

test('a saved result skips an item that a content update removed', () => {
  const remainingIds = ['tool-alphabet-game', 'prompt-one-mark', 'skill-worry-window'];
  const result = buildInterviewResult({ recommendedIds: ['tool-removed', ...remainingIds] });
  expect(getRecommendedItems(result).map(({ id }) => id)).toEqual(remainingIds);
});

describe('toggleOption', () => {
  test.each([
    ['replaces a single choice', SINGLE_CHOICE_QUESTION, [0], 1, [1]],
    ['adds to a multiple choice', MULTIPLE_CHOICE_QUESTION, [0], 1, [0, 1]],
    ['removes from a multiple choice', MULTIPLE_CHOICE_QUESTION, [0, 1], 0, [1]],
    [
      'clears the others for the zero-weight option',
      MULTIPLE_CHOICE_QUESTION,
      [0, 1],
      ZERO_WEIGHT_INDEX,
      [ZERO_WEIGHT_INDEX],
    ],
    [
      'clears the zero-weight option for another',
      MULTIPLE_CHOICE_QUESTION,
      [ZERO_WEIGHT_INDEX],
      1,
      [1],
    ],
  ])('%s', (_, question, selectedIndexes, optionIndex, expectedIndexes) => {
    expect(toggleOption(question, selectedIndexes, optionIndex)).toEqual(expectedIndexes);
  });
});
