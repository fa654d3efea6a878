import { MAX_TITLE_CHARS } from '@/constants/limits';

/** One line of at most a title's length, with no control character and no half of a character. */
export function cleanTitle(raw: string): string {
  return raw
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_TITLE_CHARS)
    .replace(/\p{Cs}/gu, '')
    .trim();
}

/** From the file's name, because a PDF's own title is often junk. */
export function manualTitle(fileName: string): string {
  return cleanTitle(fileName.replace(/\.pdf$/i, '').replaceAll('_', ' ')) || 'Untitled manual';
}
