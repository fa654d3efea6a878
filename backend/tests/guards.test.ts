import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { type ChatReply, completion } from '@/tests/utils/modelStandIn';

import { issueOrderCode } from '../serve';

import { burst, QUESTION, testBackend } from './testBackend';

const PAGE = { lang: 'fr', text: 'Flaps up' };

afterEach(() => jest.restoreAllMocks());

test('an install with no verified purchase gets 402 and never reaches the model', async () => {
  const { post, model } = await testBackend({ demo: true });
  const installId = randomUUID();
  expect((await post('/ask', { installId, ...QUESTION })).status).toBe(402);
  expect((await post('/translate', { installId, ...PAGE })).status).toBe(402);
  expect(model.requests).toEqual([]);
});

test('of 100 questions at once exactly 30 are answered, until the hour ends', async () => {
  const { post, install, model, restart } = await testBackend();
  const body = { installId: await install(), ...QUESTION };
  expect(await burst(100, () => post('/ask', body))).toEqual({ 200: 30, 429: 70 });
  expect(model.requests).toHaveLength(30);

  await restart();
  const refused = await post('/ask', body);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(3000);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_601_000);
  expect((await post('/ask', body)).status).toBe(200);
});

test('new install ids do not lift an order’s ceiling', async () => {
  const { post, install, dataDir } = await testBackend();
  const orderCode = issueOrderCode(dataDir);
  for (const expected of [{ 200: 30 }, { 200: 30 }, { 200: 30 }, { 429: 30 }]) {
    const body = { installId: await install(orderCode), ...QUESTION };
    expect(await burst(30, () => post('/ask', body))).toEqual(expected);
  }
  expect((await post('/ask', { installId: await install(), ...QUESTION })).status).toBe(200);
});

test('an install may translate 60 pages an hour', async () => {
  const { post, install } = await testBackend();
  const body = { installId: await install(), ...PAGE };
  expect(await burst(30, () => post('/translate', body))).toEqual({ 200: 30 });
  expect(await burst(33, () => post('/translate', body))).toEqual({ 200: 30, 429: 3 });
});

describe('guessing codes', () => {
  const guess = (installId = randomUUID()): object => ({ installId, orderCode: 'WRONG' });

  test('stops at 10 for an install, while right codes cost nothing', async () => {
    const { post, install } = await testBackend();
    for (let count = 0; count < 35; count++) await install();
    const body = guess();
    expect(await burst(15, () => post('/licence/verify', body))).toEqual({ 402: 10, 429: 5 });
  });

  test('stops at 30 for an address, whatever ids and headers it sends', async () => {
    const { post } = await testBackend();
    const send = (): ReturnType<typeof post> =>
      post('/licence/verify', guess(), { 'X-Forwarded-For': randomUUID() });
    expect(await burst(40, send)).toEqual({ 402: 30, 429: 10 });
  });

  test('counts by the address that a trusted proxy appends', async () => {
    const { post } = await testBackend({ environment: { TRUST_PROXY: 'true' } });
    const from = (address: string): ReturnType<typeof post> =>
      post('/licence/verify', guess(), { 'X-Forwarded-For': `${randomUUID()}, ${address}` });
    expect(await burst(31, () => from('192.0.2.1'))).toEqual({ 402: 30, 429: 1 });
    expect((await from('192.0.2.2')).status).toBe(402);
  });
});

test('marked text, sent down every path, reaches no log and no database file', async () => {
  const MARK = 'ZEBRAMARK';
  const printed = (['log', 'info', 'warn', 'error'] as const).map((to) => jest.spyOn(console, to));
  const { post, install, model, log, dataDir, restart } = await testBackend();
  const orderCode = issueOrderCode(dataDir);
  const installId = await install(orderCode);
  const ask = { installId, question: `${MARK}?`, pages: [{ pageNo: 1, text: `${MARK} 85` }] };
  const translate = { installId, lang: 'de', text: `${MARK} 85` };
  const outcomes = new Set<string>();
  const send = async (path: string, body: unknown): ReturnType<typeof post> => {
    const reply = await post(`${path}?q=${MARK}`, body, { 'X-Request-Id': MARK });
    outcomes.add(reply.body.error?.code ?? 'ok');
    return reply;
  };
  const sendBoth = async (changes = {}): Promise<void> => {
    await send('/ask', { ...ask, ...changes });
    await send('/translate', { ...translate, ...changes });
  };

  const modelReplies: ChatReply[] = [
    completion(`${MARK} 85 [p.1]`),
    completion(`${MARK} 85`),
    completion(MARK, { finish: 'length' }),
    { status: 500, body: { error: { message: MARK } } },
    { body: `${MARK} is not JSON` },
  ];
  for (const reply of modelReplies) {
    model.reply = () => reply;
    await sendBoth();
  }
  await sendBoth({ installId: randomUUID() });
  await sendBoth({ installId: MARK, [MARK]: MARK });
  for (const path of ['/ask', '/translate', '/licence/verify', `/${MARK}`]) {
    await send(path, `{"text": ${MARK}`);
    await send(path, { text: MARK.repeat(20_000) });
  }
  await send('/licence/verify', { installId, orderCode: MARK });
  await model.close();
  await burst(31, () => send('/ask', ask));
  await restart({ environment: {} });
  await sendBoth();
  jest.spyOn(Sqlite.prototype as Sqlite.Database, 'prepare').mockImplementation(() => {
    throw new Error(MARK);
  });
  await sendBoth();

  expect([...outcomes].sort()).toEqual([
    'bad_request',
    'body_too_large',
    'internal',
    'model_failed',
    'model_truncated',
    'model_unreachable',
    'no_model',
    'not_found',
    'ok',
    'order_refused',
    'purchase_required',
    'rate_limited',
    'translation_unfaithful',
  ]);
  const files = readdirSync(dataDir).map((name) => readFileSync(join(dataDir, name), 'latin1'));
  const kept = [...files, ...log].join('\n');
  expect(files.join()).toContain(installId);
  expect(log.join()).toContain('"route":"/ask"');
  for (const secret of [MARK, orderCode, orderCode.replaceAll('-', '')]) {
    expect(kept.includes(secret)).toBe(false);
  }
  for (const spy of printed) expect(spy).not.toHaveBeenCalled();
});
