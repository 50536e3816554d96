const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
// Cargo's output directory holds several gigabytes that Metro would index.
config.resolver.blockList.push(/[\\/]server[\\/]target[\\/].*/);
// The web build inlines the app config into a cached module, so the cache key
// must include API_URL.
config.cacheVersion = process.env.API_URL;

module.exports = config;
