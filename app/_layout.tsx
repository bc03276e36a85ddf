export { RootLayout as default } from '@/components/root/RootLayout';
export { ErrorScreen as ErrorBoundary } from '@/components/ui/ErrorScreen';

// A deep link opens above the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(main)' };
