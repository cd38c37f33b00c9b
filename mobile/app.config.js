const APP_ID = 'app.pheri.daybook';
const BRAND_COLOR = '#696a8f';

// Expo resolves paths from the project root, which is mobile/ or its sibling dev/.
const ASSET_DIRECTORY = '../mobile/assets';
const PLUGIN_DIRECTORY = '../mobile/plugins';

const ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription: 'Pheri uses the camera to photograph receipts and scan barcodes.',
  NSLocationWhenInUseUsageDescription:
    'Pheri uses your location when you check in, check out, or save where a shop or the office is.',
  NSPhotoLibraryUsageDescription: 'Pheri attaches the receipt photo that you choose to an entry.',
};

const HINDI_PERMISSION_TEXTS = {
  NSCameraUsageDescription: 'रसीद की फ़ोटो लेने और बारकोड स्कैन करने के लिए Pheri को कैमरा चाहिए।',
  NSLocationWhenInUseUsageDescription:
    'चेक-इन, चेक-आउट और दुकान या ऑफ़िस की जगह सेव करने के लिए Pheri को आपकी लोकेशन चाहिए।',
  NSPhotoLibraryUsageDescription: 'आपकी चुनी हुई रसीद की फ़ोटो Pheri एंट्री के साथ जोड़ता है।',
};

// Declared by ShortcutBadger, a dependency of expo-notifications. Pheri sets no badge count.
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

export default {
  name: 'Pheri',
  slug: 'pheri',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: `${ASSET_DIRECTORY}/icon.png`,
  locales: { en: { ios: ENGLISH_PERMISSION_TEXTS }, hi: { ios: HINDI_PERMISSION_TEXTS } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    infoPlist: {
      ...ENGLISH_PERMISSION_TEXTS,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // A restored backup would hold encrypted data without its Keystore key.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.WAKE_LOCK',
    ],
    // Expo's template and the libraries declare these for features that Pheri does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ...LAUNCHER_BADGE_PERMISSIONS,
    ],
  },
  plugins: [
    [`${PLUGIN_DIRECTORY}/withAsyncStorageSize.cjs`, { sizeMb: 512 }],
    `${PLUGIN_DIRECTORY}/withoutPushEntitlement.cjs`,
    'expo-background-task',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: `${ASSET_DIRECTORY}/notification-icon.png`, color: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${ASSET_DIRECTORY}/splash-icon.png`,
        imageWidth: 180,
        backgroundColor: BRAND_COLOR,
      },
    ],
  ],
};
