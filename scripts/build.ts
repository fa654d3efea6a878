/** Builds the browser app into dist/web, and the command that serves it into dist/command.js. */
import { execSync } from 'node:child_process';
import { mkdirSync, renameSync, rmSync } from 'node:fs';

import { buildSync } from 'esbuild';

const WEB = 'dist/web';
// Moved into place when whole, so that a running server never serves half a build.
const draft = `.cache/web-${process.pid}`;

execSync(`npx expo export --platform web --output-dir ${draft}`, {
  // To standard error: `npm pack` prints only the tarball's name on standard output.
  stdio: ['ignore', process.stderr, process.stderr],
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
rmSync(WEB, { recursive: true, force: true });
mkdirSync('dist', { recursive: true });
renameSync(draft, WEB);

buildSync({
  entryPoints: ['backend/bin.ts'],
  outfile: 'dist/command.js',
  bundle: true,
  platform: 'node',
  packages: 'external',
  banner: { js: '#!/usr/bin/env node' },
});
