// Lets this file import TypeScript.
import 'tsx/cjs';
import { join } from 'node:path';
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
  web: { output: 'single', favicon: join(__dirname, '../assets/favicon.png') },
} satisfies ExpoConfig;
