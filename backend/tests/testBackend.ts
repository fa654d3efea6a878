import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ApiErrorBody } from '@/schemas/apiError.schema';
import { type ModelStandIn, startModelStandIn } from '@/tests/utils/modelStandIn';

import { issueOrderCode, type ServerOptions, startServer } from '../serve';

type Reply = { status: number; headers: Headers; body: Partial<ApiErrorBody> };
type Options = Partial<ServerOptions>;

export type TestBackend = {
  dataDir: string;
  model: ModelStandIn;
  log: string[];
  url(): string;
  post(path: string, body: unknown, headers?: Record<string, string>): Promise<Reply>;
  /** Verifies a new install, under a new order unless one is given, and returns its id. */
  install(orderCode?: string): Promise<string>;
  restart(options?: Options): Promise<void>;
};

export const QUESTION = {
  question: 'What is the flap extension speed?',
  pages: [
    { pageNo: 8, text: 'Never exceed speed\t163 KIAS\nMaximum flap extension speed\t85 KIAS' },
    { pageNo: 9, text: 'Maximum take-off weight\t2,550 lb' },
  ],
};

const cleanUps: (() => Promise<void>)[] = [];
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

/** The real server on loopback, with its own data folder and a stand-in for the model. */
export async function testBackend(options: Options = {}): Promise<TestBackend> {
  const dataDir = mkdtempSync(join(tmpdir(), 'backend-'));
  const model = await startModelStandIn();
  const log: string[] = [];
  const start = (changes: Options): ReturnType<typeof startServer> =>
    startServer({
      port: 0,
      host: '127.0.0.1',
      demo: false,
      dataDir,
      environment: { MODEL_URL: model.url },
      logTo: { write: (line) => void log.push(line) },
      ...changes,
    });
  let server = await start(options);
  cleanUps.push(async () => {
    await Promise.all([server.close(), model.close()]);
    rmSync(dataDir, { recursive: true });
  });

  const post: TestBackend['post'] = async (path, body, headers) => {
    const response = await fetch(server.url + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const parsed = (await response.json()) as Reply['body'];
    return { status: response.status, headers: response.headers, body: parsed };
  };
  return {
    dataDir,
    model,
    log,
    post,
    url: () => server.url,
    async install(orderCode = issueOrderCode(dataDir)) {
      const installId = randomUUID();
      expect((await post('/licence/verify', { installId, orderCode })).status).toBe(200);
      return installId;
    },
    async restart(changes = {}) {
      await server.close();
      server = await start(changes);
    },
  };
}

/** Sends requests all at once, and counts the replies by status. */
export async function burst(
  count: number,
  send: () => Promise<Reply>
): Promise<Record<number, number>> {
  const tally: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length: count }, send))) {
    tally[status] = (tally[status] ?? 0) + 1;
  }
  return tally;
}
