import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './expoCli';

/** Everything that a release build's native configuration may depend on. `dev/` is not in the list. */
const COPIED_PATHS = ['package.json', 'app.config.ts', 'firebase.config.js', 'react-native.config.js', 'assets'];

const EXPECTED_ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'INTERNET', 'RECORD_AUDIO', 'VIBRATE'];

const EXPECTED_PURPOSE_STRINGS = {
  // expo-dev-client adds this key, and a build phase that removes it from release builds.
  NSLocalNetworkUsageDescription:
    'Expo Dev Launcher uses the local network to discover and connect to development servers running on your computer.',
  NSLocationWhenInUseUsageDescription: 'Startworthy uses your approximate location to find races near your home.',
  NSMicrophoneUsageDescription: 'Startworthy uses the microphone when you dictate a chat message.',
  NSSpeechRecognitionUsageDescription: 'Startworthy turns what you say into the text of your chat message.',
};

const PRODUCTION_VARIABLES = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'sample-maps-key',
  GOOGLE_SERVICES_JSON: 'google-services.json',
  GOOGLE_SERVICE_INFO_PLIST: 'GoogleService-Info.plist',
};
const DEVELOPMENT_VARIABLES = { ...PRODUCTION_VARIABLES, EAS_BUILD_PROFILE: 'development', EXPO_PUBLIC_API_URL: '' };

const projectDirectory = createTemporaryDirectory();

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function runPrebuild(variables: Record<string, string>): void {
  runExpo(['prebuild', '--no-install', '--clean'], projectDirectory, variables);
}

function checkAndroidProject(): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const permissions = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"[^>]*>/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, permission]) => permission);

  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /AD_ID" tools:node="remove"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:screenOrientation="portrait"/);
  assert.match(manifest, /geo\.API_KEY" android:value="sample-maps-key"/);
  assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=100$/m);
}

function checkIosProject(): void {
  const infoPlist = readProjectFile('ios/Startworthy/Info.plist');
  const purposeStrings = [...infoPlist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g)];

  assert.deepEqual(Object.fromEntries(purposeStrings.map(([, key, text]) => [key, text])), EXPECTED_PURPOSE_STRINGS);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.match(readProjectFile('ios/Startworthy/PrivacyInfo.xcprivacy'), /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
}

function checkFirebaseLinking({ isExpected }: { isExpected: boolean }): void {
  assert.equal(readProjectFile('android/app/build.gradle').includes('com.google.firebase.crashlytics'), isExpected);
  assert.equal(readProjectFile('ios/Startworthy/AppDelegate.swift').includes('FirebaseApp.configure()'), isExpected);
}

for (const copiedPath of COPIED_PATHS) {
  cpSync(path.join(PROJECT_ROOT, copiedPath), path.join(projectDirectory, copiedPath), { recursive: true });
}
symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));

assert.throws(() => runPrebuild(PRODUCTION_VARIABLES), /needs the Firebase files/);
assert.throws(
  () => runPrebuild({ ...PRODUCTION_VARIABLES, EXPO_PUBLIC_API_URL: 'http://api.example.com' }),
  /needs an https EXPO_PUBLIC_API_URL/,
);
console.log('A production build fails without Firebase files or an https API address');

runPrebuild(DEVELOPMENT_VARIABLES);
checkFirebaseLinking({ isExpected: false });
console.log('A development build needs no Firebase files');

writeFileSync(path.join(projectDirectory, PRODUCTION_VARIABLES.GOOGLE_SERVICES_JSON), '{}');
writeFileSync(path.join(projectDirectory, PRODUCTION_VARIABLES.GOOGLE_SERVICE_INFO_PLIST), '<plist><dict/></plist>');
runPrebuild(PRODUCTION_VARIABLES);
checkFirebaseLinking({ isExpected: true });
checkAndroidProject();
checkIosProject();
console.log('A production build has the expected permissions, purpose strings and Firebase configuration');
