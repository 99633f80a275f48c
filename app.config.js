import packageManifest from './package.json' with { type: 'json' };

const APPLICATION_ID = 'app.crosscheck.qrh';
const DARK_BACKGROUND = '#0D1117';

export default {
  name: 'Crosscheck',
  slug: 'crosscheck-qrh',
  scheme: 'crosscheck',
  version: packageManifest.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: DARK_BACKGROUND,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#1A365D' },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: DARK_BACKGROUND },
    ],
  ],
};
