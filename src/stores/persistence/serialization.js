export const FORMAT_VERSION = 1;

export function serializeRecord(record) {
  return JSON.stringify({ version: FORMAT_VERSION, data: record });
}

/** Returns `{ record }`, or `{ problem }` with the value 'corrupt' or 'newerFormat'. */
export function parseRecord(serializedRecord, isValid) {
  try {
    const { version, data } = JSON.parse(serializedRecord);
    if (version > FORMAT_VERSION) return { problem: 'newerFormat' };
    return version === FORMAT_VERSION && isValid(data) ? { record: data } : { problem: 'corrupt' };
  } catch {
    // The error is dropped because a JSON.parse message can quote user text.
    return { problem: 'corrupt' };
  }
}
