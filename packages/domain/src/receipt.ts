import { z } from 'zod';
import { idSchema, instantSchema } from './common.ts';

/** The simulated store's proof of a trial or a purchase. It is synced, so it follows the account. */
export const receiptSchema = z.object({
  id: idSchema,
  productId: z.string().max(40),
  expiresAt: instantSchema,
});
