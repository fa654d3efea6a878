import { z } from 'zod';

import { MAX_ORDER_CODE_CHARS } from '@/constants/backend';

export const orderCodeSchema = z
  .string()
  .trim()
  .min(1, 'Enter your order code')
  .max(MAX_ORDER_CODE_CHARS, 'That is too long for an order code');

export const verifyRequestSchema = z.strictObject({
  installId: z.uuid(),
  orderCode: orderCodeSchema,
});

export const verifyReplySchema = z.object({ state: z.literal('pro'), token: z.string().min(1) });

export const licenceSchema = z.object({
  state: z.enum(['free', 'pending', 'pro']),
  orderCode: z.string().nullable(),
  token: z.string().nullable(),
  verifiedAt: z.iso.datetime().nullable(),
});

export type Licence = z.infer<typeof licenceSchema>;
