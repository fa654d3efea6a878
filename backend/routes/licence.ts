import { createHash } from 'node:crypto';

import { getConnInfo } from '@hono/node-server/conninfo';
import { zValidator } from '@hono/zod-validator';
import { type Context, Hono } from 'hono';

import { verifyRequestSchema } from '@/schemas/licence.schema';

import type { Charges } from '../data/rateLimits';
import { ApiError } from '../errors';
import { nameBadField } from '../middleware/validBody';
import type { Services } from '../services';

/** A client can write any forwarded address but the last, which the proxy appends. */
function addressKey(c: Context, trustProxy: boolean): string {
  const forwarded = trustProxy ? c.req.header('X-Forwarded-For')?.split(',').at(-1) : undefined;
  const address = forwarded ?? getConnInfo(c).remote.address ?? '';
  return createHash('sha256').update(address.trim()).digest('hex');
}

export function licenceRoute({ purchases, rateLimits, trustProxy }: Services): Hono {
  const validBody = zValidator('json', verifyRequestSchema, nameBadField);
  return new Hono().post('/verify', validBody, async (c) => {
    const { installId, orderCode } = c.req.valid('json');
    // Each try counts as wrong until it proves right, so parallel guesses cannot outrun the count.
    const guess: Charges = [
      ['wrongCodesPerAddress', addressKey(c, trustProxy)],
      ['wrongCodesPerInstall', installId],
    ];
    await rateLimits.spend(guess);
    const token = purchases.verify(installId, orderCode);
    if (!token) throw new ApiError('order_refused');
    await rateLimits.refund(guess);
    return c.json({ state: 'pro', token });
  });
}
