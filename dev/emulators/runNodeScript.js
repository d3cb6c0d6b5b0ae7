const { spawn } = require('node:child_process');

/** Runs a Node.js script on this terminal and resolves to its exit code. `signal` stops it. */
function runNodeScript(scriptPath, scriptArguments, { env, signal }) {
  const child = spawn(process.execPath, [scriptPath, ...scriptArguments], {
    env: { ...process.env, ...env },
    stdio: 'inherit',
    signal,
  });
  return new Promise((resolve, reject) => {
    child.on('error', (error) => {
      if (!signal.aborted) {
        reject(error);
      }
    });
    child.on('close', (exitCode) => resolve(exitCode ?? 1));
  });
}

module.exports = { runNodeScript };
