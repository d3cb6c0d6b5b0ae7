import { execFileSync } from 'node:child_process';
import path from 'node:path';

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output);
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function getAndroidPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('Android', () => {
  test('disables backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('declares data extraction rules', () => {
    expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  test('raises the AsyncStorage cap to 1024 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  test('requests only the permissions in use', () => {
    expect(getAndroidPermissions({ isBlocked: false })).toEqual([
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'READ_MEDIA_VISUAL_USER_SELECTED'])(
    'blocks %s, which a library manifest adds',
    (permission) => {
      expect(getAndroidPermissions({ isBlocked: true })).toContain(permission);
    },
  );

  // expo-notifications links Firebase Messaging, which registers with Google at launch given this file.
  test('regression case 24: has no Google services file', () => {
    expect(config.android.googleServicesFile).toBeUndefined();
  });

  test('disables the updates service', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('iOS', () => {
  test("requests only Face ID and adding photos, each in Tarn's own wording", () => {
    const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSFaceIDUsageDescription: expect.stringMatching(/^Tarn .*journal/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Tarn .*sketches/),
    });
  });

  test('has no push or other entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('excludes AsyncStorage from backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('disables the updates service', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});
