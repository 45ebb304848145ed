/** A phone keeps an installed app and its files without being asked. */
export function keepOnDevice(): void {}
