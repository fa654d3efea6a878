import { type ChatReply, completion, startModelStandIn } from '@/tests/utils/modelStandIn';

import { MAX_RUNNING_MODEL_CALLS, MAX_WAITING_MODEL_CALLS } from '../limits';
import { bounded } from '../model/bounded';
import type { LanguageModel } from '../model/languageModel';
import { openAiCompatibleModel } from '../model/openAiCompatible';

const PROMPT = {
  instructions: 'Answer.',
  input: 'Check the fuel selector. '.repeat(900),
  maxTokens: 9,
};
const STAYING = new AbortController().signal;

async function completeWith(reply: ChatReply | Promise<ChatReply>, ms?: number): Promise<string> {
  const server = await startModelStandIn();
  server.reply = () => reply;
  const model = bounded(openAiCompatibleModel({ url: server.url, name: 'any' }), ms);
  return model.complete(PROMPT, STAYING).finally(server.close);
}

test('a whole reply is returned', async () => {
  expect(await completeWith(completion(' Both. ', { promptTokens: 4510 }))).toBe('Both.');
});

test.each([
  ['a cut-off reply', completion('Bo', { finish: 'length' }), 'model_truncated'],
  ['a prompt cut far short', completion('Both.', { promptTokens: 1500 }), 'model_truncated'],
  ['a prompt cut to the context', completion('Both.', { promptTokens: 4096 }), 'model_truncated'],
  ['an empty reply', completion(' \n'), 'model_failed'],
  ['a reply with no content', completion(null), 'model_failed'],
  ['a filtered reply', completion('Both.', { finish: 'content_filter' }), 'model_failed'],
  ['a reply of another shape', { body: { choices: [] } }, 'model_failed'],
])('%s is a failure', async (_name, reply, code) => {
  await expect(completeWith(reply)).rejects.toMatchObject({ code });
});

test('a model that never answers times out', async () => {
  const never = new Promise<ChatReply>(() => undefined);
  await expect(completeWith(never, 200)).rejects.toMatchObject({ code: 'model_timeout' });
});

test('calls past the queue are refused, and those whose client left never run', async () => {
  let open = (_reply: string): void => undefined;
  const gate = new Promise<string>((resolve) => (open = resolve));
  const complete = jest.fn<Promise<string>, Parameters<LanguageModel['complete']>>(() => gate);
  const model = bounded({ complete });
  const leaving = new AbortController();
  const calls = Promise.allSettled(
    Array.from({ length: MAX_RUNNING_MODEL_CALLS + MAX_WAITING_MODEL_CALLS }, () =>
      model.complete(PROMPT, leaving.signal)
    )
  );
  await expect(model.complete(PROMPT, STAYING)).rejects.toMatchObject({ code: 'busy' });

  await new Promise(setImmediate);
  leaving.abort();
  open('Both.');
  await calls;
  expect(complete).toHaveBeenCalledTimes(MAX_RUNNING_MODEL_CALLS);
  expect(await model.complete(PROMPT, STAYING)).toBe('Both.');
});
