import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { Logger } from 'pino';

import { ApiError } from './errors';
import { MAX_BODY_BYTES } from './limits';
import { errorReply } from './middleware/errorReply';
import { type Logged, requestLog } from './middleware/requestLog';
import { securityHeaders } from './middleware/securityHeaders';
import { askRoute } from './routes/ask';
import { licenceRoute } from './routes/licence';
import { translateRoute } from './routes/translate';
import { webAppRoute } from './routes/webApp';
import type { Services } from './services';

const cappedBody = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new ApiError('body_too_large');
  },
});

export function createApp(services: Services, log: Logger, webRoot?: string): Hono<Logged> {
  const app = new Hono<Logged>()
    .use(requestLog(log), securityHeaders, cappedBody)
    .get('/health', (c) => c.json({ ok: true, demo: services.demo, model: !!services.model }))
    .route('/ask', askRoute(services))
    .route('/translate', translateRoute(services))
    .route('/licence', licenceRoute(services));
  if (webRoot) app.route('/', webAppRoute(webRoot));
  return app.onError(errorReply).notFound((c) => errorReply(new ApiError('not_found'), c));
}
