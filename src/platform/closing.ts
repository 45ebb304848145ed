/** A phone closes an app without asking it. */
export const askBeforeClosing = (): (() => void) | undefined => undefined;
