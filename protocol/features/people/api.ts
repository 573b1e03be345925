import { z } from 'zod';
import { defineEndpoint, defineEvent } from '../../core/contract';
import { USERS_PER_LOOKUP } from '../../core/devices';
import { idSchema } from '../../core/ids';
import { toOneLine } from '../../core/text';
import { personSchema } from './profile';

export const MAX_FRIENDS = 5000;
export const MAX_SEARCH_LENGTH = 254;

/** Anyone can sign up with an email that is not theirs, so a match on one that was never verified says so. */
const foundPersonSchema = personSchema.extend({ byUnverifiedEmail: z.literal(true).optional() });
export type FoundPerson = z.infer<typeof foundPersonSchema>;

export const searchPeopleEndpoint = defineEndpoint({
  method: 'GET',
  path: '/users/search',
  summary: 'Find people by the start of a handle or name, or by a whole email address',
  access: 'user',
  input: z.object({ q: z.string().overwrite(toOneLine).min(1, 'required').max(MAX_SEARCH_LENGTH, 'too_long') }),
  reply: z.object({ items: z.array(foundPersonSchema) }),
});

export const getPersonEndpoint = defineEndpoint({
  method: 'GET',
  path: '/users/:id',
  summary: 'Get one person',
  access: 'user',
  input: z.object({ id: idSchema }),
  reply: personSchema,
});

export const lookUpPeopleEndpoint = defineEndpoint({
  method: 'POST',
  path: '/users/lookup',
  summary: 'Get several people',
  access: 'user',
  input: z.object({ userIds: z.array(idSchema).max(USERS_PER_LOOKUP) }),
  reply: z.object({ items: z.array(personSchema) }),
});

/** How one person stands towards another. Two who are both `open` are contacts. */
export const stanceSchema = z.enum(['none', 'open', 'declined', 'blocked']);
export type Stance = z.infer<typeof stanceSchema>;

/** `theyAreOpen` is all that is told of the other side, so a decline or a block looks like waiting. */
export const relationSchema = z.object({ userId: idSchema, stance: stanceSchema, theyAreOpen: z.boolean() });
export type Relation = z.infer<typeof relationSchema>;

export const isContact = (relation?: Relation) => relation?.stance === 'open' && relation.theyAreOpen;
export const isShutOut = (stance?: Stance | null) => stance === 'declined' || stance === 'blocked';

export const setStanceEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/relations/:userId',
  summary: 'Ask or accept (open), unfriend or unblock (none), decline or block',
  access: 'device',
  input: z.object({ userId: idSchema, stance: stanceSchema }),
  reply: relationSchema,
});

export const listRelationsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/relations',
  summary: "List the caller's contacts, requests and blocks",
  access: 'device',
  input: z.object({ after: idSchema.optional() }),
  reply: z.object({ items: z.array(relationSchema), nextCursor: idSchema.nullable() }),
});

export const changedPeopleEndpoint = defineEndpoint({
  method: 'GET',
  path: '/users/changed',
  summary: 'List the people whom the caller knows and whose profiles changed since a time',
  access: 'device',
  input: z.object({ since: z.coerce.number().int().nonnegative() }),
  reply: z.object({ userIds: z.array(idSchema) }),
});

export const relationChangedEvent = defineEvent('relation.changed', relationSchema);
export const profileChangedEvent = defineEvent('profile.changed', personSchema);
