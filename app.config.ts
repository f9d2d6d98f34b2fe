import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.duskway.vpn';
const BACKGROUND_COLOR = '#0E1317';
const LANGUAGES = ['en', 'es', 'pt-BR', 'fr', 'ru', 'ja', 'ar', 'he'];

/** Permissions that the template or a dependency declares for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-secure-store: biometric unlock.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications: push messages, the install referrer and launcher badges.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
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

/** `isLinked` marks the data that the server stores under the random device identifier. */
const COLLECTED_DATA = [
  { type: 'DeviceID', purpose: 'AppFunctionality', isLinked: true },
  { type: 'PurchaseHistory', purpose: 'AppFunctionality', isLinked: true },
  { type: 'EmailAddress', purpose: 'AppFunctionality', isLinked: true },
  { type: 'OtherUserContent', purpose: 'AppFunctionality', isLinked: true },
  { type: 'CrashData', purpose: 'AppFunctionality', isLinked: false },
  { type: 'ProductInteraction', purpose: 'Analytics', isLinked: false },
];

/** `root` is the path from the Expo project's directory to the repository root: `.` or `..`. */
export function createSharedConfig(root: string): ExpoConfig {
  return {
    name: 'Duskway',
    slug: 'duskway',
    scheme: 'duskway',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${root}/assets/icon.png`,
    updates: { enabled: false },
    experiments: { reactCompiler: true },
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, `${root}/modules/ikev2-vpn/locales/${language}.json`]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: [
          {
            NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
            NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
          },
        ],
        NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, purpose, isLinked }) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
          NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
          NSPrivacyCollectedDataTypeLinked: isLinked,
          NSPrivacyCollectedDataTypeTracking: false,
        })),
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${root}/assets/adaptive-icon.png`,
        monochromeImage: `${root}/assets/monochrome-icon.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      // Android 13 is the first version that reports the state and errors of an IKEv2 profile.
      ['expo-build-properties', { android: { minSdkVersion: 33 } }],
      ['expo-localization', { supportsRTL: true, supportedLocales: LANGUAGES }],
      [
        'expo-notifications',
        { icon: `${root}/assets/notification-icon.png`, enableRemoteNotifications: false },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: `${root}/assets/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      `${root}/modules/ikev2-vpn/plugin/with-ikev2-vpn.ts`,
      `${root}/modules/ikev2-vpn/plugin/with-android-privacy.ts`,
    ],
  };
}

export default function createConfig(): ExpoConfig {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!isDevelopment && URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must be the API's https:// URL, but is "${apiUrl}".`);
  }
  const config = createSharedConfig('.');
  // Metro and the dev server use HTTP. On Android, the debug manifest alone allows it.
  const NSAppTransportSecurity = {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: isDevelopment,
  };
  return { ...config, ios: { ...config.ios, infoPlist: { NSAppTransportSecurity } } };
}
