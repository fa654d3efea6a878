export const HOURLY_LIMITS = {
  questionsPerInstall: 30,
  questionsPerOrder: 90,
  translationsPerInstall: 60,
  translationsPerOrder: 180,
  wrongCodesPerInstall: 10,
  wrongCodesPerAddress: 30,
} as const;

/** Fits the longest valid request even if JSON escapes every character in six bytes. */
export const MAX_BODY_BYTES = 160 * 1024;
export const REQUEST_RECEIPT_TIMEOUT_MS = 30_000;

export const MAX_RUNNING_MODEL_CALLS = 2;
export const MAX_WAITING_MODEL_CALLS = 32;
export const MAX_ANSWER_TOKENS = 700;
export const MAX_TRANSLATION_TOKENS = 12_000;
