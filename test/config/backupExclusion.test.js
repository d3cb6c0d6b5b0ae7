import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withAndroidBackupExclusion from '../../plugins/withAndroidBackupExclusion';
import withIosBackupExclusion from '../../plugins/withIosBackupExclusion';
import { applyAppDelegatePlugin, TEMPLATE_APP_DELEGATE } from './templateAppDelegate';

describe('iOS', () => {
  const applyPlugin = (contents) => applyAppDelegatePlugin(withIosBackupExclusion, contents);

  test("excludes the sketches directory in the launch method of Expo's template", async () => {
    const appDelegate = await applyPlugin(TEMPLATE_APP_DELEGATE);
    const [, launchMethod] = appDelegate.split('didFinishLaunchingWithOptions');
    expect(launchMethod).toMatch(/"sketches".*isExcludedFromBackup = true.*setResourceValues/s);
  });

  test('changes nothing on a second prebuild', async () => {
    const appDelegate = await applyPlugin(TEMPLATE_APP_DELEGATE);
    expect(await applyPlugin(appDelegate)).toBe(appDelegate);
  });

  test('fails the prebuild when the launch method is missing', async () => {
    await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow('Failed to match');
  });
});

describe('Android', () => {
  let platformProjectRoot;

  beforeEach(() => {
    platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'tarn-android-'));
  });

  afterEach(() => rmSync(platformProjectRoot, { recursive: true }));

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes the database and files from %s',
    async (sectionName) => {
      const { mods } = withAndroidBackupExclusion({});
      await mods.android.dangerous({ modRequest: { platformProjectRoot } });

      const rulesPath = 'app/src/main/res/xml/data_extraction_rules.xml';
      const rules = readFileSync(path.join(platformProjectRoot, rulesPath), 'utf8');
      const [, section] = rules.split(sectionName);
      expect(section).toContain('<exclude domain="database" path="." />');
      expect(section).toContain('<exclude domain="file" path="." />');
    },
  );
});
