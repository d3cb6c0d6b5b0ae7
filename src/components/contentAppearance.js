import { formatMinutes } from '../domain/formatting';
import { isCustomTool, TOOL_CATEGORY_LABELS } from '../domain/tools';
import { CONTENT_ICONS } from './contentIcons';
import { preventLineBreaks } from './preventLineBreaks';

const TYPE_APPEARANCES = {
  skill: { label: 'Skill', iconName: 'sprout', accent: 'green' },
  tool: { label: 'Tool', iconName: 'heart-handshake', accent: 'pink' },
  prompt: { label: 'Journal prompt', iconName: 'notebook-pen', accent: 'blue' },
  breathing: { label: 'Breathing', iconName: 'wind', accent: 'teal' },
};

const TOOL_CATEGORY_ACCENTS = {
  grounding: 'teal',
  body: 'green',
  selfCompassion: 'pink',
  distraction: 'violet',
  connection: 'orange',
  sleep: 'blue',
};

const CUSTOM_TOOL_APPEARANCE = {
  icon: CONTENT_ICONS.sparkles,
  accent: 'pink',
  caption: 'Your own tool',
};

/** Returns `{ icon, accent, typeLabel, caption }` by type, for a list that mixes content types. */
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

/** Returns `{ icon, accent, caption }` by category, for a list of bundled and custom tools. */
export function getToolAppearance(tool) {
  if (isCustomTool(tool)) return CUSTOM_TOOL_APPEARANCE;
  const duration = preventLineBreaks(formatMinutes(tool.durationSec));
  return {
    icon: CONTENT_ICONS[tool.icon],
    accent: TOOL_CATEGORY_ACCENTS[tool.category],
    caption: `${TOOL_CATEGORY_LABELS[tool.category]} · ${duration}`,
  };
}
