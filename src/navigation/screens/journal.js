import { ROUTES } from '../routes';

export const JOURNAL_SCREENS = {
  [ROUTES.journal]: {
    getComponent: () => require('../../screens/journal/JournalScreen').JournalScreen,
  },
  [ROUTES.entryEditor]: {
    getComponent: () => require('../../screens/journal/editor/EditorScreen').EditorScreen,
  },
  [ROUTES.guidedJournal]: {
    getComponent: () => require('../../screens/journal/guided/GuidedScreen').GuidedScreen,
  },
  [ROUTES.guidedJournals]: {
    getComponent: () => require('../../screens/journal/guided/GuidedListScreen').GuidedListScreen,
  },
};
