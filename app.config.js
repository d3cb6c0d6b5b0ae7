const APPLICATION_ID = 'app.tarn.mobile';

// Added by the native template or by libraries, for features that Tarn does not use.
// DETECT_SCREEN_CAPTURE must stay: expo-screen-capture needs it at launch on Android 14 and later.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

module.exports = {
  name: 'Tarn',
  slug: 'tarn',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
  },
  plugins: [
    './plugins/withAndroidBackupExclusion',
    './plugins/withAsyncStorageSize',
    './plugins/withIosBackupExclusion',
    './plugins/withShareSheetDismissal',
    // Must precede expo-notifications: mods run in reverse order of this list.
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#166CB5' }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Tarn uses Face ID so that only you can open your journal.' },
    ],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: 'Tarn saves the sketches you export. It cannot see your photos.',
        granularPermissions: [],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F4F7FB',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0B1626' },
      },
    ],
  ],
};
