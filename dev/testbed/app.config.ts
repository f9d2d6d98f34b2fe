import type { ExpoConfig } from 'expo/config';

import { createSharedConfig } from '../../app.config.ts';

const config: ExpoConfig = {
  ...createSharedConfig('../..'),
  platforms: ['web'],
  web: { output: 'single' },
};

export default config;
