import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the app's mark up until there is a screen to show. */
export const holdSplash = (): void => void preventAutoHideAsync();

export const hideSplash = (): void => hide();
