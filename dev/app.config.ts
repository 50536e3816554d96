import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  extra: {
    apiUrl: process.env.API_URL,
    // Expo Go includes its own key.
    hasGoogleMapsKey: true,
  },
};

export default config;
