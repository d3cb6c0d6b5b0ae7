// Checks the output of `npm run export:release`. Run by `node --test`, not by Jest.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../dist/release');
const MAX_ANDROID_BYTES = 5_000_000;

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);

  test(`the ${platform} bundle contains the app`, () => {
    assert.ok(sources.includes('/App.js'));
  });

  test(`the ${platform} bundle contains no development, test or server code`, () => {
    const excludedPattern = /^\/(dev|test|bench|functions)\/|\/react-native-web\//;
    assert.deepEqual(
      sources.filter((source) => excludedPattern.test(source)),
      [],
    );
  });
}

test('the Android bytecode and assets total at most 5.0 MB', (context) => {
  const { bundle, assets } = fileMetadata.android;
  const byteCount = [...new Set([bundle, ...assets.map((asset) => asset.path)])]
    .map((relativePath) => fs.statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((total, size) => total + size);
  context.diagnostic(`${byteCount} bytes`);
  assert.ok(byteCount <= MAX_ANDROID_BYTES, `byteCount ${byteCount} exceeds ${MAX_ANDROID_BYTES}`);
});
