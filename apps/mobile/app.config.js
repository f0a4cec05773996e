const { version } = require('./package.json');

module.exports = {
  name: 'Kudojar',
  slug: 'kudojar',
  scheme: 'kudojar',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.kudojar', supportsTablet: true },
  android: { package: 'app.kudojar', allowBackup: false },
};
