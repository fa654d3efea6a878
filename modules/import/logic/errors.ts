import {
  MAX_FILE_BYTES,
  MAX_OUTLINE_DEPTH,
  MAX_OUTLINE_ENTRIES,
  MAX_PAGE_CHARS,
  MAX_PAGES,
  MAX_REPAIR_BYTES,
  MEGABYTE,
} from '@/constants/import';

const grouped = (count: number): string => count.toLocaleString('en');

/** The keys are stored in `manuals.errorCode`. */
const MESSAGES = {
  empty: 'This file is empty. Download it again.',
  notPdf: 'This file is not a PDF.',
  incomplete: 'This PDF is incomplete. Download it again.',
  damaged: 'This PDF is damaged. Download it again.',
  beyondRepair: `This PDF is damaged, and files over ${MAX_REPAIR_BYTES / MEGABYTE} MB cannot be repaired here. Download it again, or save a copy from a PDF reader.`,
  portfolio: 'This is a PDF portfolio. Save the manual inside it as its own PDF, and import that.',
  password: 'Password-protected PDFs are not supported',
  tooLarge: `File too large. The limit is ${MAX_FILE_BYTES / MEGABYTE} MB.`,
  tooManyPages: `This PDF has too many pages. The limit is ${grouped(MAX_PAGES)}.`,
  tooMuchText: `A page of this PDF holds too much text. The limit is ${grouped(MAX_PAGE_CHARS)} characters.`,
  outlineTooLarge: `This PDF has too many bookmarks. The limit is ${grouped(MAX_OUTLINE_ENTRIES)}, nested up to ${MAX_OUTLINE_DEPTH} deep.`,
  noSpace: 'Not enough space. Free some storage and try again.',
  unreadable: 'The file could not be read. Save it to this device and try again.',
  fileMissing: 'The file of this manual is missing. Delete the manual and import it again.',
  notSaved: 'The manual could not be saved. Try again.',
  stalled: 'Reading this PDF stalled. The file may be damaged.',
  crashed: 'The device stopped reading this PDF. Close other apps and try again.',
  interrupted: 'The import was interrupted.',
  deleting: 'This manual was only partly deleted. Delete it again.',
} as const;

export type ImportErrorCode = keyof typeof MESSAGES;

export class ImportError extends Error {
  constructor(readonly code: ImportErrorCode) {
    super(MESSAGES[code]);
  }
}

export function importMessage(errorCode: string | null): string {
  return (
    new Map<string | null, string>(Object.entries(MESSAGES)).get(errorCode) ?? MESSAGES.interrupted
  );
}

/** How SQLite, Android, iOS and browsers word a full disk. */
const FULL_DISK = /disk is full|ENOSPC|no space left|enough space|quota/i;

export function errorCodeOf(error: unknown, otherwise: ImportErrorCode): ImportErrorCode {
  if (error instanceof ImportError) return error.code;
  return FULL_DISK.test(String(error)) ? 'noSpace' : otherwise;
}
