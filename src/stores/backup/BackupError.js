/**
 * A failed backup, restore or export. `problem` selects the message for the user. The cause is not
 * kept, because a parser's error message can quote user text.
 */
export class BackupError extends Error {
  constructor(problem) {
    super(`Backup operation failed with problem "${problem}".`);
    this.problem = problem;
  }
}

/** Resolves like `promise`, but replaces any other error with a `BackupError` for `problem`. */
export function rejectAs(problem, promise) {
  return promise.catch((error) => {
    throw error instanceof BackupError ? error : new BackupError(problem);
  });
}
