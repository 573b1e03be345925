import { z } from 'zod';
import { base64Of, toUtf8 } from './bytes';
import { defineEndpoint } from './contract';
import { idSchema } from './ids';
import { MINUTE } from './time';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE;

/** It holds only a 1. Browsers keep a server's cookie when they erase storage, which lets the web app say what happened. */
export const HISTORY_COOKIE = 'eme_has_history';

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), sessionId: idSchema });
export type SessionTokens = z.infer<typeof tokensSchema>;

export const refreshStatement = (refreshToken: string) => toUtf8(JSON.stringify(['eme refresh', refreshToken]));

export const refreshEndpoint = defineEndpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Trade a refresh token for new tokens. It can be repeated until the new ones are used',
  access: 'public',
  input: z.object({
    refreshToken: z.string().max(200),
    /** The device's signature of `refreshStatement`. The first refresh after a restore needs it. */
    proof: base64Of(64).optional(),
  }),
  reply: tokensSchema,
});
