import { formatMinutes } from '../domain/formatting';
import { CONTENT_ICONS } from './contentIcons';

const TYPE_APPEARANCES = {
  skill: { label: 'Skill', iconName: 'sprout', accent: 'green' },
  tool: { label: 'Tool', iconName: 'heart-handshake', accent: 'pink' },
  prompt: { label: 'Journal prompt', iconName: 'notebook-pen', accent: 'blue' },
  breathing: { label: 'Breathing', iconName: 'wind', accent: 'teal' },
};

/** Returns `{ icon, accent, typeLabel, caption }` for a content item. */
export function getContentAppearance(item) {
  const { label, iconName, accent } = TYPE_APPEARANCES[item.type];
  const typeLabel = item.type === 'prompt' && item.steps ? 'Guided journal' : label;
  return {
    icon: CONTENT_ICONS[item.icon ?? iconName],
    accent,
    typeLabel,
    caption: item.durationSec ? `${typeLabel} · ${formatMinutes(item.durationSec)}` : typeLabel,
  };
}
