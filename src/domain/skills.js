import { SKILLS } from '../data/content';
import { formatMinutes } from './formatting';
import { filterByTopic, TOPICS } from './topics';

export const APPROACH_LABELS = {
  cbt: 'CBT',
  dbt: 'DBT',
  act: 'ACT',
  mindfulness: 'Mindfulness',
  other: 'Other',
};

export const APPROACH_DESCRIPTIONS = {
  cbt: 'Cognitive behavioural therapy looks at how thoughts, feelings and actions feed each other.',
  dbt: 'Dialectical behaviour therapy teaches ways through big emotions and hard conversations.',
  act: 'Acceptance and commitment therapy makes room for hard feelings while you do what matters.',
  mindfulness: 'Mindfulness is noticing what’s happening right now, without judging it.',
  other: 'Other evidence-based skills, from self-compassion to communication.',
};

/** Returns `{ topic, skills }` for each topic with a match. A null filter matches every skill. */
export function groupSkills({ topic, approach }) {
  const skills = SKILLS.filter((skill) => !approach || skill.approach === approach);
  return (topic ? [topic] : TOPICS)
    .map((groupTopic) => ({ topic: groupTopic, skills: filterByTopic(skills, groupTopic) }))
    .filter((group) => group.skills.length > 0);
}

/** "CBT · 3 min read". The approach 'other' has no name to show. */
export function formatSkillCaption({ approach, durationSec }) {
  const readingTime = `${formatMinutes(durationSec)} read`;
  return approach === 'other' ? readingTime : `${APPROACH_LABELS[approach]} · ${readingTime}`;
}
