import { extname } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** The built single-page app. A path that names no file is one of the app's own routes. */
export function webAppRoute(root: string): Hono {
  const page = serveStatic({ root, path: 'index.html' });
  return new Hono().get(
    '*',
    (c, next) => {
      // Bundles are named by their content; everything else can change under its name.
      const isBundle = c.req.path.startsWith('/_expo/static/');
      c.header('Cache-Control', isBundle ? 'max-age=31536000, immutable' : 'no-cache');
      return next();
    },
    serveStatic({ root }),
    (c, next) => (extname(c.req.path) ? next() : page(c, next))
  );
}
