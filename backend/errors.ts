import type { ApiErrorCode } from '@/schemas/apiError.schema';

const MESSAGES: Record<ApiErrorCode, string> = {
  bad_request: 'body: Send valid JSON',
  purchase_required: 'This install has no verified purchase',
  order_refused: 'This order code is not valid',
  not_found: 'No such endpoint',
  body_too_large: 'The request body is too large',
  rate_limited: 'Too many requests; try again later',
  internal: 'The server failed',
  model_unreachable: 'The language model cannot be reached',
  model_failed: 'The language model gave no usable reply',
  model_truncated: 'The prompt or the reply did not fit the language model',
  translation_unfaithful: 'The translation lost or changed a number or part of the page',
  no_model: 'No language model is set on this server',
  busy: 'Too many requests are waiting for the language model',
  model_timeout: 'The language model took too long',
};

/** Carries no cause: a parser's or a model server's own message can quote the pilot's text. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message = MESSAGES[code]
  ) {
    super(message);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited');
  }
}
