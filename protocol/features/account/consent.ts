import { z } from 'zod';
import { defineEndpoint } from '../../core/contract';
import { codeSchema } from './links';

// Both work only in the browser that the sister app sent, which holds a cookie for its request.

const consentRequestSchema = z.object({
  appName: z.string(),
  /** What it asks for beside the account's id. */
  scopes: z.array(z.enum(['profile', 'email'])),
  /** It set `prompt=login` or `max_age`, so an answer from an older sign-in gets `sign_in_again`. */
  limitsAge: z.boolean(),
});

export const getConsentEndpoint = defineEndpoint({
  method: 'GET',
  path: '/auth/consents/:id',
  summary: 'Get what a sister app is asking for',
  access: 'public',
  input: z.object({ id: codeSchema }),
  reply: consentRequestSchema,
});

export const answerConsentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/consents/:id',
  summary: 'Let a sister app know who the caller is, or refuse it',
  access: 'user',
  input: z.object({ id: codeSchema, allow: z.boolean() }),
  reply: z.object({ continueAt: z.url({ protocol: /^https?$/ }) }),
});
