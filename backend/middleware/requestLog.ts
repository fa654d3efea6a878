import { randomUUID } from 'node:crypto';

import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

export type Logged = { Variables: { requestId: string; failure?: string } };

/** Logs nothing that the client wrote: the id is ours, and the route is its pattern, not the URL. */
export function requestLog(log: Logger): MiddlewareHandler<Logged> {
  return async (c, next) => {
    const started = performance.now();
    const requestId = randomUUID();
    c.set('requestId', requestId);
    await next();
    log.info({
      requestId,
      method: c.req.method,
      route: routePath(c),
      status: c.res.status,
      failure: c.get('failure'),
      ms: Math.round(performance.now() - started),
    });
  };
}
