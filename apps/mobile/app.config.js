const { version } = require('./package.json');

const APPLICATION_ID = 'app.kudojar.mobile';

const cameraPermission =
  'Kudojar uses the camera to scan a family invite and to add a photo or video to an entry.';
const microphonePermission =
  'Kudojar uses the microphone for the sound in a video that you record.';

const createConfig = hasSecureApiUrl => ({
  name: 'Kudojar',
  slug: 'kudojar',
  scheme: 'kudojar',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Kudojar uses your home network to reach your family's server, if that is where it runs.",
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        // A development build reaches Metro and the API over plain HTTP on the local network.
        NSAllowsLocalNetworking: !hasSecureApiUrl,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // Family data goes only to the family's own server, so it is kept out of Google's backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
  },
  plugins: [
    // Mods run in reverse order, so these two see what the libraries' plugins have added.
    './plugins/withMinimalAndroidPermissions',
    './plugins/withoutHostedServices',
    './plugins/withoutCloudBackup',
    // iOS terminates an app built with Xcode 27 at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-dev-client', { addGeneratedScheme: !hasSecureApiUrl }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission: false }],
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#F7A053' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: '#FEDFCE',
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#2D1B0E' },
      },
    ],
  ],
});

// Expo loads this module once, before it reads .env files and sets NODE_ENV, so both are read on
// each call. NODE_ENV is "production" for `expo export` and the bundling step of a release build.
module.exports = function getConfig() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const hasSecureApiUrl = apiUrl.startsWith('https://') && URL.canParse(apiUrl);
  if (process.env.NODE_ENV === 'production' && !hasSecureApiUrl) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's https:// address in a release build; got "${apiUrl}".`
    );
  }
  return createConfig(hasSecureApiUrl);
};
