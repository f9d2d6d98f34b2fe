const { getDefaultConfig } = require('expo/metro-config');

// Tree shaking for release bundles. Setting it here covers Xcode and Gradle builds too.
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH = '1';
process.env.EXPO_UNSTABLE_TREE_SHAKING = '1';

module.exports = getDefaultConfig(__dirname);
