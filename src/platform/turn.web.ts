export const TURN_EVERY_MS = 30;

/** A message, since a browser delays a chain of timers, and by a second each in a hidden tab. */
export const giveTurn = (): Promise<void> =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
