import type { core } from 'zod';

import { ApiError } from '../errors';

type Validation = { success: true } | { success: false; error: core.$ZodError };

/** The validator's hook: answers 400 with the first field at fault. */
export function nameBadField(result: Validation): void {
  if (result.success) return;
  const [issue] = result.error.issues;
  const field = issue?.path.length ? issue.path.join('.') : 'body';
  throw new ApiError('bad_request', `${field}: ${issue?.message ?? 'Invalid'}`);
}
