const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname);

// Cargo's output directory holds several gigabytes that Metro would index.
config.resolver.blockList.push(/[\\/]server[\\/]target[\\/].*/);

module.exports = config;
