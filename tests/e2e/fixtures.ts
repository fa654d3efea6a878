import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base, chromium } from '@playwright/test';

import { startServer } from '@/backend/serve';

export { expect } from '@playwright/test';

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  scratch: async ({}, provide) => {
    const folder = mkdtempSync(join(tmpdir(), 'journey-'));
    await provide(folder);
    rmSync(folder, { recursive: true, force: true });
  },

  /** Overrides for `startServer`, such as `{ demo: false }` or a model's environment. */
  serverOptions: [{}, { option: true }],

  /** The built app and the real backend, on a port and database of the test's own. */
  baseURL: async ({ scratch, serverOptions }, provide) => {
    const server = await startServer({
      port: 0,
      host: '127.0.0.1',
      demo: true,
      dataDir: join(scratch, 'server'),
      webRoot: join(__dirname, '../../dist/web'),
      environment: {},
      logTo: { write: () => undefined },
      ...serverOptions,
    });
    await provide(server.url);
    await server.close();
  },

  /** Starts a browser on the test's profile. Each call ends the last one, as a restart does. */
  restartBrowser: async ({ scratch, launchOptions, baseURL, viewport, hasTouch }, provide) => {
    let context;
    await provide(async () => {
      await context?.close();
      const options = { ...launchOptions, baseURL, viewport, hasTouch };
      context = await chromium.launchPersistentContext(join(scratch, 'profile'), options);
      return context.newPage();
    });
    await context?.close();
  },
});
