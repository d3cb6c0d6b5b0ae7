import { ROUTES } from '../routes';

export const BACKUP_SCREENS = {
  [ROUTES.backup]: {
    getComponent: () => require('../../screens/backup/BackupScreen').BackupScreen,
  },
  [ROUTES.restore]: {
    getComponent: () => require('../../screens/backup/RestoreScreen').RestoreScreen,
  },
  [ROUTES.recoveryCode]: {
    getComponent: () => require('../../screens/backup/RecoveryCodeScreen').RecoveryCodeScreen,
  },
  [ROUTES.journalExport]: {
    getComponent: () => require('../../screens/backup/ExportScreen').ExportScreen,
  },
};
