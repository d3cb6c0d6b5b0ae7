const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const firebaseConfig = require('../../firebase.json');
const functionsPackage = require('../../functions/package.json');

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

function formatDotenv(variables) {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

/**
 * Creates a temporary Firebase project that links to functions/, and returns its path.
 *
 * The emulator reads parameters and secrets only from files in the functions directory, and its
 * host only from firebase.json. With a separate project, a developer's own files are never
 * overwritten, and tests never use the real endpoint or key in them.
 */
function createProjectDirectory({ model, functionsHost }) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tarn-emulators-'));

  function writeFile(name, content) {
    fs.writeFileSync(path.join(directory, name), content);
  }

  function linkDirectory(target, name) {
    fs.symlinkSync(path.join(REPOSITORY_DIRECTORY, target), path.join(directory, name));
  }

  const config = structuredClone(firebaseConfig);
  config.emulators.functions.host = functionsHost;
  writeFile('firebase.json', JSON.stringify(config));
  writeFile('firestore.rules', fs.readFileSync(path.join(REPOSITORY_DIRECTORY, 'firestore.rules')));
  linkDirectory('node_modules', 'node_modules');

  fs.mkdirSync(path.join(directory, 'functions'));
  linkDirectory('functions', 'functions/source');
  writeFile(
    'functions/package.json',
    JSON.stringify({ ...functionsPackage, main: `source/${functionsPackage.main}` }),
  );
  writeFile(
    'functions/.env.local',
    formatDotenv({ CHAT_MODEL_BASE_URL: model.baseUrl, CHAT_MODEL_ID: model.modelId }),
  );
  // Without this secret the emulator calls Secret Manager.
  writeFile('functions/.secret.local', formatDotenv({ CHAT_MODEL_API_KEY: model.apiKey }));

  return directory;
}

module.exports = { createProjectDirectory };
