const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Only EXPO_PUBLIC_ variables reach the bundle.
process.env.EXPO_PUBLIC_API_PORT = process.env.API_PORT ?? '8000';

const config = getDefaultConfig(__dirname);

config.watchFolders = ['app', 'assets', 'modules', 'node_modules', 'src', 'test'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
