import { ROUTES } from './routes';

/** Maps each route name to its `Screen` props. `getComponent` defers loading until first use. */
export const SCREENS = {
  [ROUTES.home]: { getComponent: () => require('../screens/home/HomeScreen').HomeScreen },
  [ROUTES.crisisHelp]: {
    getComponent: () => require('../screens/crisis/CrisisHelpScreen').CrisisHelpScreen,
    options: { animation: 'fade' },
  },

  [ROUTES.explore]: {
    getComponent: () => require('../screens/explore/ExploreScreen').ExploreScreen,
  },
  [ROUTES.xpeditions]: {
    getComponent: () => require('../screens/xpeditions/XpeditionsScreen').XpeditionsScreen,
  },
  [ROUTES.xpeditionDetail]: {
    getComponent: () =>
      require('../screens/xpeditions/XpeditionDetailScreen').XpeditionDetailScreen,
  },

  [ROUTES.chat]: { getComponent: () => require('../screens/chat/ChatScreen').ChatScreen },

  [ROUTES.journal]: {
    getComponent: () => require('../screens/journal/JournalScreen').JournalScreen,
  },
  [ROUTES.entryEditor]: {
    getComponent: () => require('../screens/journal/editor/EditorScreen').EditorScreen,
  },
  [ROUTES.guidedJournal]: {
    getComponent: () => require('../screens/journal/guided/GuidedScreen').GuidedScreen,
  },
  [ROUTES.guidedJournals]: {
    getComponent: () => require('../screens/journal/guided/GuidedListScreen').GuidedListScreen,
  },

  [ROUTES.breathingRoom]: {
    getComponent: () => require('../screens/breathing/BreathingRoomScreen').BreathingRoomScreen,
  },
  [ROUTES.breathingSession]: {
    getComponent: () => require('../screens/breathing/session/SessionScreen').SessionScreen,
    options: { animation: 'fade' },
  },

  [ROUTES.toolkit]: {
    getComponent: () => require('../screens/toolkit/ToolkitScreen').ToolkitScreen,
  },
  [ROUTES.toolDetail]: {
    getComponent: () => require('../screens/toolkit/ToolDetailScreen').ToolDetailScreen,
  },
  [ROUTES.customTool]: {
    getComponent: () => require('../screens/toolkit/CustomToolScreen').CustomToolScreen,
  },
  [ROUTES.backpack]: {
    getComponent: () => require('../screens/toolkit/BackpackScreen').BackpackScreen,
  },

  [ROUTES.sketchbook]: {
    getComponent: () => require('../screens/sketchbook/grid/SketchbookScreen').SketchbookScreen,
  },
  [ROUTES.sketchCanvas]: {
    getComponent: () => require('../screens/sketchbook/canvas/CanvasScreen').CanvasScreen,
    // iOS would take a stroke from left to right for the back swipe.
    options: { gestureEnabled: false },
  },

  [ROUTES.skills]: {
    getComponent: () => require('../screens/skills/SkillsScreen').SkillsScreen,
  },
  [ROUTES.skillDetail]: {
    getComponent: () => require('../screens/skills/SkillDetailScreen').SkillDetailScreen,
  },

  [ROUTES.interview]: {
    getComponent: () => require('../screens/interview/InterviewScreen').InterviewScreen,
  },
  [ROUTES.interviewQuestions]: {
    getComponent: () => require('../screens/interview/QuestionsScreen').QuestionsScreen,
  },
  [ROUTES.interviewResult]: {
    getComponent: () => require('../screens/interview/SavedResultScreen').SavedResultScreen,
  },

  [ROUTES.settings]: {
    getComponent: () => require('../screens/settings/SettingsScreen').SettingsScreen,
  },
  [ROUTES.about]: {
    getComponent: () => require('../screens/settings/AboutScreen').AboutScreen,
  },
  [ROUTES.privacy]: {
    getComponent: () => require('../screens/settings/PrivacyScreen').PrivacyScreen,
  },

  [ROUTES.backup]: {
    getComponent: () => require('../screens/backup/BackupScreen').BackupScreen,
  },
  [ROUTES.restore]: {
    getComponent: () => require('../screens/backup/RestoreScreen').RestoreScreen,
  },
  [ROUTES.recoveryCode]: {
    getComponent: () => require('../screens/backup/RecoveryCodeScreen').RecoveryCodeScreen,
  },
  [ROUTES.journalExport]: {
    getComponent: () => require('../screens/backup/ExportScreen').ExportScreen,
  },
};
