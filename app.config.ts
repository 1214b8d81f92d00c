import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_NAME = 'Salkım';
const APPLICATION_ID = 'app.salkim';
const ACCENT_COLOR = '#C9331C';
const ICON_BACKGROUND_COLOR = '#FFF4EE';
const LIGHT_BACKGROUND_COLOR = '#F4F4F5';
const DARK_BACKGROUND_COLOR = '#0A0A0C';

const PHOTOS_PERMISSION = {
  en: 'Salkım uses the photo that you choose as your profile picture.',
  tr: 'Salkım, seçtiğin fotoğrafı profil resmin olarak kullanır.',
};

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'salkim',
  scheme: 'salkim',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { typedRoutes: false },
  locales: {
    en: { ios: { NSPhotoLibraryUsageDescription: PHOTOS_PERMISSION.en } },
    tr: { ios: { NSPhotoLibraryUsageDescription: PHOTOS_PERMISSION.tr } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The default is the Xcode product name, which is ASCII only: "Salkm".
    infoPlist: { CFBundleName: APP_NAME },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // Without an exact alarm, Android can deliver the end of a phase an hour late. Android 13 and
    // later grant USE_EXACT_ALARM on install; Android 12 needs SCHEDULE_EXACT_ALARM.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one must precede expo-notifications.
    './plugins/without-push-entitlement',
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'tr'], supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION.en,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
};

export default config;
