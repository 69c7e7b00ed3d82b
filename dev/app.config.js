const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, version, orientation, userInterfaceStyle } = getConfig(
  path.resolve(__dirname, '..'),
  { skipPlugins: true },
).exp;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
