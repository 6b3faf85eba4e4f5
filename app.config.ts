// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { readServerAddress } from './src/domain/serverAddress';
import { palettes } from './src/theme';

const APP_ID = 'com.safi.companion';

const ENGLISH = { name: 'Safi', faceId: 'Safi uses Face ID to unlock your figures and payslips.' };
const ARABIC = { name: 'صافي', faceId: 'يستخدم «صافي» بصمة الوجه لفتح قفل بياناتك المالية وقسائم راتبك.' };

const systemTexts = ({ name, faceId }: typeof ENGLISH) => ({
  ios: { CFBundleDisplayName: name, NSFaceIDUsageDescription: faceId },
  android: { app_name: name },
});

/** Expo's template and modules ask for these, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

export const APP_CONFIG: ExpoConfig = {
  name: ENGLISH.name,
  slug: 'safi',
  version,
  platforms: ['ios', 'android'],
  // On its side, a phone's keyboard leaves no room for a form. Tablets still turn.
  orientation: 'portrait',
  icon: './assets/icon.png',
  primaryColor: palettes.light.primary,
  userInterfaceStyle: 'automatic',
  locales: { en: systemTexts(ENGLISH), ar: systemTexts(ARABIC) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: palettes.light.primary,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    softwareKeyboardLayoutMode: 'resize',
  },
  plugins: [
    // No `supportsRTL`: with it, iOS resets I18nManager to the phone's language at each launch, over the app's own.
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ['expo-local-authentication', { faceIDPermission: ENGLISH.faceId }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: palettes.light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: palettes.dark.page },
      },
    ],
    ['./plugins/withAndroidAccent.ts', { light: palettes.light.accent, dark: palettes.dark.accent }],
    './plugins/withPrivateAndroidData.ts',
    './plugins/withSafeNetworking.ts',
  ],
};

export default function configurePhoneBuild(): ExpoConfig {
  const server = readServerAddress(process.env.EXPO_PUBLIC_API_URL ?? '');
  if ('problem' in server && server.problem !== 'empty') {
    throw new Error(
      'EXPO_PUBLIC_API_URL must be an HTTPS address, such as https://erp.example.com/api. ' +
        'Leave it unset to have the app ask for the server.',
    );
  }
  return APP_CONFIG;
}
