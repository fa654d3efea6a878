import { z } from 'zod';

import { MAX_TRANSLATE_CHARS } from '@/constants/backend';
import { LANGUAGE_CODES } from '@/constants/languages';

export const translateRequestSchema = z.strictObject({
  installId: z.uuid(),
  lang: z.enum(LANGUAGE_CODES),
  text: z.string().max(MAX_TRANSLATE_CHARS).regex(/\S/, 'Send some text'),
});

export const translateReplySchema = z.object({ text: z.string().regex(/\S/) });
