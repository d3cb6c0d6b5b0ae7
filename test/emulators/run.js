// `npm run test:emulators`: runs this directory's tests against the Firebase emulators.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { startEmulators } = require('../../dev/emulators/firebaseEmulators');
const { runNodeScript } = require('../../dev/emulators/runNodeScript');
const { createShutdownSignal } = require('../../dev/emulators/shutdownSignal');
const { STUB_MODEL } = require('../../dev/stubModel/server');

async function runTests() {
  const signal = createShutdownSignal();
  const logPath = path.join(os.tmpdir(), `tarn-emulators-${process.pid}.log`);
  // chat.test.js listens at STUB_MODEL.baseUrl, so that each test sets the model's response.
  const emulators = await startEmulators({
    names: ['functions', 'firestore'],
    model: STUB_MODEL,
    onOutput: (chunk) => fs.appendFileSync(logPath, chunk),
    signal,
  });
  try {
    process.exitCode = await runNodeScript(
      require.resolve('jest/bin/jest'),
      ['--config', path.join(__dirname, 'jest.config.js'), ...process.argv.slice(2)],
      { env: { EMULATOR_LOG_PATH: logPath }, signal },
    );
  } finally {
    await emulators.stop();
    fs.rmSync(logPath, { force: true });
  }
}

runTests();
