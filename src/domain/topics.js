export const TOPIC_LABELS = {
  anxiety: 'Anxiety',
  fear: 'Fear',
  happiness: 'Happiness',
  sadness: 'Sadness',
  anger: 'Anger',
  relationships: 'Relationships',
  trauma: 'Trauma',
  bestSelf: 'Best self',
};

/** The fixed topic order, which also breaks ties in the Self-Interview. */
export const TOPICS = Object.keys(TOPIC_LABELS);

/** A null `topic` matches every item. */
export function filterByTopic(items, topic) {
  return topic ? items.filter((item) => item.topics.includes(topic)) : items;
}
