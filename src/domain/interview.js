import {
  getContentItem,
  INTERVIEW_QUESTIONS,
  PROMPTS,
  SKILLS,
  TOOLS,
  XPEDITIONS,
} from '../data/content';
import { TOPIC_LABELS, TOPICS } from './topics';
import { isString, isStringArray, isTimestamp } from './validation';

const TOP_TOPIC_COUNT = 2;
const MIN_RECOMMENDATION_COUNT = 3;
const DEFAULT_TOPIC = 'bestSelf';

// Within a topic, each catalogue lists its best starting point first.
const RECOMMENDED_CATALOGUES = [SKILLS, TOOLS, PROMPTS];

function isZeroWeight(option) {
  return Object.values(option.weights).every((weight) => weight === 0);
}

/**
 * Returns the selection after a press on `optionIndex`. In a multiple-choice question the
 * zero-weight option ("None of these") excludes every other option.
 */
export function toggleOption({ multi, options }, selectedIndexes, optionIndex) {
  if (!multi) return [optionIndex];
  if (selectedIndexes.includes(optionIndex)) {
    return selectedIndexes.filter((index) => index !== optionIndex);
  }
  if (isZeroWeight(options[optionIndex])) return [optionIndex];
  return [...selectedIndexes.filter((index) => !isZeroWeight(options[index])), optionIndex];
}

function calculateTopicScores(answers) {
  const options = answers.flatMap(({ questionId, optionIdx }) => {
    const question = INTERVIEW_QUESTIONS.find(({ id }) => id === questionId);
    return optionIdx.map((index) => question.options[index]);
  });
  const sumWeights = (topic) =>
    options.reduce((sum, { weights }) => sum + (weights[topic] ?? 0), 0);
  return Object.fromEntries(TOPICS.map((topic) => [topic, sumWeights(topic)]));
}

/** Returns at most two topics with a score above zero, highest first; `TOPICS` order breaks ties. */
export function getTopTopics(topicScores) {
  const compareTopics = (first, second) =>
    topicScores[second] - topicScores[first] || TOPICS.indexOf(first) - TOPICS.indexOf(second);
  return TOPICS.filter((topic) => topicScores[topic] > 0)
    .sort(compareTopics)
    .slice(0, TOP_TOPIC_COUNT);
}

/**
 * Returns a skill, a tool and a prompt for the top topic, then for the second topic, or for the top
 * topic again when only one scored. An item qualifies by its primary topic, `topics[0]`.
 */
function selectRecommendations(topicScores) {
  const [topTopic, secondTopic = topTopic] = getTopTopics(topicScores);
  const items = [];
  for (const topic of [topTopic, secondTopic]) {
    for (const catalogue of RECOMMENDED_CATALOGUES) {
      const match = catalogue.find((item) => item.topics[0] === topic && !items.includes(item));
      if (match) items.push(match);
    }
  }
  return items;
}

/** `answers` is an array of `{ questionId, optionIdx }`, where `optionIdx` is an array of indexes. */
export function createResult({ id, nowMs, answers }) {
  const createdAt = new Date(nowMs).toISOString();
  const topicScores = calculateTopicScores(answers);
  const recommendedIds = selectRecommendations(topicScores).map((item) => item.id);
  return { id, createdAt, updatedAt: createdAt, answers, topicScores, recommendedIds };
}

/** Skips the items that a content update removed, and selects again when too few remain. */
export function getRecommendedItems({ recommendedIds, topicScores }) {
  const items = recommendedIds.map(getContentItem).filter(Boolean);
  return items.length >= MIN_RECOMMENDATION_COUNT ? items : selectRecommendations(topicScores);
}

/** Returns the first Xpedition of the top topic, or of `DEFAULT_TOPIC` when every score is zero. */
export function getRecommendedXpedition({ topicScores }) {
  const [topic = DEFAULT_TOPIC] = getTopTopics(topicScores);
  return XPEDITIONS.find((xpedition) => xpedition.topic === topic);
}

function isValidAnswer({ questionId, optionIdx }) {
  return isString(questionId) && optionIdx.every(Number.isInteger);
}

export function isValidResult({ id, createdAt, updatedAt, answers, topicScores, recommendedIds }) {
  return (
    isString(id) &&
    isTimestamp(createdAt) &&
    isTimestamp(updatedAt) &&
    answers.every(isValidAnswer) &&
    Object.values(topicScores).every(Number.isInteger) &&
    isStringArray(recommendedIds)
  );
}

/** "Anxiety and Best self", or "Nothing stood out" when every score is zero. */
export function formatResultTitle({ topicScores }) {
  const labels = getTopTopics(topicScores).map((topic) => TOPIC_LABELS[topic]);
  return labels.join(' and ') || 'Nothing stood out';
}
