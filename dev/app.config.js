const path = require('node:path');

const { getConfig } = require('expo/config');

// Expo Go and the browser need none of the native settings.
const { exp: production } = getConfig(path.dirname(__dirname), { skipPlugins: true });
const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = production;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
  extra: { apiPort: process.env.PORT ?? '8080', router: { sitemap: false } },
};
