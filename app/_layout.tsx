export { RootLayout as default } from '../src/root-layout';
export { RouteErrorBoundary as ErrorBoundary } from '../src/screens/crash/crash-screen';

// A deep link opens above Home, so that Back has a destination.
export const unstable_settings = { anchor: 'index' };
