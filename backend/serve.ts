import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { type DestinationStream, pino } from 'pino';

import { createApp } from './app';
import { openDatabase } from './data/database';
import { addOrder, openPurchases } from './data/purchases';
import { openRateLimits } from './data/rateLimits';
import { REQUEST_RECEIPT_TIMEOUT_MS } from './limits';
import { bounded } from './model/bounded';
import { openAiCompatibleModel } from './model/openAiCompatible';
import { readSettings } from './settings';

export type ServerOptions = {
  port: number;
  host: string;
  /** Accepts the local Billing's fixed code, and lets Ask quote a passage when no model is set. */
  demo: boolean;
  dataDir: string;
  webRoot?: string;
  environment?: Record<string, string | undefined>;
  /** Standard output unless given. */
  logTo?: DestinationStream;
};

export type RunningServer = { url: string; port: number; close: () => Promise<void> };

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host, demo, dataDir, webRoot, environment, logTo } = options;
  const { MODEL_URL, MODEL_NAME, MODEL_API_KEY, TRUST_PROXY } = readSettings(environment);
  const log = pino({ base: null }, logTo);
  const database = openDatabase(dataDir);
  const services = {
    purchases: openPurchases(database, demo),
    rateLimits: openRateLimits(database),
    model: MODEL_URL
      ? bounded(openAiCompatibleModel({ url: MODEL_URL, name: MODEL_NAME, apiKey: MODEL_API_KEY }))
      : null,
    demo,
    trustProxy: TRUST_PROXY,
  };

  const listener = getRequestListener(createApp(services, log, webRoot).fetch, {
    overrideGlobalObjects: false,
  });
  const server = createServer(
    { requestTimeout: REQUEST_RECEIPT_TIMEOUT_MS, connectionsCheckingInterval: 5_000 },
    (request, response) => void listener(request, response)
  );
  try {
    await once(server.listen(options.port, host), 'listening');
  } catch (error) {
    database.close();
    throw error;
  }

  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`,
    port,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
      database.close();
    },
  };
}

/** Records a new order and returns its code, which is not kept. The server may be running. */
export function issueOrderCode(dataDir: string): string {
  const database = openDatabase(dataDir);
  try {
    return addOrder(database);
  } finally {
    database.close();
  }
}
