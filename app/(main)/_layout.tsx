export { MainLayout as default } from '../../src/navigation/main-layout';

// A deep link opens above Home, so that Back has a destination.
export const unstable_settings = { anchor: 'index' };
