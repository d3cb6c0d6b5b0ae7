/** Route names. Parameters hold ids and flags, never user text. */
export const ROUTES = {
  tabs: 'Tabs',
  home: 'Home',
  explore: 'Explore',
  chat: 'Chat',
  crisisHelp: 'CrisisHelp',

  journal: 'Journal', // { promptTopic? }: opens the prompt picker on that topic
  entryEditor: 'EntryEditor', // { entryId } or { promptId?, entryDate?, xpeditionId? }
  guidedJournal: 'GuidedJournal', // as entryEditor
  guidedJournals: 'GuidedJournals', // { entryDate? }

  breathingRoom: 'BreathingRoom',
  breathingSession: 'BreathingSession', // { patternId, rounds?, xpeditionId? }
  toolkit: 'Toolkit', // { topic? }
  toolDetail: 'ToolDetail', // { toolId, xpeditionId? }
  customTool: 'CustomTool', // { toolId? }
  backpack: 'Backpack',
  sketchbook: 'Sketchbook',
  sketchCanvas: 'SketchCanvas', // { sketchId? }

  skills: 'Skills', // { topic? }
  skillDetail: 'SkillDetail', // { skillId, xpeditionId? }
  interview: 'Interview',
  interviewQuestions: 'InterviewQuestions',
  interviewResult: 'InterviewResult', // { resultId }
  xpeditions: 'Xpeditions', // { topic? }
  xpeditionDetail: 'XpeditionDetail', // { xpeditionId }

  settings: 'Settings',
  about: 'About',
  privacy: 'Privacy',
  backup: 'Backup',
  restore: 'Restore',
  recoveryCode: 'RecoveryCode',
  journalExport: 'JournalExport',
};
