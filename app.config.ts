import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#D0F205';

const config: ExpoConfig = {
  name: 'Deskglow',
  slug: 'deskglow',
  scheme: 'deskglow',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.deskglow', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.deskglow',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['vi', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Deskglow uses the camera to photograph your desk.',
        photosPermission: 'Deskglow uses the photos that you choose for your entries and setups.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
