export { CrashScreen as ErrorBoundary } from '../components/common/CrashScreen';
export { RootLayout as default } from '../components/navigation/RootLayout';

/** Puts the tabs under a screen that a link opens, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };
