/** Writes the patched pdf.js and its data into /generated, unless what is there is current. */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { bundlePdfjs } from './pdfjs/bundle';

const FOLDER = join(__dirname, '../generated/pdfjs');
const INPUTS = ['pdfjs-dist/package.json', './pdfjs/bundle', './pdfjs/patch'];

const stampPath = join(FOLDER, 'stamp');
const stamp = INPUTS.reduce(
  (hash, input) => hash.update(readFileSync(require.resolve(input))),
  createHash('sha256')
).digest('hex');

if (!existsSync(stampPath) || readFileSync(stampPath, 'utf8') !== stamp) {
  mkdirSync(FOLDER, { recursive: true });
  for (const [name, contents] of Object.entries({ ...bundlePdfjs(), stamp })) {
    // Renamed into place, so that a script running alongside never loads half a file.
    const draft = join(FOLDER, `${name}.${process.pid}`);
    writeFileSync(draft, contents);
    renameSync(draft, join(FOLDER, name));
  }
}
