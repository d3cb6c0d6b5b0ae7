const fs = require('node:fs');
const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 500;

/** Returns the emulator's output since start-up, which run.js writes to a file. */
function readLog() {
  const logPath = process.env.EMULATOR_LOG_PATH;
  return fs.existsSync(logPath) ? fs.readFileSync(logPath, 'utf8') : '';
}

/** Resolves to the emulator's output from `offset` on, once it contains `expectedText`. */
async function waitForLog(expectedText, offset) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const log = readLog().slice(offset);
    if (log.includes(expectedText)) {
      return log;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The emulator log does not contain "${expectedText}".`);
}

module.exports = { readLog, waitForLog };
