import { z } from 'zod';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { idSchema, instantSchema } from '../../core/ids';
import { MINUTE } from '../../core/time';
import { mailLanguageSchema } from '../account/credentials';

/** How long something must stay unread, with no device connected, before the mail is sent. */
export const AWAY_MS = 15 * MINUTE;
/** Far more than anyone mutes, and few enough for one request. */
const MAX_MUTED_CHATS = 10_000;

/** Mutes are private settings. The server is told them only while the mail is on, so that it can ignore those chats. */
const mutesSchema = z.array(z.object({ chatId: idSchema, until: instantSchema.optional() })).max(MAX_MUTED_CHATS);
export type AwayMutes = z.infer<typeof mutesSchema>;
const awayMailSchema = z.object({ isOn: z.boolean() });

export const getAwayMailEndpoint = defineEndpoint({
  method: 'GET',
  path: '/away-mail',
  summary: 'Say whether you get a mail when something is unread and you are away',
  access: 'device',
  input: z.object({}),
  reply: awayMailSchema,
});

export const startAwayMailEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/away-mail',
  summary: 'Turn the away mail on. It needs a verified address and a relay',
  access: 'device',
  input: z.object({ language: mailLanguageSchema, mutes: mutesSchema }),
  reply: awayMailSchema,
});

export const stopAwayMailEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/away-mail',
  summary: 'Turn the away mail off, and make the server forget your muted chats',
  access: 'device',
  input: z.object({}),
  reply: awayMailSchema,
});

export const setAwayMutesEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/away-mail/muted',
  summary: 'Replace the chats that the away mail ignores. While it is off, nothing is stored',
  access: 'device',
  input: z.object({ mutes: mutesSchema }),
  reply: awayMailSchema,
});

export const awayMailChangedEvent = defineEvent('away-mail.changed', awayMailSchema);
