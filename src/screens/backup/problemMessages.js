// Each map gives the text for the `problem` of a `BackupError`.
import { MAX_BACKUP_MEGABYTES } from '../../stores/backup/fileFormat';

export const BACKUP_PROBLEM_MESSAGES = {
  storageReadFailed:
    'Your data couldn’t be read, so no backup was made. Try again, or restart your phone first.',
  tooLarge: `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB, and yours would be larger. Sketches take the most room: save some to Photos, delete them here and try again.`,
  fileWriteFailed:
    'The backup couldn’t be saved there. That folder may be full or read-only, so try another.',
  verificationFailed:
    'The saved file didn’t pass our check, so don’t rely on it. Try again in another folder.',
  unexpected: 'Something went wrong, so no backup was made. Please try again.',
};

export const RESTORE_PROBLEM_MESSAGES = {
  notBackup:
    'That isn’t a Tarn backup. Look for a file that ends in .tarn, and unzip it first if it’s zipped. Nothing has changed.',
  wrongCode: 'That code doesn’t open this backup. Check each character and try again.',
  truncated:
    'That file is incomplete. It may not have finished downloading or copying, so get it again. Nothing has changed.',
  damaged:
    'That file is damaged and can’t be opened. Try another copy or an earlier backup. Nothing has changed.',
  newerFormat:
    'That backup was made by a newer Tarn. Update the app, then try again. Nothing has changed.',
  tooLarge: `That file is over ${MAX_BACKUP_MEGABYTES} MB, the limit for a Tarn backup. Check that you picked the right one. Nothing has changed.`,
  fileReadFailed:
    'That file couldn’t be opened. If it’s in the cloud, download it first. Nothing has changed.',
  restoreInterrupted:
    'The restore stopped partway, and nothing was lost. Your phone may be out of space: free some up and restore again.',
  unexpected: 'Something went wrong. Nothing has been deleted, so you can try again.',
};
