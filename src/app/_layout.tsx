export { RootLayout as default } from '@/features/startup/root-layout';
export { RouteErrorScreen as ErrorBoundary } from '@/features/startup/route-error-screen';

// A screen that is opened by a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
