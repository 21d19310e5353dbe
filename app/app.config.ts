// What Expo builds: the web app, and the iOS and Android projects. docs/app.md lists the settings.
import type { ExpoConfig } from 'expo/config';

const NIGHT = '#251C5C';
const appId = process.env.APP_ID ?? 'com.example.storytelling';

if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the https:// address of your server.');
}

/** Apple's reason codes, as the privacy manifests of the app's libraries give them. */
const apiReasons = {
  FileTimestamp: ['C617.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const collectedData = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID', // the push token
  'Contacts', // Apple counts a list of friends
  'PurchaseHistory',
  'OtherUserContent',
  'OtherDataTypes', // a child's birth year
];

const config: ExpoConfig = {
  name: 'Children Storytelling',
  slug: 'children-storytelling',
  scheme: 'storytelling',
  version: '0.1.0',
  icon: './generated/icon.png',
  orientation: 'default',
  experiments: { reactCompiler: true },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  web: { output: 'single' },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    usesAppleSignIn: true,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(apiReasons).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: collectedData.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: appId,
    // A backup would copy children's drafts to Google.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './generated/adaptive-icon.png', backgroundColor: NIGHT },
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    'expo-iap',
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: 'Your child can speak a story instead of typing it.',
        speechRecognitionPermission: 'Speech becomes text on this device, and is sent nowhere.',
      },
    ],
    [
      'expo-splash-screen',
      { image: './generated/splash.png', imageWidth: 180, backgroundColor: NIGHT },
    ],
  ],
};

export default config;
