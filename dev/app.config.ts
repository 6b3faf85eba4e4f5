// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { APP_CONFIG } from '../app.config';

// This root runs in a browser or in Expo Go, so it needs none of the native settings.
const { name, slug, version, userInterfaceStyle } = APP_CONFIG;

export default {
  name,
  slug: `${slug}-dev`,
  version,
  userInterfaceStyle,
  platforms: ['web', 'ios', 'android'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
} satisfies ExpoConfig;
