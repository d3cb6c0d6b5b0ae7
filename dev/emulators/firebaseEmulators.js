const { spawn } = require('node:child_process');
const fs = require('node:fs');

const { createCliEnvironment } = require('./cliEnvironment');
const { createProjectDirectory } = require('./projectDirectory');
const { projectId } = require('./settings.json');

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
const MISSING_CLI_MESSAGE = 'The Firebase CLI is not on PATH (npm install -g firebase-tools).';

function waitUntilReady(cli) {
  return new Promise((resolve, reject) => {
    let output = '';

    function readOutput(chunk) {
      output += chunk;
      if (output.includes(LOAD_FAILURE_MESSAGE)) {
        reject(new Error(`The emulator could not load functions/:\n${output}`));
      } else if (output.includes(READY_MESSAGE)) {
        cli.stdout.off('data', readOutput);
        cli.stderr.off('data', readOutput);
        resolve();
      }
    }

    cli.stdout.on('data', readOutput);
    cli.stderr.on('data', readOutput);
    cli.on('error', (error) => {
      reject(error.code === 'ENOENT' ? new Error(MISSING_CLI_MESSAGE) : error);
    });
    cli.on('close', () => reject(new Error(`The Firebase CLI exited during start-up:\n${output}`)));
  });
}

/**
 * Starts Firebase emulators for the demo project and resolves to `{ stop }` when they are ready.
 *
 * @param options.names Emulator names, such as `['functions', 'firestore']`.
 * @param options.model `{ baseUrl, modelId, apiKey }` for the chat function.
 * @param options.functionsHost Address that the Functions emulator listens on.
 * @param options.onOutput Called with each chunk of CLI output after start-up.
 * @param options.signal Stops the emulators when aborted, also during start-up.
 */
async function startEmulators({ names, model, functionsHost = '127.0.0.1', onOutput, signal }) {
  const projectDirectory = createProjectDirectory({ model, functionsHost });
  const cli = spawn(
    'firebase',
    ['emulators:start', '--only', names.join(','), '--project', projectId],
    {
      cwd: projectDirectory,
      env: createCliEnvironment(projectDirectory),
      stdio: ['ignore', 'pipe', 'pipe'],
      signal,
    },
  );
  const closed = new Promise((resolve) => cli.on('close', resolve));

  async function stop() {
    // A second signal makes the CLI exit without stopping its child processes.
    if (!cli.killed) {
      cli.kill();
    }
    await closed;
    fs.rmSync(projectDirectory, { recursive: true, force: true });
  }

  try {
    await waitUntilReady(cli);
  } catch (error) {
    await stop();
    throw error;
  }
  cli.stdout.on('data', onOutput);
  cli.stderr.on('data', onOutput);
  return { stop };
}

module.exports = { startEmulators };
