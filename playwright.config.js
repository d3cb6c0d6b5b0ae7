const { defineConfig } = require('@playwright/test');
const { execFileSync } = require('node:child_process');

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 18480);

function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command]).toString().trim();
}

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 10_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'e2e' },
    { name: 'screenshots', testDir: 'test/e2e/screens', timeout: 300_000 },
  ],
  webServer: {
    command: `serve dist/preview --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-clipboard`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PREVIEW_PORT,
  },
});
