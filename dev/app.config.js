const path = require('node:path');
const createAppConfig = require('../app.config');

// The dev entry connects to the emulators, so the example values satisfy the required settings.
process.env.APP_VARIANT = 'development';
process.loadEnvFile(path.join(__dirname, '../.env.example'));

const { name, slug, version, orientation, userInterfaceStyle, scheme, extra } = createAppConfig();

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  scheme,
  extra,
  platforms: ['ios', 'android', 'web'],
};
