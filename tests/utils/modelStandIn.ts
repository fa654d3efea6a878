import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

type ChatRequest = { messages: { role: string; content: string }[] };
export type ChatReply = { status?: number; body: unknown };

export type ModelStandIn = {
  url: string;
  requests: ChatRequest[];
  /** Replace it to change what the model says. */
  reply: (input: string) => ChatReply | Promise<ChatReply>;
  close: () => Promise<void>;
};

export function completion(
  content: string | null,
  { finish = 'stop', promptTokens = 20_000 } = {}
): ChatReply {
  const choices = [{ finish_reason: finish, message: { role: 'assistant', content } }];
  return { body: { choices, usage: { prompt_tokens: promptTokens } } };
}

/** An OpenAI-compatible server on loopback. It echoes its input until told otherwise. */
export async function startModelStandIn(): Promise<ModelStandIn> {
  const server = createServer((request, response) => {
    void json(request).then(async (parsed) => {
      const chat = parsed as ChatRequest;
      standIn.requests.push(chat);
      const { status = 200, body } = await standIn.reply(chat.messages.at(-1)?.content ?? '');
      response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const standIn: ModelStandIn = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [],
    reply: (input) => completion(input),
    async close() {
      if (!server.listening) return;
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
  return standIn;
}
