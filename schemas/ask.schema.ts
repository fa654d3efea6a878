import { z } from 'zod';

import {
  MAX_ASK_CHARS,
  MAX_ASK_PAGES,
  MAX_QUESTION_CHARS,
  MIN_QUESTION_CHARS,
} from '@/constants/backend';

export const questionSchema = z
  .string()
  .trim()
  .min(MIN_QUESTION_CHARS, `Use at least ${MIN_QUESTION_CHARS} characters`)
  .max(MAX_QUESTION_CHARS, `Use ${MAX_QUESTION_CHARS} characters or fewer`);

const sentPageSchema = z.strictObject({ pageNo: z.int().positive(), text: z.string() });

export const askRequestSchema = z.strictObject({
  installId: z.uuid(),
  question: questionSchema,
  pages: z
    .array(sentPageSchema)
    .min(1)
    .max(MAX_ASK_PAGES)
    .refine(
      (pages) => pages.reduce((sum, { text }) => sum + text.length, 0) <= MAX_ASK_CHARS,
      `Send ${MAX_ASK_CHARS} characters or fewer in all`
    ),
});

export const askReplySchema = z.object({ answer: z.string(), citedPages: z.array(z.int()) });

export type SentPage = z.infer<typeof sentPageSchema>;
export type AskReply = z.infer<typeof askReplySchema>;
