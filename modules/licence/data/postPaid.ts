import type { z } from 'zod';

import { MODEL_REQUEST_TIMEOUT_MS } from '@/constants/backend';
import { type Outcome, post } from '@/lib/net/post';
import { useSettings } from '@/state/settingsStore';

import { checkOrder } from './licenceStore';

/** Calls a paid endpoint as this install. Its 402 does not demote: the order is verified again. */
export async function postPaid<Reply>(
  path: string,
  fields: object,
  reply: z.ZodType<Reply>
): Promise<Outcome<Reply>> {
  const body = { installId: useSettings.getState().installId, ...fields };
  const outcome = await post({ path, body, reply, timeoutMs: MODEL_REQUEST_TIMEOUT_MS });
  if (!outcome.ok && outcome.failure === 'unpaid') await checkOrder();
  return outcome;
}
