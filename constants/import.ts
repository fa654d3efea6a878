export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

/** Bounds on an imported file. */
export const MAX_FILE_BYTES = 300 * MEGABYTE;
export const MAX_PAGES = 10_000;
export const MAX_PAGE_CHARS = 200_000;
export const MAX_OUTLINE_ENTRIES = 50_000;
export const MAX_OUTLINE_DEPTH = 64;

/** pdf.js repairs a file by holding it in memory three to four times over. */
export const MAX_REPAIR_BYTES = 64 * MEGABYTE;

/** Free space wanted beyond the file itself, for its text and index. */
export const SPARE_BYTES = 20 * MEGABYTE;

/** The extractor has stalled after this long in the foreground with nothing to show. */
export const STALL_SECONDS = 25;
