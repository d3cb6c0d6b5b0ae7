const fs = require('node:fs');
const path = require('node:path');

const firebaseConfig = require('../../firebase.json');

/**
 * Creates a CLI configuration with no login and no usage reporting, and returns its directory.
 * The CLI has no option to skip its message of the day, but does not fetch one that is cached.
 */
function createConfigDirectory(projectDirectory) {
  const configDirectory = path.join(projectDirectory, 'config');
  const configPath = path.join(configDirectory, 'configstore', 'firebase-tools.json');
  fs.mkdirSync(path.dirname(configPath), { recursive: true });
  fs.writeFileSync(configPath, JSON.stringify({ motd: { fetched: Date.now() } }));
  return configDirectory;
}

/** Returns environment variables that turn off the Firebase CLI's own network requests. */
function createCliEnvironment(projectDirectory) {
  return {
    ...process.env,
    XDG_CONFIG_HOME: createConfigDirectory(projectDirectory),
    // The search for default credentials otherwise probes the cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
    // The CLI otherwise asks the npm registry for updates to itself and to firebase-functions.
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // The CLI always posts its status to an editor extension; this keeps the post on our port.
    VSCODE_WEBHOOK_PORT: String(firebaseConfig.emulators.functions.port),
    // Discovery through a file replaces a temporary server that listens on every interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: projectDirectory,
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  };
}

module.exports = { createCliEnvironment };
