import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const identifier = process.env.APP_IDENTIFIER ?? 'com.cyclingterrain.app';

const config: ExpoConfig = {
  name: 'Cycling Terrain',
  slug: 'cycling-terrain-analytics',
  version,
  scheme: 'cyclingterrain',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: identifier, supportsTablet: true },
  android: { package: identifier },
  web: { name: 'Cycling Terrain Analytics', output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;
