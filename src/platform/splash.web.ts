/** index.html shows the mark until it is removed. */
export function holdSplash(): void {}

export const hideSplash = (): void => document.getElementById('splash')?.remove();
