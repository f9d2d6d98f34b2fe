const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['app', 'assets', 'dev', 'modules', 'node_modules', 'src', 'test'].map(
  (directory) => path.join(__dirname, '../..', directory),
);

module.exports = config;
