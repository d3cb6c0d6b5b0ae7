const TIMESTAMP = '2027-01-05T09:00:00.000Z';

/** The Xpedition with exactly five items, which include every item type. */
export const EXAMS_XPEDITION_ID = 'xpedition-steady-before-exams';

export function buildProgress(fields) {
  return {
    xpeditionId: EXAMS_XPEDITION_ID,
    startedAt: TIMESTAMP,
    doneItemIds: [],
    completedAt: null,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

/** The value of the key `tarn:xpeditionProgress`. */
export function buildProgressValue(records) {
  return { records, updatedAt: TIMESTAMP };
}
