/** Lets the first screen load before the rest of the app is downloaded behind it. */
const HEAD_START_MS = 1500;

const register = () => navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL ?? ''}/sw.js`);

function storeApp(): void {
  // If this fails the app still works, and tries again below.
  register().catch(console.warn);
  // Browsers look for a new build only as a page loads, and an installed app may stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) return;
    // Registered afresh, since a first install that fails leaves nothing to update.
    register()
      .then((registration) => registration.update())
      // This fails whenever the network is off, which is no fault.
      .catch(() => {});
  });
}

/** Stores the app for use with no network. */
export function keepOnDevice(): void {
  // Without this mark, index.html takes the scripts for broken and stores the app itself.
  document.documentElement.dataset.started = 'yes';
  // Plain HTTP and some private windows have no service workers, and the dev server has no sw.js.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(storeApp, HEAD_START_MS);
}

/** Loads code that has to run even if the stored app is erased with the network off. */
export function fetchAhead(load: () => Promise<unknown>): void {
  // If this fails, the code is asked for again when it is needed.
  setTimeout(() => load().catch(() => {}), HEAD_START_MS / 2);
}
