import { z } from 'zod';
import { defineCommand, defineEvent } from '../../core/contract';
import { idSchema } from '../../core/ids';
import { SECOND } from '../../core/time';

export const TYPING_INTERVAL_MS = 3 * SECOND;
export const TYPING_LIFETIME_MS = 6 * SECOND;

export const typingCommand = defineCommand({
  type: 'typing',
  input: z.object({ conversationId: idSchema }),
  reply: z.object({}),
});

export const typingEvent = defineEvent('typing', z.object({ conversationId: idSchema, userId: idSchema }));
