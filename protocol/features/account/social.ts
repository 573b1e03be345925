import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { toUtf8 } from '../../core/bytes';
import { defineEndpoint } from '../../core/contract';
import { signedInSchema, signUpEndpoint } from './api';
import { codeSchema } from './links';

/** The app keeps a random verifier and sends only this, so a code is useless to anyone who did not start the login. */
export const challengeOf = (verifier: string) => bytesToHex(sha256(toUtf8(verifier)));

export const startSocialEndpoint = defineEndpoint({
  method: 'GET',
  path: '/auth/social/start',
  summary: "Send a browser to the operator's OpenID Connect provider",
  access: 'public',
  status: 303,
  raw: 'reply',
  input: z.object({
    challenge: z.string().regex(/^[0-9a-f]{64}$/),
    app: z.enum(['web', 'phone']),
    /** Passed on to the provider, to make it ask again. */
    prompt: z.literal('login').optional(),
  }),
  reply: z.unknown(),
});
export type SocialStart = z.infer<typeof startSocialEndpoint.input>;

export const socialCallbackEndpoint = defineEndpoint({
  method: 'GET',
  path: '/auth/social/callback',
  summary: "Take the provider's answer, and send the browser on to the app with a one-time code",
  access: 'public',
  status: 303,
  raw: 'reply',
  input: z.object({ state: codeSchema.default('') }),
  reply: z.unknown(),
});

/** The email counts only where the provider gave none. */
export const newProfileSchema = signUpEndpoint.input
  .pick({ handle: true, displayName: true, invitation: true, email: true })
  .partial({ email: true });
export type NewProfile = z.infer<typeof newProfileSchema>;

export const finishSocialEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/social/finish',
  summary:
    'Trade the one-time code for a session. A first login is refused with handle_needed: repeat it with a profile',
  access: 'public',
  input: z.object({ code: codeSchema, verifier: codeSchema, profile: newProfileSchema.optional() }),
  reply: signedInSchema,
});
export type SocialFinish = z.infer<typeof finishSocialEndpoint.input>;

/** The context of `handle_needed`: what the provider calls the person. */
export const newcomerSchema = z.object({ email: z.string().optional(), name: z.string() });
export type Newcomer = z.infer<typeof newcomerSchema>;
