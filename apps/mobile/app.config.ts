import brand from '@relais/contracts/brand.json';
import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const config: ExpoConfig = {
  name: brand.name,
  slug: brand.urlScheme,
  scheme: brand.urlScheme,
  version: packageJson.version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: brand.applicationId, supportsTablet: true },
  android: { package: brand.applicationId, allowBackup: false },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true }],
  ],
};

export default config;
