const TIMESTAMP = '2027-01-05T09:00:00.000Z';

export function buildPractice(fields) {
  return { skillId: 'skill-body-alarm', practisedAt: [TIMESTAMP], ...fields };
}

/** The value of the key `tarn:skillPractice`. */
export function buildPracticeValue(records) {
  return { records, updatedAt: TIMESTAMP };
}
