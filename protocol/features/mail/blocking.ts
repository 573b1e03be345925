import { z } from 'zod';
import { defineEndpoint } from '../../core/contract';

const blockedSchema = z.object({ addresses: z.array(z.string()) });

export const listBlockedSendersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/mail/blocked',
  summary: 'List the addresses whose mail is dropped',
  access: 'user',
  input: z.object({}),
  reply: blockedSchema,
});

export const blockSenderEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/mail/blocked',
  summary: 'Block or unblock a From address. Its sender is not told',
  access: 'user',
  // Any From can be blocked, also one that is no proper address.
  input: z.object({
    address: z
      .string()
      .trim()
      .min(1, 'required')
      .max(1000, 'too_long')
      .regex(/^\P{Cc}*$/u),
    isBlocked: z.boolean(),
  }),
  reply: blockedSchema,
});
