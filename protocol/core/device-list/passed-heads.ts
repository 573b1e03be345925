import { z } from 'zod';
import { idSchema } from '../ids';

/** By user id: the heads that one device tells another of the same account about, each with the device that named it. */
export const passedHeadsSchema = z.record(
  idSchema,
  z.object({ identity: idSchema, named: z.array(z.object({ deviceId: idSchema, head: idSchema })) }),
);
export type PassedHeads = z.infer<typeof passedHeadsSchema>;
