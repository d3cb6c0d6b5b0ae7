import { createRecoveryCode, isRecoveryCode } from '../domain/recoveryCode';
import { isBoolean, isTimestamp } from '../domain/validation';
import { createValueStore } from './createValueStore';

const DEFAULT_BACKUP_STATE = {
  recoveryCode: null,
  lastBackupAt: null,
  isSuggestionDismissed: false,
};

function isValidBackupState({ recoveryCode, lastBackupAt, isSuggestionDismissed }) {
  return (
    (recoveryCode === null || isRecoveryCode(recoveryCode)) &&
    (lastBackupAt === null || isTimestamp(lastBackupAt)) &&
    isBoolean(isSuggestionDismissed)
  );
}

/** `backup` holds this phone's confirmed recovery code and the time of its last backup. */
export function createBackupStores(dependencies) {
  const store = createValueStore(
    {
      name: 'backup',
      defaultValue: DEFAULT_BACKUP_STATE,
      isValid: isValidBackupState,
      isBackedUp: false,
    },
    dependencies,
  );
  let proposedCode = null;

  return {
    backup: {
      ...store,

      /** Returns one code until the app closes, since the user may have written it down already. */
      getProposedCode() {
        proposedCode ??= createRecoveryCode(dependencies.crypto.getRandomBytes);
        return proposedCode;
      },

      /** Stores `recoveryCode` unless there is one, which earlier backups still need. */
      adoptCode: (recoveryCode) =>
        store.update((state) => (state.recoveryCode ? state : { ...state, recoveryCode })),

      recordBackup: (lastBackupAt) => store.update((state) => ({ ...state, lastBackupAt })),

      dismissSuggestion: () => store.update((state) => ({ ...state, isSuggestionDismissed: true })),
    },
  };
}
