import { test as base, expect } from '@playwright/test';

import { Device } from './device';

export { expect };

export const test = base.extend<{ pageErrors: Error[]; device: Device }>({
  /** Uncaught errors in any page. One left here at the end fails the test. */
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (event) => errors.push(event.error()));
      await provide(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  device: async ({ pageErrors, launchOptions }, provide) => {
    const device = new Device(launchOptions, (error) => pageErrors.push(error));
    await provide(device);
    await device.dispose();
  },
});
