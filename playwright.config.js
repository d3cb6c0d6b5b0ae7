const { defineConfig } = require('@playwright/test');
const { execFileSync } = require('node:child_process');

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 18480);

const DISABLED_CHROMIUM_FEATURES = [
  // Chromium loads two hidden address-bar pages for each test's context: 1 s of CPU time a test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // `--disable-features` replaces Playwright's own list, so its entries that prevent requests at
  // startup or affect navigation and input are repeated here.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium() {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command]).toString().trim();
}

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  // Tests idle during transitions, so a third worker keeps two cores busy.
  workers: 3,
  reporter: 'list',
  timeout: 60_000,
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 10_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
      ],
    },
  },
  projects: [
    { name: 'e2e' },
    { name: 'screenshots', testDir: 'test/e2e/screens', timeout: 300_000 },
  ],
  webServer: {
    // Without `--no-compression`, the server compresses the whole bundle again for each test.
    command: `serve dist/preview --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-clipboard --no-compression`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PREVIEW_PORT,
  },
});
