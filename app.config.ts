import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';
import { z } from 'zod';

import { firebaseFiles, hasFirebase } from './firebase.config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'com.startworthy.app';
const NAVY = '#16233b';
/** Android's default of 6 MB would be reached by several accounts with years of history. */
const ASYNC_STORAGE_SIZE_MB = '100';

const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.gms.permission.AD_ID',
];

const ACCOUNT_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'Fitness',
  'Health',
  'CoarseLocation',
  'OtherUserContent',
  'CustomerSupport',
  'PurchaseHistory',
];

/** The reasons that the dependencies' own manifests declare. Apple does not read those of static libraries. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [...ACCOUNT_DATA_TYPES, 'CrashData'].map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: ACCOUNT_DATA_TYPES.includes(dataType),
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

const PLUGINS: Plugins = [
  'expo-router',
  ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 240, backgroundColor: NAVY }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Startworthy uses your approximate location to find races near your home.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-speech-recognition',
    {
      microphonePermission: 'Startworthy uses the microphone when you dictate a chat message.',
      speechRecognitionPermission: 'Startworthy turns what you say into the text of your chat message.',
    },
  ],
  ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
];

const FIREBASE_PLUGINS: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(gradleConfig.modResults, 'AsyncStorage_db_size_in_MB', ASYNC_STORAGE_SIZE_MB);
    return gradleConfig;
  });

/** Fails an EAS build that would produce an app that cannot start, or a store app without crash reports. */
function assertReleaseSettings(buildProfile: string | undefined): void {
  if (buildProfile !== 'preview' && buildProfile !== 'production') return;

  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!z.url({ protocol: /^https$/ }).safeParse(apiUrl).success) {
    throw new Error(`The ${buildProfile} profile needs an https EXPO_PUBLIC_API_URL, received "${apiUrl ?? ''}"`);
  }
  if (buildProfile === 'production' && !hasFirebase) {
    throw new Error(
      `The production profile needs the Firebase files ${firebaseFiles.android} and ${firebaseFiles.ios}`,
    );
  }
}

export default function createAppConfig(): ExpoConfig {
  assertReleaseSettings(process.env.EAS_BUILD_PROFILE);

  return withAsyncStorageSize({
    name: 'Startworthy',
    slug: 'startworthy',
    scheme: 'startworthy',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      googleServicesFile: hasFirebase ? firebaseFiles.ios : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSLocationDefaultAccuracyReduced: true },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: hasFirebase ? firebaseFiles.android : undefined,
      // The account is the backup. A restored copy of local storage would hold a stale sync cursor and no token.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: NAVY,
      },
    },
    plugins: hasFirebase ? [...PLUGINS, ...FIREBASE_PLUGINS] : PLUGINS,
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: {
      hasFirebase,
      hasGoogleMapsKey: Boolean(googleMapsApiKey),
      eas: { projectId: process.env.EAS_PROJECT_ID },
    },
  });
}
