/** A phone keeps an installed app and its files without being asked. */
export function keepOnDevice(): void {}

/** All of a phone's code is in its bundle. */
export function fetchAhead(_load: () => Promise<unknown>): void {}
