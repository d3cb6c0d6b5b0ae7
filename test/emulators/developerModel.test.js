const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { readDeveloperModel } = require('../../dev/emulators/developerModel');

const BASE_URL_LINE = 'CHAT_MODEL_BASE_URL=http://127.0.0.1/v1\n';

let directory;

function writeFile(name, content) {
  fs.writeFileSync(path.join(directory, name), content);
}

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tarn-test-'));
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

test('returns null when no endpoint is configured', () => {
  expect(readDeveloperModel(directory)).toBeNull();
});

test('returns the configured endpoint', () => {
  writeFile('.env.local', `${BASE_URL_LINE}CHAT_MODEL_ID=small`);
  writeFile('.secret.local', 'CHAT_MODEL_API_KEY="key"');

  expect(readDeveloperModel(directory)).toEqual({
    baseUrl: 'http://127.0.0.1/v1',
    modelId: 'small',
    apiKey: 'key',
  });
});

test('throws for an endpoint without a model id', () => {
  writeFile('.env.local', BASE_URL_LINE);

  expect(() => readDeveloperModel(directory)).toThrow('CHAT_MODEL_ID');
});

test('throws for an endpoint without a key', () => {
  writeFile('.env.local', `${BASE_URL_LINE}CHAT_MODEL_ID=small`);

  expect(() => readDeveloperModel(directory)).toThrow('CHAT_MODEL_API_KEY');
});
