import type { ApiErrorCode } from '@/schemas/apiError.schema';

/** What the pilot reads, unless a feature has its own words for the failure. */
export const FAILURE_MESSAGES = {
  offline: 'The server cannot be reached. Check your connection.',
  no_server: 'This version of the app has no secure server address',
  timeout: 'The server took too long. Try again.',
  unpaid: 'The server did not recognise your purchase. Try again.',
  rate_limited: 'Too many requests; try again later',
  no_model: 'The server has no language model set up',
  busy: 'The server is busy. Try again in a minute.',
  unfaithful:
    'The translation lost or changed a number or part of the page, so it is not shown. Use the original page.',
  bad_reply: 'The server’s reply could not be read. Try again.',
  server: 'The server could not answer. Try again later.',
  device: 'The manual could not be read or saved on this device. Free some space and try again.',
} as const;

export type Failure = keyof typeof FAILURE_MESSAGES;

const BY_CODE = new Map<string | undefined, Failure>([
  ['no_model', 'no_model'],
  ['busy', 'busy'],
  ['model_timeout', 'timeout'],
  ['translation_unfaithful', 'unfaithful'],
] satisfies [ApiErrorCode, Failure][]);

export function failureOf(status: number, code: string | undefined): Failure {
  if (status === 402) return 'unpaid';
  if (status === 429) return 'rate_limited';
  return BY_CODE.get(code) ?? 'server';
}
