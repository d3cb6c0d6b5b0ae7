import { XPEDITIONS } from '../data/content';
import { formatCount } from './formatting';
import { TOPIC_LABELS } from './topics';

/** A null `topic` matches every Xpedition. */
export function listXpeditions(topic) {
  return topic ? XPEDITIONS.filter((xpedition) => xpedition.topic === topic) : XPEDITIONS;
}

/** "Anxiety · 5 steps". */
export function formatXpeditionCaption({ topic, itemIds }) {
  return `${TOPIC_LABELS[topic]} · ${formatCount(itemIds.length, 'step')}`;
}
