import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { type BuildOptions, buildSync } from 'esbuild';

import { patchWorker } from './patch';

const PDFJS = dirname(require.resolve('pdfjs-dist/package.json'));
const BUILD = join(PDFJS, 'legacy/build');
const API = '{ getDocument, PDFDataRangeTransport, PDFWorker }';

/**
 * - pdf.js makes a DOMMatrix as it loads. Node has none, and never draws.
 * - Its fallback for a missing worker is a `require` of a variable, which Metro refuses unless the
 *   name is local.
 * - On older engines its polyfills replace three natives with versions many times slower, for
 *   corners of the standard that nothing here uses.
 */
const NATIVES = '[JSON.parse, JSON.stringify, Array.prototype.push]';
const BEFORE = `(function (DOMMatrix, natives, require) {`;
const AFTER = `${NATIVES} = natives; })(globalThis.DOMMatrix || Object, ${NATIVES});`;

/** A classic script that takes the same path under Node as in a WebView, and loads nothing. */
function compile(contents: string, format: BuildOptions['format']): string {
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: BUILD },
    bundle: true,
    write: false,
    minify: true,
    format,
    target: 'safari16.4',
    supported: { 'dynamic-import': false },
    define: { 'import.meta.url': '""', process: 'undefined' },
    banner: { js: BEFORE },
    footer: { js: AFTER },
    logLevel: 'error',
  });
  return outputFiles.map(({ text }) => text).join('');
}

function base64Files(folder: string, pattern: RegExp): Record<string, string> {
  const names = readdirSync(join(PDFJS, folder)).filter((name) => pattern.test(name));
  return Object.fromEntries(
    names.map((name) => [name, readFileSync(join(PDFJS, folder, name), 'base64')])
  );
}

function dataModule(name: string, type: string, value: unknown): Record<string, string> {
  return {
    [`${name}.js`]: `exports.${name} = ${JSON.stringify(value)};\n`,
    [`${name}.d.ts`]: `export const ${name}: ${type};\n`,
  };
}

/** pdf.js and all that it would otherwise fetch, as modules, by file name. */
export function bundlePdfjs(): Record<string, string> {
  const worker = patchWorker(readFileSync(join(BUILD, 'pdf.worker.mjs'), 'utf8'));
  return {
    'api.js': compile(`export ${API} from './pdf.mjs';`, 'cjs'),
    'api.d.ts': `export ${API} from 'pdfjs-dist';\n`,
    ...dataModule('workerScript', 'string', compile(worker, 'iife')),
    ...dataModule('cMaps', 'Record<string, string>', base64Files('cmaps', /\.bcmap$/)),
    ...dataModule('drawingFiles', 'Record<string, string>', {
      ...base64Files('standard_fonts', /\.(pfb|ttf)$/),
      ...base64Files('wasm', /^(jbig2|openjpeg)\.wasm$/),
    }),
  };
}
