import { z } from 'zod';
import { idSchema } from '../ids';

const passedHeadSchema = z.object({
  identity: idSchema.optional(),
  head: idSchema,
  /** The person's own device that named it, if its entry has not been seen. */
  deviceId: idSchema.optional(),
  passedBy: idSchema,
});

/** By user id: the heads of device lists that one device tells another of the same account about. */
export const passedHeadsSchema = z.record(idSchema, z.array(passedHeadSchema));
export type PassedHeads = z.infer<typeof passedHeadsSchema>;
