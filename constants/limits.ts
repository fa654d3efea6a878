/** Bounds on what a pilot types or a manual names. */
export const MAX_TITLE_CHARS = 120;
export const MAX_AIRCRAFT_CHARS = 60;
export const MAX_SECTION_LEVEL = 3;
export const MIN_QUERY_CHARS = 2;
export const MAX_QUERY_CHARS = 200;

/** A manual "looks scanned" when more than this share of its pages has no text. */
export const SCANNED_SHARE = 0.8;
export const SCANNED_MESSAGE = 'This manual looks scanned; search and Ask may miss content.';
export const RESUME_DELAY_MS = 500;

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 2;
export const SPEECH_RATE_STEP = 0.25;
