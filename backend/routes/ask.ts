import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';

import { groundAnswer, NOT_FOUND } from '@/modules/ask/logic/grounding';
import { bestPassage } from '@/modules/search/logic/excerpts';
import { type AskReply, askRequestSchema, type SentPage } from '@/schemas/ask.schema';

import { ApiError } from '../errors';
import { nameBadField } from '../middleware/validBody';
import { askPrompt } from '../model/prompts';
import { requireOrder, type Services } from '../services';

function quoteBestPassage(question: string, pages: SentPage[]): AskReply {
  const passage = bestPassage(question, pages);
  if (!passage) return NOT_FOUND;
  return { answer: `“${passage.text}” [p.${passage.pageNo}]`, citedPages: [passage.pageNo] };
}

export function askRoute(services: Services): Hono {
  const { model, demo, rateLimits } = services;
  return new Hono().post('/', zValidator('json', askRequestSchema, nameBadField), async (c) => {
    const { installId, question, pages } = c.req.valid('json');
    const orderId = requireOrder(services, installId);
    if (!model && !demo) throw new ApiError('no_model');
    await rateLimits.spend([
      ['questionsPerInstall', installId],
      ['questionsPerOrder', orderId],
    ]);

    if (!model) return c.json(quoteBestPassage(question, pages));
    const answer = await model.complete(askPrompt(question, pages), c.req.raw.signal);
    return c.json(groundAnswer({ answer, citedPages: [] }, pages));
  });
}
