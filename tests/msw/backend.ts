import { delay, http, HttpResponse, type HttpResponseResolver } from 'msw';
import { setupServer } from 'msw/node';

import { API_ERROR_STATUS, type ApiErrorCode } from '@/schemas/apiError.schema';
import { askRequestSchema } from '@/schemas/ask.schema';
import { verifyRequestSchema } from '@/schemas/licence.schema';
import { translateRequestSchema } from '@/schemas/translate.schema';

export const BACKEND_URL = 'https://backend.test';

const REQUEST_SCHEMAS = {
  '/ask': askRequestSchema,
  '/translate': translateRequestSchema,
  '/licence/verify': verifyRequestSchema,
};

type Path = keyof typeof REQUEST_SCHEMAS;

export const backend = setupServer();

export const json =
  (body: object): HttpResponseResolver =>
  () =>
    HttpResponse.json(body);

export const failure =
  (code: ApiErrorCode): HttpResponseResolver =>
  () =>
    HttpResponse.json(
      { error: { code, message: code, requestId: 'r' } },
      { status: API_ERROR_STATUS[code] }
    );

export const networkError: HttpResponseResolver = () => HttpResponse.error();

export const malformed: HttpResponseResolver = () =>
  HttpResponse.html('<p>Sign in to the Wi-Fi</p>');

export const silence: HttpResponseResolver = () => delay('infinite');

/** Sets an endpoint's reply, and returns the valid bodies that it receives from now on. */
export function answer(path: Path, reply: HttpResponseResolver): unknown[] {
  const bodies: unknown[] = [];
  backend.use(
    http.post(BACKEND_URL + path, async (call) => {
      bodies.push(REQUEST_SCHEMAS[path].parse(await call.request.json()));
      return reply(call);
    })
  );
  return bodies;
}
