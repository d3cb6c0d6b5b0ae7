import { screen } from '@testing-library/react-native';

import { enterText, press, renderApp } from '../../renderApp';
import { RECOVERY_CODE } from '../../support/backupPhone';
import { buildEntry } from '../../support/seedData';

export const ENTRIES = [5, 4, 3, 2, 1].map((daysAgo) =>
  buildEntry({ daysAgo, text: `Day ${daysAgo} 🌙` }),
);
export const BACKUP_STATE = {
  recoveryCode: RECOVERY_CODE,
  lastBackupAt: null,
  isSuggestionDismissed: false,
};
export const DATA_WITH_CODE = { journal: ENTRIES, backup: BACKUP_STATE };

export async function openSettingsRow(name, options) {
  const app = await renderApp(options);
  await press('Settings');
  await press(name);
  return app;
}

export async function submitCode(code) {
  await enterText('Recovery code', code);
  await press('Continue');
}

export function getShownCode() {
  return screen.getByText(/^\w{5}(\s+\w{5}){5}$/).props.children;
}

export async function setUpBackup() {
  await press('Set up backup');
  const code = getShownCode();
  await press('I’ve saved it');
  await submitCode(code);
  return code;
}
