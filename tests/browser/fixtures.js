import { test as base, expect } from '@playwright/test';
import { drive } from '../support/driver';

export { expect };

/** Every test also fails on an uncaught error, and on a request that leaves the app's origin. */
export const test = base.extend({
  context: async ({ context, baseURL }, provide) => {
    const strays = [];
    context.on('weberror', error => strays.push(error.error().message));
    context.on('request', request => {
      const url = request.url();
      if (!url.startsWith('data:') && new URL(url).origin !== baseURL) strays.push(url);
    });
    await provide(context);
    expect(strays).toEqual([]);
  },
  app: ({ page }, provide) => provide(drive(page)),
});
