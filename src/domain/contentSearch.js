import { CONTENT_ITEMS, XPEDITIONS } from '../data/content';
import { APPROACH_LABELS } from './skills';
import { foldText, matchesTerms, parseQuery } from './textSearch';
import { TOPIC_LABELS } from './topics';

/** Returns the folded texts of `item` from narrowest to widest; each includes the previous one. */
function listSearchTexts(item, topics) {
  const { title, type = 'xpedition', approach, summary, body, steps = [], practice } = item;
  const labels = [type, APPROACH_LABELS[approach], ...topics.map((topic) => TOPIC_LABELS[topic])];
  const overview = [title, ...labels, summary ?? body];
  const stepTexts = (practice?.steps ?? steps).map((step) => step.question ?? step);
  return [[title], overview, [...overview, body, ...stepTexts]].map((parts) =>
    foldText(parts.join(' ')),
  );
}

/** Folds all bundled content, so create the index on the first search and reuse it. */
export function createContentIndex() {
  return [...XPEDITIONS, ...CONTENT_ITEMS].map((item) => {
    const topics = item.topics ?? [item.topic];
    return { item, topics, texts: listSearchTexts(item, topics) };
  });
}

/**
 * Returns the content items and Xpeditions that contain every word of `query`: title matches first,
 * then summary and label matches, then full-text matches. A null `topic` matches every item.
 */
export function searchContent(contentIndex, query, topic) {
  const terms = parseQuery(query);
  return contentIndex
    .filter(({ topics }) => !topic || topics.includes(topic))
    .map(({ item, texts }) => ({
      item,
      rank: texts.findIndex((text) => matchesTerms(text, terms)),
    }))
    .filter(({ rank }) => rank !== -1)
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
