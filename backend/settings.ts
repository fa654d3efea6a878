import { homedir } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

const environmentSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default(join(homedir(), '.aircraft-manual-reader')),
    TRUST_PROXY: z.stringbool().default(false),
    MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
    MODEL_NAME: z.string().default('qwen3-4b-instruct-2507'),
    MODEL_API_KEY: z.string().optional(),
  })
  .readonly();

export function readSettings(
  environment: Record<string, string | undefined> = process.env
): z.infer<typeof environmentSchema> {
  const given = Object.entries(environment).filter(([, value]) => value);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(`Bad setting:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
