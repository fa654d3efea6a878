/** Our changes to pdf.js's worker, each of one line. */
const CHANGES = [
  {
    // Stock pdf.js loads every image even for text, which for a scan is the whole file.
    // A worker that draws pages leaves `skipImages` unset.
    line: '  makeStream(dict, cipherTransform) {',
    becomes:
      '  makeStream(dict, cipherTransform) { if (globalThis.skipImages && isName(dict.get("Subtype"), "Image")) return new Stream(new Uint8Array(0), 0, 0, dict);',
  },
  {
    // Some producers name glyphs /C0067, and their text would come out as control characters.
    line: 'if (glyphName.length >= 3 && glyphName.length <= 4) {',
    becomes: 'if (glyphName.length >= 3 && glyphName.length <= 5) {',
  },
  {
    // Stock pdf.js ends the document at a lost page, without a word. Where every sibling is a page
    // too, a blank one takes its place.
    line: '        obj = kidObj;\n      }',
    becomes:
      '        obj = kidObj;\n      } if (!(obj instanceof Dict) && currentNode.get("Count") === kids.length) obj = Dict.empty;',
  },
];

/** Throws when a new pdf.js has changed one of the lines, so that an upgrade cannot drop the patch. */
export function patchWorker(source: string): string {
  return CHANGES.reduce((patched, { line, becomes }) => {
    const parts = patched.split(line);
    if (parts.length !== 2) throw new Error(`pdf.js no longer has exactly one line: ${line}`);
    return parts.join(becomes);
  }, source);
}
