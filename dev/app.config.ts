import type { ExpoConfig } from 'expo/config';

import { createSharedConfig } from '../app.config.ts';

const config: ExpoConfig = {
  ...createSharedConfig('..'),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};

export default config;
