import type { ExpoConfig } from 'expo/config';
import englishTexts from './assets/locales/en.json';

const BRAND_COLOR = '#D0F205';
const APP_ID = 'app.deskglow';
const FONT_DIRECTORY = './node_modules/@expo-google-fonts/be-vietnam-pro';

const WIDGET_NAME = 'DeskglowWidget';
// Neither widget plugin can translate the text in the system's widget picker.
const WIDGET_DESCRIPTION = 'Điểm và cuộc thi · Points and contests';

// The app never reads the photo library, but App Store validation requires this text of every
// binary that links the Photos framework.
const photosPermission = englishTexts.ios.NSPhotoLibraryUsageDescription;

const config: ExpoConfig = {
  name: 'Deskglow',
  slug: 'deskglow',
  scheme: 'deskglow',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', vi: './assets/locales/vi.json' },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // A backup would copy the session, the cached addresses and the entry draft off the device.
    allowBackup: false,
    // Without it, Android 12 and later may delay a quiz reminder by up to an hour.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries and the template request these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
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
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        photosPermission,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: englishTexts.ios.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widget`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: WIDGET_NAME,
            displayName: 'Deskglow',
            description: WIDGET_DESCRIPTION,
            ios: { supportedFamilies: ['systemLarge'], contentMarginsDisabled: true },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: ['400Regular', '600SemiBold', '700Bold', '800ExtraBold'].map(
          weight => `${FONT_DIRECTORY}/${weight}/BeVietnamPro_${weight}.ttf`
        ),
        widgets: [
          {
            name: WIDGET_NAME,
            label: 'Deskglow',
            description: WIDGET_DESCRIPTION,
            minWidth: '250dp',
            minHeight: '250dp',
            targetCellWidth: 4,
            targetCellHeight: 3,
            resizeMode: 'horizontal|vertical',
            // The shortest period that Android allows. Each update picks the current entry.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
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
