import { getContentItem } from '../data/content';
import { formatDay, formatLongDay } from './dates';
import { formatCount } from './formatting';

export const TOOL_CATEGORY_LABELS = {
  grounding: 'Grounding',
  body: 'Body',
  selfCompassion: 'Self-compassion',
  distraction: 'Distraction',
  connection: 'Connection',
  sleep: 'Sleep',
};

/** `tool` is a bundled content item or a custom tool record, which has no `type`. */
export function isCustomTool(tool) {
  return tool.type === undefined;
}

/** Returns undefined when `toolId` is neither bundled nor a key of `customToolsById`. */
export function findTool(toolId, customToolsById) {
  return getContentItem(toolId) ?? customToolsById.get(toolId);
}

/** Skips the ids that `findTool` cannot resolve. */
export function findTools(toolIds, customToolsById) {
  return toolIds.map((toolId) => findTool(toolId, customToolsById)).filter(Boolean);
}

/**
 * Returns the tools of My toolkit. A custom tool is listed even when `toolIds` lacks it, because
 * its record and the toolkit value are separate keys and one write can fail.
 */
export function listToolkitTools({ toolIds }, customToolsById) {
  const customToolIds = [...customToolsById.keys()].sort();
  return findTools([...new Set([...toolIds, ...customToolIds])], customToolsById);
}

/** `uses` holds the log events of one tool, newest first. */
export function describeToolUses(uses, today) {
  if (uses.length === 0) return 'Not tried yet';
  const lastDay = formatDay(uses[0].at);
  const dayText = lastDay === today ? 'today' : `on ${formatLongDay(lastDay, today)}`;
  if (uses.length === 1) return `Used once, ${dayText}`;
  return `Used ${formatCount(uses.length, 'time')}, most recently ${dayText}`;
}
