export { RootLayout as default } from '../src/navigation/root-layout';
export { RouteErrorBoundary as ErrorBoundary } from '../src/screens/crash/crash-screen';
