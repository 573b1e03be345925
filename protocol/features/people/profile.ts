import { z } from 'zod';
import { idSchema, instantSchema } from '../../core/ids';

/** What any signed-in person may know of another. It never holds the sign-in email. */
export const personSchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  mailAddress: z.string(),
  createdAt: instantSchema,
});
export type Person = z.infer<typeof personSchema>;
