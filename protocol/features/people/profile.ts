import { z } from 'zod';
import { idSchema, instantSchema } from '../../core/ids';

/** What any signed-in person may know of another. It never holds the sign-in email. */
export const personSchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  /** A path on the server, and never an outside address. */
  avatarUrl: z
    .string()
    .regex(/^\/avatars\/[0-9a-f]{32}$/)
    .nullable(),
  mailAddress: z.string(),
  createdAt: instantSchema,
});
export type Person = z.infer<typeof personSchema>;
