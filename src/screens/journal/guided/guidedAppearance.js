import { CONTENT_ICONS } from '../../../components/contentIcons';
import { preventLineBreaks } from '../../../components/preventLineBreaks';
import { formatCount, formatMinutes } from '../../../domain/formatting';

const TOPIC_ACCENTS = {
  anxiety: 'violet',
  fear: 'teal',
  happiness: 'orange',
  sadness: 'blue',
  anger: 'pink',
  relationships: 'pink',
  trauma: 'green',
  bestSelf: 'teal',
};

/** Returns `{ icon, accent, caption }` for a guided journal. */
export function getGuidedAppearance({ icon, topics, steps, durationSec }) {
  return {
    icon: CONTENT_ICONS[icon],
    accent: TOPIC_ACCENTS[topics[0]],
    caption: [formatCount(steps.length, 'step'), formatMinutes(durationSec)]
      .map(preventLineBreaks)
      .join(' · '),
  };
}
