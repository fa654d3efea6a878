import { getNetworkStateAsync } from 'expo-network';
import type { z } from 'zod';

import { apiErrorSchema } from '@/schemas/apiError.schema';

import { backendAddress } from './backendAddress';
import { type Failure, failureOf } from './failures';

export type Outcome<Value> = { ok: true; value: Value } | { ok: false; failure: Failure };

type Call<Reply> = { path: string; body: object; reply: z.ZodType<Reply>; timeoutMs: number };

/** Not `isInternetReachable`: a backend on the local network needs no internet. */
export async function isOffline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => null);
  return state?.isConnected === false;
}

/** Calls the backend once, and returns a failure as a value. */
export async function post<Reply>(call: Call<Reply>): Promise<Outcome<Reply>> {
  if (await isOffline()) return { ok: false, failure: 'offline' };
  const address = backendAddress();
  if (!address) return { ok: false, failure: 'no_server' };

  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), call.timeoutMs);
  try {
    const response = await fetch(address + call.path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(call.body),
      // A redirect could carry the body to another address, or off https.
      redirect: 'error',
      signal: deadline.signal,
    });
    const body: unknown = await response.json().catch(() => null);
    if (deadline.signal.aborted) return { ok: false, failure: 'timeout' };
    if (!response.ok) {
      const code = apiErrorSchema.safeParse(body).data?.error.code;
      return { ok: false, failure: failureOf(response.status, code) };
    }
    const reply = call.reply.safeParse(body);
    return reply.success ? { ok: true, value: reply.data } : { ok: false, failure: 'bad_reply' };
  } catch {
    return { ok: false, failure: deadline.signal.aborted ? 'timeout' : 'offline' };
  } finally {
    clearTimeout(timer);
  }
}
