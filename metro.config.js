const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release inlines this variable, and Metro's cache key covers no environment variable.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

// As in React Native's own config, a module is evaluated on first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

module.exports = config;
