const appConfig = require('../app.config');

// Native projects are built from the root config; this one only serves and exports bundles.
const { name, slug, version, orientation, userInterfaceStyle } = appConfig;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...appConfig.platforms, 'web'],
};
