const PATIENCE_MS = 10_000;

/** Settles as `work` does, or after ten seconds as `giveUp` does. */
export function patiently<T>(work: Promise<T>, giveUp: () => T): Promise<T> {
  let timer: ReturnType<typeof setTimeout>;
  const late = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS))).then(giveUp);
  return Promise.race([work, late]).finally(() => clearTimeout(timer));
}
