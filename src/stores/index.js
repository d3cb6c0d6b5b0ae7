import { createBackupStores } from './backupStores';
import { createBreathingStores } from './breathingStores';
import { createChatStores } from './chatStores';
import { createDailyPromptStore } from './dailyPromptStore';
import { createIdGenerator } from './ids';
import { createInterviewStores } from './interviewStores';
import { createJournalStore } from './journalStore';
import { createLockStores } from './lockStores';
import { createPersistence } from './persistence';
import { createSettingsStore } from './settingsStore';
import { createSketchbookStores } from './sketchbookStores';
import { createSkillStores } from './skillStores';
import { createToolkitStores } from './toolkitStores';
import { createXpeditionStores } from './xpeditionStores';

/** Creates every store. Nothing is read until a store's `load` action runs. */
export function createStores(services) {
  const persistence = createPersistence(services);
  const base = { ...services, persistence, createId: createIdGenerator(services) };
  const settings = createSettingsStore(base);
  const dependencies = { ...base, settings };
  return {
    persistence,
    settings,
    dailyPrompt: createDailyPromptStore(dependencies),
    journal: createJournalStore(dependencies),
    ...createBackupStores(dependencies),
    ...createBreathingStores(dependencies),
    ...createChatStores(dependencies),
    ...createInterviewStores(dependencies),
    ...createLockStores(dependencies),
    ...createSketchbookStores(dependencies),
    ...createSkillStores(dependencies),
    ...createToolkitStores(dependencies),
    ...createXpeditionStores(dependencies),
  };
}
