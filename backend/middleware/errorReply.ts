import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { API_ERROR_STATUS, type ApiErrorBody } from '@/schemas/apiError.schema';

import { ApiError, RateLimitError } from '../errors';

import type { Logged } from './requestLog';

function asApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  const isBadJson = error instanceof HTTPException && error.status === 400;
  return new ApiError(isBadJson ? 'bad_request' : 'internal');
}

export function errorReply(error: Error, c: Context<Logged>): Response {
  const { code, message } = asApiError(error);
  // An unknown error's message or stack may quote the request, so only its kind is logged.
  c.set('failure', code === 'internal' ? error.name : code);
  if (error instanceof RateLimitError) c.header('Retry-After', String(error.retryAfterSeconds));
  const body: ApiErrorBody = { error: { code, message, requestId: c.get('requestId') } };
  return c.json(body, API_ERROR_STATUS[code]);
}
