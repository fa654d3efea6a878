import { z } from 'zod';

import { LANGUAGE_CODES } from '@/constants/languages';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/constants/limits';

export const settingsSchema = z.object({
  noticeAcceptedAt: z.iso.datetime().nullable(),
  translateLang: z.enum(LANGUAGE_CODES),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
  installId: z.uuid(),
  /** The manual whose page was on screen when the app last ran. */
  openManualId: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
