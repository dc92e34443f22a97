const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
} = require('../../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
