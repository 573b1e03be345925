import { createHmac } from 'node:crypto';
import { MINUTE, SECOND } from '@eme/protocol/core/time';
import type { RelayAccess } from '@eme/protocol/features/calls/api';
import { z } from 'zod';
import type { Context } from '../../core/context';
import { readEnvironment, StartupError } from '../../core/settings';

/** They only have to last until the relay is set up: coturn keeps it afterwards, and each new route asks again. */
const CREDENTIALS_LIFETIME_MS = 5 * MINUTE;
export const TURN_URL =
  /^turn(?<secure>s)?:(?<host>[\w.-]+|\[[\da-f:]+\])(:(?<port>\d{1,5}))?(\?transport=(?<transport>udp|tcp))?$/i;

const turnSettingsSchema = z.object({
  TURN_URLS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((urls) => urls.every((url) => TURN_URL.test(url)), 'must be addresses such as turn:turn.example.org:3478')
    .default([]),
  TURN_SECRET: z.string().min(16, 'must be at least 16 characters').optional(),
  TURN_ONLY: z.stringbool('must be on or off').default(false),
});

/** Gives the maker of credentials for coturn's `use-auth-secret`. They name the call, and no person. */
export function createRelayAccess({
  environment,
  now,
}: Pick<Context, 'environment' | 'now'>): (callId: string) => RelayAccess {
  const { TURN_URLS: urls, TURN_SECRET: secret, TURN_ONLY } = readEnvironment(turnSettingsSchema, environment);
  if (urls.length === 0 && !secret && !TURN_ONLY) return () => ({ iceServers: [], iceTransportPolicy: 'all' });
  if (urls.length === 0 || !secret) throw new StartupError('A relay for calls needs both TURN_URLS and TURN_SECRET.');
  return (callId) => {
    const username = `${Math.floor((now() + CREDENTIALS_LIFETIME_MS) / SECOND)}:${callId}`;
    const credential = createHmac('sha1', secret).update(username).digest('base64');
    return { iceServers: [{ urls, username, credential }], iceTransportPolicy: TURN_ONLY ? 'relay' : 'all' };
  };
}
