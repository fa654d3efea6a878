import { z } from 'zod';

export const API_ERROR_STATUS = {
  bad_request: 400,
  purchase_required: 402,
  order_refused: 402,
  not_found: 404,
  body_too_large: 413,
  rate_limited: 429,
  internal: 500,
  model_unreachable: 502,
  model_failed: 502,
  model_truncated: 502,
  translation_unfaithful: 502,
  no_model: 503,
  busy: 503,
  model_timeout: 504,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

/** The code is any string, so that an installed app can read a newer server's errors. */
export const apiErrorSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), requestId: z.string() }),
});

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
