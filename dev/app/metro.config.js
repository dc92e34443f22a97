const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const root = path.resolve(__dirname, '../..');

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [root] },
  {
    input: path.join(root, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
