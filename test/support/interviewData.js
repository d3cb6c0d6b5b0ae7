import { INTERVIEW_QUESTIONS } from '../../src/data/content';
import { createResult } from '../../src/domain/interview';
import { formatId } from '../../src/stores/ids';
import { DAY_MS, NOW_MS } from './seedData';

/** Returns the option with the most weight for `topic`, or the zero-weight option without one. */
export function findOptionForTopic({ options }, topic) {
  const [heaviestOption] = options
    .filter(({ weights }) => weights[topic] > 0)
    .sort((first, second) => second.weights[topic] - first.weights[topic]);
  return heaviestOption ?? options.find(({ weights }) => Object.keys(weights).length === 0);
}

/** Returns a valid result with answers weighted towards `topic`; a null `topic` scores zero. */
export function buildInterviewResult({ daysAgo = 0, topic = 'anxiety', ...fields } = {}) {
  const nowMs = NOW_MS - daysAgo * DAY_MS;
  const answers = INTERVIEW_QUESTIONS.map((question) => ({
    questionId: question.id,
    optionIdx: [question.options.indexOf(findOptionForTopic(question, topic))],
  }));
  return { ...createResult({ id: formatId(nowMs, 'test'), nowMs, answers }), ...fields };
}
