import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { startModelStandIn } from '@/tests/utils/modelStandIn';

import type { Prompt } from '../model/languageModel';
import { openAiCompatibleModel } from '../model/openAiCompatible';
import { askPrompt } from '../model/prompts';

const LLAMA_SERVER = process.env.LLAMA_SERVER ?? '';
const LLAMA_MODEL = process.env.LLAMA_MODEL ?? '';
const PROMPT = askPrompt('What is the flap speed?', [{ pageNo: 8, text: 'Flap speed 85 KIAS' }]);

(LLAMA_SERVER && LLAMA_MODEL ? describe : describe.skip)('against a real llama-server', () => {
  let server: ChildProcess;
  let url: string;

  const complete = (changes: Partial<Prompt>): Promise<string> =>
    openAiCompatibleModel({ url, name: 'any' }).complete(
      { ...PROMPT, ...changes },
      new AbortController().signal
    );

  beforeAll(async () => {
    const portHolder = await startModelStandIn();
    await portHolder.close();
    url = portHolder.url;
    const address = ['--host', '127.0.0.1', '--port', new URL(url).port];
    const sizes = ['--ctx-size', '2048', '--parallel', '1', '--threads', '1', '--cache-ram', '0'];
    // The grammar makes any model, even one of random weights, say this and then stop.
    const grammar = ['--grammar', 'root ::= "85 KIAS [p.8]"'];
    server = spawn(LLAMA_SERVER, ['--model', LLAMA_MODEL, ...address, ...sizes, ...grammar], {
      stdio: 'ignore',
    });
    await once(server, 'spawn');
    while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
      if (server.exitCode !== null) throw new Error('llama-server did not start');
      await sleep(100);
    }
  });
  afterAll(() => void server.kill());

  test('a reply is returned, also when its prompt is already cached', async () => {
    expect(await complete({})).toBe('85 KIAS [p.8]');
    expect(await complete({})).toBe('85 KIAS [p.8]');
  });

  test('a cut-off reply is a failure', async () => {
    await expect(complete({ maxTokens: 2 })).rejects.toMatchObject({ code: 'model_truncated' });
  });

  test('an over-long prompt is a failure', async () => {
    const input = 'Flaps up. '.repeat(2400);
    await expect(complete({ input })).rejects.toMatchObject({ code: 'model_truncated' });
  });

  test('a server that is down is a failure', async () => {
    server.kill();
    await once(server, 'exit');
    await expect(complete({})).rejects.toMatchObject({ code: 'model_unreachable' });
  });
});
