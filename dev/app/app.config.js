const { name, slug, scheme, version, userInterfaceStyle, ios } = require('../../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  ios: { supportsTablet: ios.supportsTablet, infoPlist: ios.infoPlist },
  platforms: ['ios', 'android', 'web'],
};
