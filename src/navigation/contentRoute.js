import { isGuidedEntry } from '../domain/journalEntry';
import { ROUTES } from './routes';

/** Returns `{ name, params }` for a content item, or for an Xpedition, which has no `type`. */
export function getContentRoute({ id, type, steps }) {
  switch (type) {
    case 'skill':
      return { name: ROUTES.skillDetail, params: { skillId: id } };
    case 'tool':
      return { name: ROUTES.toolDetail, params: { toolId: id } };
    case 'prompt':
      return { name: steps ? ROUTES.guidedJournal : ROUTES.entryEditor, params: { promptId: id } };
    case 'breathing':
      return { name: ROUTES.breathingSession, params: { patternId: id } };
    default:
      return { name: ROUTES.xpeditionDetail, params: { xpeditionId: id } };
  }
}

export function getEntryRoute(entry) {
  const name = isGuidedEntry(entry) ? ROUTES.guidedJournal : ROUTES.entryEditor;
  return { name, params: { entryId: entry.id } };
}
