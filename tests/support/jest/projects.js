const path = require('node:path');

const shared = {
  rootDir: path.resolve(__dirname, '../../..'),
  testEnvironment: '<rootDir>/tests/support/jest/environment.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUp.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(functions|dev/server)/lib'],
};

const nodeProject = {
  ...shared,
  transform: { '\\.[jt]s$': '@sucrase/jest-plugin' },
  transformIgnorePatterns: ['/node_modules/(?!fractional-indexing|jose/dist/webapi)'],
};

const compiledFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  transform: {
    // These have no styles or worklets, so they need none of Babel's slow work.
    '/(functions/src|@react-navigation)/.+\\.[jt]s$': '@sucrase/jest-plugin',
    '\\.[jt]sx?$': ['<rootDir>/tests/support/jest/phoneTransformer.js', { platform }],
  },
});

/** The native component tree, with Firebase's Node builds so that it can reach the emulators. */
const phoneProject = {
  ...shared,
  ...compiledFor('ios'),
  testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
  resolver: '<rootDir>/tests/support/phone/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/tests/support/phone/setUp.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/tests/support/phone/noStyles.js' },
  transformIgnorePatterns: [
    '/node_modules/(?!@?(react-native|expo)|@react-navigation|@gorhom|nativewind|fractional-indexing|make-plural|react-error-boundary|standard-navigation)',
    '/node_modules/react-native-(screens|svg)/lib/commonjs/',
  ],
};

const androidProject = {
  ...phoneProject,
  ...compiledFor('android'),
  setupFilesAfterEnv: [
    ...phoneProject.setupFilesAfterEnv,
    '<rootDir>/tests/support/phone/setUpAndroid.ts',
  ],
};

// Expo's own fetch needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// No household in the tests lives here, so any use of the machine's zone shows.
process.env.TZ = 'Asia/Tokyo';

module.exports = { androidProject, nodeProject, phoneProject };
