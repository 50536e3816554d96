import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

// Android's default of 6 MB does not hold the cache of a large company.
const ASYNC_STORAGE_SIZE_MB = 128;

function getApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL?.trim();
  const isHttpsUrl =
    apiUrl && URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:';
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(
      `A production build needs API_URL set to the server's https:// address; it is ${apiUrl ? `"${apiUrl}"` : 'not set'}.`
    );
  }
  return apiUrl;
}

const withAsyncStorageSize: ConfigPlugin = config =>
  withGradleProperties(config, gradleConfig => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB)
    );
    return gradleConfig;
  });

/** Adds the settings that come from the environment to those of app.json. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;
  const plugins: NonNullable<ExpoConfig['plugins']> = [
    ...(config.plugins ?? []),
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ];
  // The plugin uploads source maps, and fails a build that has no token.
  if (process.env.SENTRY_AUTH_TOKEN) plugins.push('@sentry/react-native/expo');

  return withAsyncStorageSize({
    ...(config as ExpoConfig),
    android: {
      ...config.android,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    },
    plugins,
    extra: {
      apiUrl: getApiUrl(),
      hasGoogleMapsKey: Boolean(googleMapsKey),
      sentryDsn: process.env.SENTRY_DSN || undefined,
    },
  });
}
