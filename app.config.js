const { version } = require('./package.json');

const APP_ID = 'com.chorelark.app';
const INDIGO = '#4F46E5';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Chorelark',
  slug: 'chorelark',
  scheme: 'chorelark',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    supportsTablet: true,
    // For iPhones, as Expo gives iPads all four. `orientation` would hold Android tablets upright too.
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // A backup would copy a sign-in and a family's data to another phone.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: INDIGO,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Built with the iOS 27 SDK, an app without scenes crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'de', 'es', 'fr'] }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: INDIGO },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: INDIGO }],
  ],
};
