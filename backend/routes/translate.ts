import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';

import { isFaithful } from '@/modules/translate/logic/faithfulness';
import { translateRequestSchema } from '@/schemas/translate.schema';

import { ApiError } from '../errors';
import { nameBadField } from '../middleware/validBody';
import { translatePrompt } from '../model/prompts';
import { requireOrder, type Services } from '../services';

export function translateRoute(services: Services): Hono {
  const { model, rateLimits } = services;
  const validBody = zValidator('json', translateRequestSchema, nameBadField);
  return new Hono().post('/', validBody, async (c) => {
    const { installId, lang, text: source } = c.req.valid('json');
    const orderId = requireOrder(services, installId);
    if (!model) throw new ApiError('no_model');
    await rateLimits.spend([
      ['translationsPerInstall', installId],
      ['translationsPerOrder', orderId],
    ]);

    const text = await model.complete(translatePrompt(lang, source), c.req.raw.signal);
    if (!isFaithful(source, text)) throw new ApiError('translation_unfaithful');
    return c.json({ text });
  });
}
