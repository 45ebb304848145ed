/** Lets the first screen load before the rest of the app is downloaded behind it. */
const HEAD_START_MS = 1500;

async function storeApp(): Promise<void> {
  const registration = await navigator.serviceWorker.register(
    `${process.env.EXPO_BASE_URL ?? ''}/sw.js`,
  );
  // Browsers look for a new build only as a page loads, and an installed app may stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    // This fails whenever the network is off, which is no fault.
    if (!document.hidden) registration.update().catch(() => {});
  });
}

/** Stores the app for use with no network. */
export function keepOnDevice(): void {
  // Plain HTTP and some private windows have no service workers, and the dev server has no sw.js.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // If this fails the app still works, and the next start tries again.
  setTimeout(() => storeApp().catch(console.warn), HEAD_START_MS);
}
