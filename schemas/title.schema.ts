import { z } from 'zod';

import { MAX_TITLE_CHARS } from '@/constants/limits';

/** The title of a manual or of a section. */
export const titleSchema = z
  .string()
  .trim()
  .min(1, 'Enter a title')
  .max(MAX_TITLE_CHARS, `Use ${MAX_TITLE_CHARS} characters or fewer`);
